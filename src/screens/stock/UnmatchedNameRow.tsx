import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { STATUS_ICONS } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import type { UnmatchedName } from '../../types/stock';
import { getCableTypeName } from '../../utils/lists/describeRows';

interface UnmatchedNameRowProps {
  unmatchedName: UnmatchedName;
  onPress: () => void;
}

export function UnmatchedNameRow({ unmatchedName, onPress }: UnmatchedNameRowProps): ReactElement {
  const { translate, language } = useLocalization();
  const { name, quantity, cableTypeId } = unmatchedName;
  const tone = cableTypeId ? 'success' : 'warning';
  return (
    <Row
      icon={STATUS_ICONS[tone]}
      iconColor={tone}
      title={name}
      subtitle={
        cableTypeId
          ? `${quantity} × ${getCableTypeName(cableTypeId, language)}`
          : translate('stock.import.chooseType', { count: quantity })
      }
      onPress={onPress}
    />
  );
}
