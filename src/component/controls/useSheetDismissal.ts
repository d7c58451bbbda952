import { useRef, useState } from 'react';
import { Platform } from 'react-native';

interface SheetDismissal {
  /** To be spread onto the `Sheet`. */
  dismissalProps: { isHidden: boolean; onHidden: () => void };
  /** Calls `onClose` and then `action`, once the sheet is off the screen. */
  dismissSheet: (action: () => void) => void;
}

/** iOS cannot present another sheet, a picker or the share sheet while a sheet is being dismissed. */
export function useSheetDismissal(onClose: () => void): SheetDismissal {
  const [isHidden, setIsHidden] = useState(false);
  const pendingAction = useRef<() => void>(undefined);

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  function deferAction(action: () => void): void {
    pendingAction.current = action;
    setIsHidden(true);
  }

  return {
    dismissalProps: {
      isHidden,
      onHidden: () => pendingAction.current && runAction(pendingAction.current),
    },
    dismissSheet: Platform.OS === 'ios' ? deferAction : runAction,
  };
}
