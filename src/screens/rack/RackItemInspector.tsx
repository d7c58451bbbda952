import Move from 'lucide-react-native/icons/move';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { StepperRow } from '../../component/controls/StepperRow';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';
import { deleteRackItem, resizeRackItem } from '../../store/rack/placementCommands';
import { startPlacement } from '../../store/rack/rackViewCommands';
import { describeUnits } from '../../utils/rack/describePosition';
import { findRackIssue } from '../../utils/rack/listRackIssues';
import { listContainedDevices } from '../../utils/rack/rackIndex';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { useUndoToast } from '../workspace/useUndoToast';
import { DeviceRow } from './DeviceRow';
import { RackIssueBanner } from './RackIssueBanner';
import { useRefusalToast } from './useRefusalToast';

export function RackItemInspector({ rackItemId }: { rackItemId: string }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const showUndoToast = useUndoToast();
  const showRefusal = useRefusalToast();
  const rackItem = graph.rackItems.get(rackItemId);
  const rackCase = rackItem && graph.rackCases.get(rackItem.caseId);
  if (!rackCase) return <MissingTarget />;
  const name = translate(`rack.itemKind.${rackItem.kind}`);
  const devices = listContainedDevices(graph, rackItemId);
  const issue = findRackIssue(graph, rackItemId);

  function removeItem(): void {
    closeInspector(store);
    deleteRackItem(store, rackItemId);
    showUndoToast(
      translate(devices.length > 0 ? 'rack.deletedKeepingDevices' : 'rack.deleted', { name }),
    );
  }

  return (
    <InspectorPage
      title={name}
      subtitle={`${describeUnits(rackItem, localization)} · ${rackCase.name}`}
    >
      {issue && <RackIssueBanner issue={issue} />}
      <RowGroup>
        <StepperRow
          title={translate('rack.height')}
          value={rackItem.heightRU}
          valueText={translate('common.rackUnits', { count: rackItem.heightRU })}
          minimum={1}
          maximum={rackCase.heightRU}
          onChange={(heightRU) => showRefusal(resizeRackItem(store, rackItemId, heightRU))}
        />
        <Row
          icon={Move}
          title={translate('rack.item.move')}
          onPress={() => startPlacement(store, { kind: 'rackItem', rackItemId })}
        />
      </RowGroup>
      {rackItem.kind !== 'blank' && (
        <RowGroup title={translate('rack.contents')}>
          {devices.length === 0 && (
            <Row title={translate('rack.item.empty')} subtitle={translate('rack.item.emptyHint')} />
          )}
          {devices.map((content) => (
            <DeviceRow key={content.id} content={content} />
          ))}
        </RowGroup>
      )}
      <Button
        label={translate(`rack.item.delete.${rackItem.kind}`)}
        icon={Trash2}
        variant="destructive"
        onPress={removeItem}
      />
    </InspectorPage>
  );
}
