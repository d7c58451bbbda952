import { type ReactElement, useState } from 'react';

import { createListGroup, GroupedList } from '../../component/lists/GroupedList';
import { SummaryCard } from '../../component/lists/SummaryCard';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { formatLength } from '../../utils/format/formatNumber';
import { formatCableName } from '../../utils/lists/describeRows';
import { listRequirementRows, sumRequirements } from '../../utils/lists/listRequirementRows';
import { CountsHeading } from './CountsHeading';
import { CountsRow } from './CountsRow';
import { NoCablesState } from './NoCablesState';
import { RequirementSheet } from './RequirementSheet';
import { UnconfirmedLengthsBanner } from './UnconfirmedLengthsBanner';
import { UncountedCablesNote } from './UncountedCablesNote';

export function RequirementsList(): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  const rows = listRequirementRows(useSetupGraph());
  const [openRowId, setOpenRowId] = useState<string>();
  if (rows.length === 0) return <NoCablesState kind="requirements" />;

  const openRow = rows.find(({ id }) => id === openRowId);
  const total = sumRequirements(rows);
  const group = createListGroup(
    'requirements',
    () => <CountsHeading titles={[translate('lists.columns.quantity')]} />,
    rows,
    (row) => (
      <CountsRow
        row={row}
        counts={[{ value: row.patchRows.length, color: 'text' }]}
        accessibilityLabel={`${row.patchRows.length} × ${formatCableName(row, localization)}`}
        onPress={() => setOpenRowId(row.id)}
      />
    ),
  );
  const header = (
    <>
      <SummaryCard
        figure={String(total.quantity)}
        caption={translate('lists.requirements.summary', {
          count: total.quantity,
          length: formatLength(total.lengthM, localization),
        })}
      />
      <UnconfirmedLengthsBanner />
    </>
  );
  return (
    <>
      <GroupedList groups={[group]} header={header} footer={<UncountedCablesNote />} />
      {openRow && <RequirementSheet row={openRow} onClose={() => setOpenRowId(undefined)} />}
    </>
  );
}
