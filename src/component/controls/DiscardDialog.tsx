import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t: translate } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      confirmLabel={translate('common.discard.confirm')}
      cancelLabel={translate('common.discard.cancel')}
    />
  );
}
