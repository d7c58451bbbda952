import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'isCloseGuarded'> {
  isDirty: boolean;
}

/** A sheet that asks before it closes with unsaved input. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      isCloseGuarded={isDirty}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
