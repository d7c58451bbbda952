import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { Icon } from '../../component/controls/Icon';
import { Row } from '../../component/controls/Row';
import { Touchable } from '../../component/controls/Touchable';
import { useLocalization } from '../../store/core/storeContext';

interface UncabledOutputsToggleProps {
  outputCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function UncabledOutputsToggle({
  outputCount,
  isExpanded,
  onChange,
}: UncabledOutputsToggleProps): ReactElement {
  const { translate } = useLocalization();
  const title = translate('live.table.uncabledCount', { count: outputCount });
  return (
    <Touchable
      accessibilityLabel={title}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    >
      <Row
        title={title}
        titleColor="textSecondary"
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        }
      />
    </Touchable>
  );
}
