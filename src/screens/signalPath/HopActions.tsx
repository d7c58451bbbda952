import Cable from 'lucide-react-native/icons/cable';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../component/controls/ActionSheet';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { highlightCablesOnCanvas, openInspector } from '../../store/core/workspaceCommands';
import type { TraceHop } from '../../types/trace';
import { listPathCableIds } from '../../utils/trace/checkTrace';

interface HopActionsProps {
  hop: TraceHop;
  onClose: () => void;
}

export function HopActions({ hop, onClose }: HopActionsProps): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const { instance, device, socket } = hop.node;
  return (
    <ActionSheet
      title={instance.name}
      subtitle={socket.label}
      onClose={onClose}
      actions={[
        {
          label: translate('signalPath.showPathOnCanvas'),
          icon: ScanEye,
          onPress: () => highlightCablesOnCanvas(store, listPathCableIds(hop)),
        },
        {
          label: translate('signalPath.openCable', { cableNumber: hop.cable.cableNumber }),
          icon: Cable,
          onPress: () => openInspector(store, { kind: 'cable', cableId: hop.cable.id }),
        },
        {
          label: translate('signalPath.openDevice'),
          icon: CATEGORY_ICONS[device.category],
          onPress: () => openInspector(store, { kind: 'device', instanceId: instance.id }),
        },
      ]}
    />
  );
}
