import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { Sheet } from '../../component/controls/Sheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { createListGroup, GroupedList } from '../../component/lists/GroupedList';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { highlightCablesOnCanvas, openInspector } from '../../store/core/workspaceCommands';
import type { RequirementRow } from '../../types/lists';
import { formatCableName } from '../../utils/lists/describeRows';
import { PatchListRow } from './PatchListRow';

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

  function openCable(cableId: string): void {
    dismissSheet(() => openInspector(store, { kind: 'cable', cableId }));
  }

  const group = createListGroup(
    row.id,
    () => null,
    row.patchRows,
    (patchRow) => <PatchListRow row={patchRow} onPress={() => openCable(patchRow.id)} />,
  );
  return (
    <Sheet
      {...dismissalProps}
      hasList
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
      <GroupedList groups={[group]} />
    </Sheet>
  );
}
