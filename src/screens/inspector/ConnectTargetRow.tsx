import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../component/controls/Chip';
import { Row } from '../../component/controls/Row';
import { CATEGORY_ICONS, STATUS_ICONS } from '../../component/theme/icons';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { SocketNode } from '../../types/graph';
import type { ConnectionCheck, ConnectionOptions } from '../../types/rules';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { formatSocketName } from '../../utils/graph/socketNodes';
import { listConnectionTargets } from '../../utils/patching/listConnectionTargets';
import { describeViolation } from '../../utils/rules/describeViolation';

interface ConnectTargetRowProps {
  instanceId: string;
  originNode: SocketNode;
  options: ConnectionOptions;
  onSelect: (node: SocketNode) => void;
}

/** One device with its compatible sockets, or else the reason why it has none. */
export function ConnectTargetRow({
  instanceId,
  originNode,
  options,
  onSelect,
}: ConnectTargetRowProps): ReactElement | null {
  const graph = useSetupGraph();
  const localization = useLocalization();
  const targets = useMemo(
    () => listConnectionTargets(graph, originNode, instanceId, options),
    [graph, originNode, instanceId, options],
  );
  const compatibleTargets = targets.filter(({ check }) => check.status !== 'error');
  const [firstTarget] = targets;
  if (!firstTarget) return null;
  const { instance, device } = firstTarget.node;

  function getViolationTitle({ violations: [violation] }: ConnectionCheck): string | undefined {
    return violation && describeViolation(violation, localization).title;
  }

  if (compatibleTargets.length === 0) {
    return (
      <Row
        icon={STATUS_ICONS.error}
        title={instance.name}
        titleColor="textSecondary"
        subtitle={getViolationTitle(firstTarget.check)}
        onPress={() => onSelect(firstTarget.node)}
      />
    );
  }
  return (
    <>
      <Row
        icon={CATEGORY_ICONS[device.category]}
        title={instance.name}
        subtitle={localizeModel(device, localization.language)}
      />
      <View style={styles.sockets}>
        {compatibleTargets.map(({ node, check }) => (
          <Chip
            key={node.key}
            label={node.socket.label}
            tone={check.status === 'ok' ? check.family : 'warning'}
            icon={check.status === 'ok' ? undefined : STATUS_ICONS.warning}
            accessibilityLabel={[formatSocketName(node), getViolationTitle(check)]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(node)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sockets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
