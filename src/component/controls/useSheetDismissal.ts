import { useState } from 'react';

interface SheetDismissal {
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
  const [dismissal, setDismissal] = useState<{ action?: () => void }>();

  function finishDismissal(): void {
    onClose();
    dismissal?.action?.();
  }

  return {
    dismissalProps: { isHidden: dismissal !== undefined, onHidden: finishDismissal },
    dismissSheet: (action) => setDismissal({ action }),
  };
}
