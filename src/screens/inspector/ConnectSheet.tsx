import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useMemo } from 'react';

import { Banner } from '../../component/controls/Banner';
import { EmptyState } from '../../component/controls/EmptyState';
import { OptionSheet } from '../../component/controls/OptionSheet';
import { Sheet } from '../../component/controls/Sheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { connectSockets } from '../../store/cables/cableCommands';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { SocketNode } from '../../types/graph';
import type { RootNavigation } from '../../types/navigation';
import type { Cable } from '../../types/records';
import { getMoveOptions } from '../../utils/cables/planConnection';
import { formatSocketSubtitle } from '../../utils/format/formatSubtitle';
import { getSocketRef } from '../../utils/graph/socketNodes';
import { listTargetInstances } from '../../utils/patching/listConnectionTargets';
import { ConnectTargetRow } from './ConnectTargetRow';

interface ConnectSheetProps {
  originNode: SocketNode;
  /** When set, the chosen socket becomes this cable's other end. */
  movedCable?: Cable;
  onClose: () => void;
}

/** The tap alternative to dragging a cable. */
export function ConnectSheet({ originNode, movedCable, onClose }: ConnectSheetProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const deviceOptions = useMemo(
    () =>
      listTargetInstances(graph, originNode).map(({ id, name }) => ({ value: id, label: name })),
    [graph, originNode],
  );
  const options = useMemo(() => getMoveOptions(movedCable), [movedCable]);

  function connectTarget(targetNode: SocketNode): void {
    const firstSocketRef = getSocketRef(originNode);
    const secondSocketRef = getSocketRef(targetNode);
    const { cable } = connectSockets(store, firstSocketRef, secondSocketRef, options);
    store.services.triggerHaptic(cable ? 'success' : 'error');
    openInspector(
      store,
      cable
        ? { kind: 'cable', cableId: cable.id }
        : { kind: 'refusal', firstSocketRef, secondSocketRef, movedCableId: movedCable?.id },
    );
  }

  function openDevicePicker(): void {
    dismissSheet(() => navigation.navigate('DevicePicker'));
  }

  const sheetProps = {
    ...dismissalProps,
    title: movedCable
      ? translate('inspector.connect.moveTitle', { number: movedCable.cableNumber })
      : translate('inspector.connect.title'),
    subtitle: formatSocketSubtitle(originNode),
    onClose,
  };
  if (deviceOptions.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon={Unplug}
          title={translate('inspector.connect.empty')}
          message={translate('inspector.connect.emptyHint')}
          action={{ label: translate('inspector.connect.addDevice'), onPress: openDevicePicker }}
        />
      </Sheet>
    );
  }
  const occupyingCable = graph.cablesBySocketKey
    .get(originNode.key)
    ?.find(({ id }) => id !== movedCable?.id);
  return (
    <OptionSheet
      {...sheetProps}
      footer={
        occupyingCable && (
          <Banner
            isPinned
            tone="warning"
            title={translate('inspector.connect.occupied', {
              socket: originNode.socket.label,
              number: occupyingCable.cableNumber,
            })}
          />
        )
      }
      options={deviceOptions}
      renderOption={({ value }) => (
        <ConnectTargetRow
          instanceId={value}
          originNode={originNode}
          options={options}
          onSelect={(targetNode) => dismissSheet(() => connectTarget(targetNode))}
        />
      )}
    />
  );
}
