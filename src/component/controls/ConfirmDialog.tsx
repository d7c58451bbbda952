import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { DialogButtons } from './DialogButtons';
import { Sheet } from './Sheet';
import { useSheetDismissal } from './useSheetDismissal';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also runs before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  return (
    <Sheet
      {...dismissalProps}
      isDialog
      isTitleClamped={false}
      title={title}
      onClose={onClose}
      footer={
        <DialogButtons
          label={confirmLabel}
          cancelLabel={cancelLabel}
          variant={isDestructive ? 'destructivePrimary' : 'primary'}
          onPress={() => dismissSheet(onConfirm)}
        />
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
