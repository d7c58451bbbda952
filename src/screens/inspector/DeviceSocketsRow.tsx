import { type ReactElement, useState } from 'react';

import { OptionPicker } from '../../component/controls/OptionPicker';
import type { PickerOption } from '../../component/controls/OptionSheet';
import { Row } from '../../component/controls/Row';
import { SocketBadge } from '../../component/panel/SocketBadge';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { SocketNode } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import { describeSocketCabling } from '../../utils/deviceText/describeSocketCabling';
import { listSocketNodes } from '../../utils/graph/socketNodes';
import { describeFarEnd } from '../../utils/patching/describeFarEnd';

/** Lists every socket with its far end. For a screen reader, this is the way to a socket. */
export function DeviceSocketsRow({ instance }: { instance: DeviceInstance }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const [isOpen, setIsOpen] = useState(false);
  const nodes = listSocketNodes(graph, instance);
  const cabledCount = nodes.filter(({ key }) => graph.cablesBySocketKey.has(key)).length;

  function createOption(node: SocketNode): PickerOption<string> {
    const cables = graph.cablesBySocketKey.get(node.key);
    return {
      value: node.socket.id,
      label: node.socket.label,
      description:
        cables
          ?.map(
            (cable) => `${cable.cableNumber} · ${describeFarEnd(graph, cable, node, localization)}`,
          )
          .join('\n') ?? describeSocketCabling(node.socket, localization),
      picture: <SocketBadge socket={node.socket} />,
    };
  }

  return (
    <>
      <Row
        title={translate('inspector.device.sockets')}
        value={translate('inspector.device.cabledCount', {
          cabledCount,
          socketCount: nodes.length,
        })}
        isDisabled={nodes.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={translate('inspector.device.sockets')}
          subtitle={instance.name}
          options={nodes.map(createOption)}
          onSelect={(socketId) =>
            openInspector(store, {
              kind: 'socket',
              socketRef: { instanceId: instance.id, socketId },
            })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
