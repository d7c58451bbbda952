import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type TextInputInstance } from 'react-native';

import { TRANSITION_DURATION_MS } from '../theme/tokens';

interface AutoFocusProps {
  ref: RefObject<TextInputInstance | null>;
  autoFocus: boolean;
}

/**
 * Returns the props that focus a `TextInput` when it appears. On Android, `autoFocus` asks for the
 * keyboard before a sheet's window is focusable, which opens none, so the focus waits for the sheet.
 */
export function useAutoFocus(isEnabled: boolean): AutoFocusProps {
  const ref = useRef<TextInputInstance>(null);
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => ref.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return { ref, autoFocus: isEnabled && !isDelayed };
}
