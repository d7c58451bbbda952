import { type ReactElement, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { useToast } from '../../component/controls/toastContext';
import { useLocalization } from '../../store/core/storeContext';

interface ConfirmButtonsProps {
  label: string;
  /** A rejection must mean that nothing was written. */
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function ConfirmButtons({ label, onConfirm, onCancel }: ConfirmButtonsProps): ReactElement {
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

  return (
    <>
      <Button label={label} isBusy={isBusy} onPress={handleConfirm} />
      <Button
        label={translate('common.cancel')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={onCancel}
      />
    </>
  );
}
