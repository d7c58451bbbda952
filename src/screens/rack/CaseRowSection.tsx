import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { CommitTextField } from '../../component/controls/CommitTextField';
import { IconButton } from '../../component/controls/IconButton';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SwitchRow } from '../../component/controls/SwitchRow';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { flipCase, moveCase, setCaseGap } from '../../store/rack/caseCommands';
import type { RackCase } from '../../types/records';
import { formatLengthValue } from '../../utils/format/formatNumber';
import { parseLengthM } from '../../utils/format/parseInput';
import { MM_PER_M } from '../../utils/length/listRouteLegs';
import { findCaseGap } from '../../utils/rack/caseRow';
import { sortCases } from '../../utils/rack/rackIndex';

/** How a case stands in the row: its order, its direction and its distance from the previous one. */
export function CaseRowSection({ rackCase }: { rackCase: RackCase }): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate, lengthUnit } = localization;
  const row = sortCases(useSetupGraph().rackCases);
  const index = row.indexOf(rackCase);
  const gap = findCaseGap(row, rackCase);
  return (
    <>
      {gap && (
        <CommitTextField
          label={translate('rack.case.gap')}
          hint={translate('rack.case.gapHint', { name: gap.previousCase.name })}
          suffix={lengthUnit}
          inputMode="decimal"
          selectTextOnFocus
          value={formatLengthValue(gap.gapMm / MM_PER_M, localization)}
          parse={(text) => parseLengthM(text, localization)}
          onCommit={(gapM) => setCaseGap(store, rackCase.id, Math.round(gapM * MM_PER_M))}
        />
      )}
      <RowGroup>
        {row.length > 1 && (
          <Row
            title={translate('rack.case.order')}
            subtitle={translate('rack.case.orderValue', { number: index + 1, total: row.length })}
            trailing={
              <>
                <IconButton
                  icon={ArrowLeft}
                  variant="secondary"
                  accessibilityLabel={translate('rack.case.moveLeft')}
                  isDisabled={index === 0}
                  onPress={() => moveCase(store, rackCase.id, -1)}
                />
                <IconButton
                  icon={ArrowRight}
                  variant="secondary"
                  accessibilityLabel={translate('rack.case.moveRight')}
                  isDisabled={index === row.length - 1}
                  onPress={() => moveCase(store, rackCase.id, 1)}
                />
              </>
            }
          />
        )}
        <SwitchRow
          title={translate('rack.case.flipped')}
          subtitle={translate('rack.case.flippedHint')}
          isChecked={rackCase.flipped}
          onChange={() => flipCase(store, rackCase.id)}
        />
      </RowGroup>
    </>
  );
}
