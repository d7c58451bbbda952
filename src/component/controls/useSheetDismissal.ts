import { useRef, useState } from 'react';

export interface SheetDismissal {
  /** To be spread onto the `Sheet`. */
  dismissalProps: { isHidden: boolean; onHidden: () => void };
  /** Calls `onClose` and then `action`, once the sheet is off the screen. */
  dismissSheet: (action?: () => void) => void;
}

/**
 * Closes a sheet from its content, with its animation. The action waits because iOS cannot present
 * another sheet, a picker or the share sheet while a sheet is being dismissed.
 */
export function useSheetDismissal(onClose: () => void): SheetDismissal {
  const [isHidden, setIsHidden] = useState(false);
  const pendingCompletion = useRef<() => void>(undefined);

  function dismissSheet(action?: () => void): void {
    pendingCompletion.current = () => {
      // The caller may stay mounted, and open the sheet again.
      pendingCompletion.current = undefined;
      setIsHidden(false);
      onClose();
      action?.();
    };
    setIsHidden(true);
  }

  return {
    dismissalProps: { isHidden, onHidden: () => pendingCompletion.current?.() },
    dismissSheet,
  };
}
