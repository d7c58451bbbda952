import { type ReactElement, useState } from 'react';

import { DialogButtons } from '../../component/controls/DialogButtons';
import { useToast } from '../../component/controls/toastContext';
import { useLocalization } from '../../store/core/storeContext';

interface ConfirmButtonsProps {
  label: string;
  /** A rejection must mean that nothing was written. */
  onConfirm: () => Promise<void>;
}

export function ConfirmButtons({ label, onConfirm }: ConfirmButtonsProps): ReactElement {
  const showToast = useToast();
  const { translate } = useLocalization();
  const [isBusy, setIsBusy] = useState(false);

  function handleConfirm(): void {
    setIsBusy(true);
    onConfirm().catch(() => {
      setIsBusy(false);
      showToast({ tone: 'error', message: translate('files.import.failed') });
    });
  }

  return <DialogButtons label={label} isBusy={isBusy} onPress={handleConfirm} />;
}
