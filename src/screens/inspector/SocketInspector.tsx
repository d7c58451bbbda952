import Cable from 'lucide-react-native/icons/cable';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { type ReactElement, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { Chip } from '../../component/controls/Chip';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { SocketRef } from '../../types/records';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { describeSocketCabling } from '../../utils/deviceText/describeSocketCabling';
import { findSocketNode } from '../../utils/graph/socketNodes';
import { getSocketFamily } from '../../utils/graph/socketSignals';
import { describeFarEnd } from '../../utils/patching/describeFarEnd';
import { checkCable } from '../../utils/rules/checkConnection';
import { getSocketDirection } from '../../utils/rules/socketModes';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { ConnectSheet } from './ConnectSheet';
import { RevealButton } from './RevealButton';
import { SignalPathButton } from './SignalPathButton';

export function SocketInspector({ socketRef }: { socketRef: SocketRef }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate, language } = localization;
  const [isConnecting, setIsConnecting] = useState(false);
  const node = findSocketNode(graph, socketRef);
  if (!node) return <MissingTarget />;

  const { socket, instance, device } = node;
  const cables = graph.cablesBySocketKey.get(node.key) ?? [];
  const selection = { kind: 'socket', socketRef } as const;
  return (
    <InspectorPage
      title={socket.label}
      subtitle={instance.name}
      headerAccessory={
        <>
          <Chip
            tone={getSocketFamily(socket)}
            label={translate(`common.direction.${getSocketDirection(socket)}`)}
          />
          <RevealButton selection={selection} />
        </>
      }
      footer={
        <Button
          icon={Cable}
          label={translate('inspector.connect.title')}
          onPress={() => setIsConnecting(true)}
        />
      }
    >
      <RowGroup>
        {cables.map((cable) => (
          <Row
            key={cable.id}
            icon={Cable}
            iconColor={checkCable(graph, cable)?.family}
            title={describeFarEnd(graph, cable, node, localization)}
            value={cable.cableNumber}
            onPress={() => openInspector(store, { kind: 'cable', cableId: cable.id })}
          />
        ))}
        <Row icon={CircleDot} title={describeSocketCabling(socket, localization)} />
        <Row
          icon={CATEGORY_ICONS[device.category]}
          title={instance.name}
          subtitle={localizeModel(device, language)}
          onPress={() => openInspector(store, { kind: 'device', instanceId: instance.id })}
        />
      </RowGroup>
      <SignalPathButton selection={selection} />
      {isConnecting && <ConnectSheet originNode={node} onClose={() => setIsConnecting(false)} />}
    </InspectorPage>
  );
}
