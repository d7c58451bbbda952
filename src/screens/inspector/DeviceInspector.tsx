import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Replace from 'lucide-react-native/icons/replace';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { CommitTextField } from '../../component/controls/CommitTextField';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import {
  deleteInstance,
  duplicateInstance,
  updateInstance,
} from '../../store/devices/deviceCommands';
import type { RootNavigation } from '../../types/navigation';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { parseName } from '../../utils/format/parseInput';
import { isRouter } from '../../utils/live/routerSockets';
import { isSdiSource } from '../../utils/patching/isSdiSource';
import { PlannedRoutingRow } from '../live/PlannedRoutingRow';
import { DevicePositionSection } from '../rack/DevicePositionSection';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { SdiRateRow } from '../workspace/SdiRateRow';
import { useUndoToast } from '../workspace/useUndoToast';
import { DeviceSocketsRow } from './DeviceSocketsRow';
import { NoteField } from './NoteField';
import { RevealButton } from './RevealButton';
import { SignalPathButton } from './SignalPathButton';
import { VisiblePanelsSection } from './VisiblePanelsSection';

export function DeviceInspector({ instanceId }: { instanceId: string }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const navigation = useNavigation<RootNavigation>();
  const localization = useLocalization();
  const { translate, language } = localization;
  const showUndoToast = useUndoToast();
  const instance = graph.instances.get(instanceId);
  if (!instance) return <MissingTarget />;

  const { name, catalogueDeviceId: deviceId } = instance;
  const device = graph.catalogue.findDevice(deviceId);
  const selection = { kind: 'device', instanceId } as const;

  function removeDevice(): void {
    const count = graph.cablesByInstanceId.get(instanceId)?.length ?? 0;
    deleteInstance(store, instanceId);
    showUndoToast(
      count > 0
        ? translate('inspector.device.deletedWithCables', { name, count })
        : translate('inspector.deleted', { name }),
    );
  }

  return (
    <InspectorPage
      title={name}
      subtitle={device ? localizeModel(device, language) : deviceId}
      headerAccessory={<RevealButton selection={selection} />}
    >
      {!device && (
        <Banner
          tone="warning"
          title={translate('inspector.device.unknown')}
          message={translate('inspector.device.unknownHint')}
        />
      )}
      <CommitTextField
        label={translate('common.name')}
        selectTextOnFocus
        value={name}
        parse={(text) => parseName(text, localization)}
        onCommit={(newName) => updateInstance(store, instanceId, { name: newName })}
      />
      {device && (
        <RowGroup>
          <DeviceSocketsRow instance={instance} />
          {isRouter(graph, instance) && <PlannedRoutingRow router={instance} />}
          {isSdiSource(device) && (
            <SdiRateRow
              unsetLabel={translate('inspector.device.setupRate')}
              rateGbps={instance.maxSdiRateGbps}
              onChange={(maxSdiRateGbps) => updateInstance(store, instanceId, { maxSdiRateGbps })}
            />
          )}
        </RowGroup>
      )}
      <DevicePositionSection instance={instance} />
      {device && device.panels.length > 1 && (
        <VisiblePanelsSection instance={instance} device={device} />
      )}
      <NoteField
        note={instance.note}
        onCommit={(note) => updateInstance(store, instanceId, { note })}
      />
      {device && (
        <RowGroup>
          <Row
            icon={Info}
            title={translate('inspector.device.details')}
            onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
          />
          <Row
            icon={Replace}
            title={translate('inspector.replace.action')}
            onPress={() => navigation.navigate('ReplaceDevice', { instanceId })}
          />
          <Row
            icon={Copy}
            title={translate('common.duplicate')}
            hasChevron={false}
            onPress={() => duplicateInstance(store, instanceId)}
          />
        </RowGroup>
      )}
      <SignalPathButton selection={selection} />
      <Button
        variant="destructive"
        icon={Trash2}
        label={translate('inspector.device.delete')}
        onPress={removeDevice}
      />
    </InspectorPage>
  );
}
