import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '../theme/icons';
import { Chip } from './Chip';

interface WarningCountChipProps {
  warningCount: number;
  onPress?: () => void;
}

export function WarningCountChip({ warningCount, onPress }: WarningCountChipProps): ReactElement {
  const { t: translate } = useTranslation();
  const chipProps = {
    accessibilityLabel: translate('common.warningCount', { count: warningCount }),
    onPress,
  };
  return warningCount > 0 ? (
    <Chip {...chipProps} tone="warning" icon={STATUS_ICONS.warning} label={String(warningCount)} />
  ) : (
    <Chip {...chipProps} tone="success" icon={Check} label={translate('common.ok')} />
  );
}
