import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Move from 'lucide-react-native/icons/move';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SegmentedRow } from '../../component/controls/SegmentedRow';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { removeFromCase, setMountingSide } from '../../store/rack/placementCommands';
import { showRackPage, startPlacement } from '../../store/rack/rackViewCommands';
import { type DeviceInstance, RACK_SIDES } from '../../types/records';
import { describePosition } from '../../utils/rack/describePosition';
import { findRackIssue } from '../../utils/rack/listRackIssues';
import { findPageId } from '../../utils/rack/rackPages';
import { useUndoToast } from '../workspace/useUndoToast';
import { RackIssueBanner } from './RackIssueBanner';
import { useRefusalToast } from './useRefusalToast';

/** The part of a device's sheet that says where it stands and moves it. */
export function DevicePositionSection({ instance }: { instance: DeviceInstance }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const showUndoToast = useUndoToast();
  const showRefusal = useRefusalToast();
  const subject = { kind: 'device', instanceId: instance.id } as const;
  const pageId = findPageId(graph, subject);
  const isInCase = pageId !== undefined && graph.rackCases.has(pageId);
  const issue = findRackIssue(graph, instance.id);

  function removeDevice(): void {
    removeFromCase(store, instance.id);
    showUndoToast(translate('rack.device.removed', { name: instance.name }));
  }

  return (
    <>
      {issue && <RackIssueBanner issue={issue} />}
      <RowGroup title={translate('rack.device.position')}>
        <Row
          icon={isInCase ? Rows3 : MapPin}
          title={describePosition(graph, instance, localization)}
          onPress={pageId === undefined ? undefined : () => showRackPage(store, pageId)}
        />
        <Row
          icon={Move}
          title={translate('rack.device.move')}
          onPress={() => startPlacement(store, subject)}
        />
        {isInCase && (
          <SegmentedRow
            title={translate(instance.shelfId ? 'rack.device.facing' : 'rack.device.rails')}
            options={RACK_SIDES.map((value) => ({ value, label: translate(`rack.side.${value}`) }))}
            value={instance.side}
            onChange={(side) => showRefusal(setMountingSide(store, instance.id, side))}
          />
        )}
        {isInCase && (
          <Row
            icon={LogOut}
            title={translate('rack.device.remove')}
            hasChevron={false}
            onPress={removeDevice}
          />
        )}
      </RowGroup>
    </>
  );
}
