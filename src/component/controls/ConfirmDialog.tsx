import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { CloseSheetButton } from './CloseSheetButton';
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
  const { t: translate } = useTranslation();
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  return (
    <Sheet
      {...dismissalProps}
      isDialog
      isTitleClamped={false}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructivePrimary' : 'primary'}
            onPress={() => dismissSheet(onConfirm)}
          />
          <CloseSheetButton label={cancelLabel ?? translate('common.cancel')} variant="secondary" />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
