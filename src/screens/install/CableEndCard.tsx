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
  const { instance, node } = row[end];
  const details = [
    instance && describePosition(graph, instance, localization),
    node && localization.translate(`install.panel.${node.socket.panel}`),
  ];
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.device}>
          <AppText variant="heading">{getEndDeviceName(row[end], localization)}</AppText>
          <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
        </View>
        <AppText variant="heading" color={row.family} style={styles.socket}>
          {getEndSocketLabel(row[end])}
        </AppText>
      </View>
      {node && <SocketLocator node={node} family={row.family ?? getSocketFamily(node.socket)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  device: { flex: 1 },
  socket: { maxWidth: '45%', textAlign: 'right' },
});
