import { type ReactElement, useState } from 'react';

import { Banner } from '../../component/controls/Banner';
import { SectionHeading } from '../../component/controls/SectionHeading';
import { createListGroup, GroupedList } from '../../component/lists/GroupedList';
import { ProgressCard } from '../../component/lists/ProgressCard';
import { useAppState, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { PackingRow } from '../../types/lists';
import { createPackingList } from '../../utils/lists/createPackingList';
import { formatCableName } from '../../utils/lists/describeRows';
import { CountsHeading } from './CountsHeading';
import { CountsRow } from './CountsRow';
import { NoCablesState } from './NoCablesState';
import { RequirementSheet } from './RequirementSheet';
import { ShortfallRow } from './ShortfallRow';
import { UnconfirmedLengthsBanner } from './UnconfirmedLengthsBanner';
import { UncountedCablesNote } from './UncountedCablesNote';

export function PackingList(): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  const stockItems = useAppState((state) => state.tables.stockItem);
  const { rows, missingRows, requiredCount, coveredCount } = createPackingList(
    useSetupGraph(),
    stockItems,
  );
  const [openRowId, setOpenRowId] = useState<string>();
  if (rows.length === 0) return <NoCablesState kind="packing" />;

  function renderRow(row: PackingRow): ReactElement {
    return (
      <CountsRow
        row={row}
        counts={[
          { value: row.patchRows.length, color: 'text' },
          { value: row.ownedCount, color: row.missingCount > 0 ? 'warning' : 'textSecondary' },
        ]}
        accessibilityLabel={translate('lists.packing.row', {
          cable: formatCableName(row, localization),
          requiredCount: row.patchRows.length,
          ownedCount: row.ownedCount,
        })}
        onPress={() => setOpenRowId(row.id)}
      />
    );
  }

  const openRow = rows.find(({ id }) => id === openRowId);
  const columnTitles = [translate('lists.columns.required'), translate('lists.columns.owned')];
  const groups = [
    createListGroup('packing', () => <CountsHeading titles={columnTitles} />, rows, renderRow),
    createListGroup(
      'missing',
      () => <SectionHeading tone="warning" title={translate('lists.packing.missing')} />,
      missingRows,
      (row) => <ShortfallRow row={row} />,
    ),
  ];
  const header = (
    <>
      <ProgressCard
        part={coveredCount}
        total={requiredCount}
        caption={translate('lists.packing.summary', { count: requiredCount })}
        // A bar in one colour would read as complete.
        remainderColor={coveredCount > 0 ? 'warning' : undefined}
      />
      <UnconfirmedLengthsBanner />
    </>
  );
  const footer = (
    <>
      {missingRows.length === 0 && (
        <Banner tone="success" title={translate('lists.packing.nothingMissing')} />
      )}
      <UncountedCablesNote />
    </>
  );
  return (
    <>
      <GroupedList groups={groups} header={header} footer={footer} />
      {openRow && <RequirementSheet row={openRow} onClose={() => setOpenRowId(undefined)} />}
    </>
  );
}
