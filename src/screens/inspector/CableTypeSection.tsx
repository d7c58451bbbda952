import type { ReactElement } from 'react';

import { AppText } from '../../component/controls/AppText';
import { PickerRow } from '../../component/controls/PickerRow';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { updateCable } from '../../store/cables/cableCommands';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { Cable } from '../../types/records';
import type { ConnectionCheck } from '../../types/rules';
import { localizeName } from '../../utils/catalogue/localizeName';
import { formatLength } from '../../utils/format/formatNumber';
import { getPackLengthM } from '../../utils/length/lengthBuckets';
import { listMatingCableTypes } from '../../utils/rules/cableMating';
import { checkCable } from '../../utils/rules/checkConnection';
import { describeViolation } from '../../utils/rules/describeViolation';

interface CableTypeSectionProps {
  cable: Cable;
  check: ConnectionCheck;
}

export function CableTypeSection({ cable, check }: CableTypeSectionProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate, language } = localization;
  const { cableType, lengthM, limitM, isLengthOverridden } = check;

  const options = listMatingCableTypes(check.fromNode, check.toNode).map((matingType) => {
    const violation = checkCable(graph, { ...cable, cableTypeId: matingType.id })?.violations[0];
    return {
      value: matingType.id,
      label: localizeName(matingType, language),
      description: violation && describeViolation(violation, localization).title,
    };
  });
  return (
    <RowGroup title={translate('inspector.cable.cable')}>
      <PickerRow
        title={translate('inspector.cable.type')}
        options={options}
        value={cable.cableTypeId}
        isDisabled={options.length === 0}
        onChange={(cableTypeId) => updateCable(store, cable.id, { cableTypeId })}
      />
      {lengthM !== undefined && (
        <Row
          title={translate(
            isLengthOverridden ? 'inspector.length.entered' : 'inspector.length.estimated',
          )}
          value={formatLength(lengthM, localization)}
        />
      )}
      {lengthM !== undefined && cableType?.isPacked && (
        <Row
          title={translate('inspector.length.pack')}
          trailing={
            <AppText variant="bodyStrong">
              {formatLength(getPackLengthM(lengthM, limitM), localization)}
            </AppText>
          }
        />
      )}
    </RowGroup>
  );
}
