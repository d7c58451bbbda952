import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Sheet, type SheetProps } from './Sheet';
import type { SheetDismissal } from './useSheetDismissal';

interface FormSheetProps extends Omit<SheetProps, 'isCloseGuarded' | 'isHidden' | 'onHidden'> {
  isDirty: boolean;
  /** The result of `useSheetDismissal`, which the form also calls on submit. */
  dismissal: SheetDismissal;
}

/** A sheet that asks before it closes with unsaved input. */
export function FormSheet({
  isDirty,
  dismissal: { dismissalProps, dismissSheet },
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      {...dismissalProps}
      isCloseGuarded={isDirty}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && (
        <DiscardDialog onConfirm={() => dismissSheet()} onClose={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
