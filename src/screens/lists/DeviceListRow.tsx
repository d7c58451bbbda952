import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { CATEGORY_ICONS, STATUS_ICONS } from '../../component/theme/icons';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { DeviceRow } from '../../types/lists';
import { getModelName } from '../../utils/lists/describeRows';
import { describeDeviceSlot } from '../../utils/rack/describePosition';

export function DeviceListRow({ row }: { row: DeviceRow }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { instance, device, cableCount } = row;
  const product = [!device?.isGeneric && device?.maker, getModelName(row, localization)]
    .filter(Boolean)
    .join(' ');
  const slot = describeDeviceSlot(graph, instance, localization);
  const cables = localization.translate('common.cableCount', { count: cableCount });
  return (
    <Row
      title={instance.name}
      subtitle={`${product}\n${[slot, cables].filter(Boolean).join(' · ')}`}
      icon={device ? CATEGORY_ICONS[device.category] : STATUS_ICONS.error}
      iconColor={device ? 'textSecondary' : 'error'}
      onPress={() => openInspector(store, { kind: 'device', instanceId: instance.id })}
    />
  );
}
