import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { PatchRow } from '../../types/lists';
import { getSocketFamily } from '../../utils/graph/socketSignals';
import { getEndDeviceName, getEndSocketLabel } from '../../utils/lists/describeRows';
import { describePosition } from '../../utils/rack/describePosition';
import { SocketLocator } from './SocketLocator';

interface CableEndCardProps {
  row: PatchRow;
  end: 'from' | 'to';
}

export function CableEndCard({ row, end }: CableEndCardProps): ReactElement {
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const { instance, node } = row[end];
  const panel = node?.device.panels.find(({ side }) => side === node.socket.panel);
  const details = [
    instance && describePosition(graph, instance, localization),
    panel && translate(`install.panel.${panel.side}`),
    panel?.layoutAccuracy === 'approximate' && translate('install.approximateLayout'),
  ];
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={2} style={styles.device}>
            {getEndDeviceName(row[end], localization)}
          </AppText>
          <AppText variant="heading" color={row.family} style={styles.socket}>
            {getEndSocketLabel(row[end])}
          </AppText>
        </View>
        <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
      {node && panel && (
        <SocketLocator
          node={node}
          panel={panel}
          family={row.family ?? getSocketFamily(node.socket)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  names: { flexDirection: 'row', gap: SPACING.md },
  device: { flex: 1 },
  socket: { maxWidth: '45%', textAlign: 'right' },
});
