import { Fragment, type ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { RowGroup } from '../../component/controls/RowGroup';
import { Sheet } from '../../component/controls/Sheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { createListGroup, GroupedList } from '../../component/lists/GroupedList';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { highlightCablesOnCanvas, openInspector } from '../../store/core/workspaceCommands';
import type { PatchRow, RequirementRow } from '../../types/lists';
import { formatCableName } from '../../utils/lists/describeRows';
import { PatchListRow } from './PatchListRow';

/** A virtualised list takes the full height of the sheet, however few rows it has. */
const MIN_VIRTUALIZED_ROW_COUNT = 7;

interface RequirementSheetProps {
  row: RequirementRow;
  onClose: () => void;
}

/** Lists the cables behind one row of the requirements or the packing list. */
export function RequirementSheet({ row, onClose }: RequirementSheetProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const cableIds = row.patchRows.map(({ id }) => id);
  const isVirtualized = cableIds.length >= MIN_VIRTUALIZED_ROW_COUNT;

  function openCable(cableId: string): void {
    dismissSheet(() => openInspector(store, { kind: 'cable', cableId }));
  }

  function renderRow(patchRow: PatchRow): ReactElement {
    return <PatchListRow row={patchRow} onPress={() => openCable(patchRow.id)} />;
  }

  return (
    <Sheet
      {...dismissalProps}
      hasList={isVirtualized}
      title={formatCableName(row, localization)}
      subtitle={translate('common.cableCount', { count: cableIds.length })}
      footer={
        <Button
          variant="secondary"
          label={translate('signalPath.showOnCanvas')}
          onPress={() => dismissSheet(() => highlightCablesOnCanvas(store, cableIds))}
        />
      }
      onClose={onClose}
    >
      {isVirtualized ? (
        <GroupedList groups={[createListGroup(row.id, () => null, row.patchRows, renderRow)]} />
      ) : (
        <RowGroup>
          {row.patchRows.map((patchRow) => (
            <Fragment key={patchRow.id}>{renderRow(patchRow)}</Fragment>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
