import type { ReactElement } from 'react';

import { ErrorState } from '../../component/controls/ErrorState';
import { Screen } from '../../component/controls/Screen';
import { useLocalization } from '../../store/core/storeContext';

interface RecoveryScreenProps {
  detail: string;
  onRetry: () => void;
}

export function RecoveryScreen({ detail, onRetry }: RecoveryScreenProps): ReactElement {
  const { translate } = useLocalization();
  return (
    <Screen>
      <ErrorState
        title={translate('common.app.renderFailed')}
        message={translate('common.app.renderFailedHint')}
        detail={detail}
        onRetry={onRetry}
      />
    </Screen>
  );
}
