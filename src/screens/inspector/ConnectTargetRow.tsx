import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Chip } from '../../component/controls/Chip';
import { Icon } from '../../component/controls/Icon';
import { Row } from '../../component/controls/Row';
import { CATEGORY_ICONS, STATUS_ICONS } from '../../component/theme/icons';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { SocketNode } from '../../types/graph';
import type { ConnectionCheck, ConnectionOptions } from '../../types/rules';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { formatSocketName } from '../../utils/graph/socketNodes';
import {
  findRefusalTarget,
  listConnectionTargets,
} from '../../utils/patching/listConnectionTargets';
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

  /** `ConnectSheet` states once that the origin is occupied, so no target repeats it. */
  function getViolationTitle({ violations }: ConnectionCheck): string | undefined {
    const violation = violations.find(
      ({ ruleId, causeKey }) => ruleId !== 'socket-occupied' || causeKey !== originNode.key,
    );
    return violation && describeViolation(violation, localization).title;
  }

  const refusalTarget = compatibleTargets.length === 0 && findRefusalTarget(graph, targets);
  if (refusalTarget) {
    return (
      <Row
        icon={STATUS_ICONS.error}
        title={instance.name}
        titleColor="textSecondary"
        subtitle={getViolationTitle(refusalTarget.check)}
        onPress={() => onSelect(refusalTarget.node)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CATEGORY_ICONS[device.category]} color="textSecondary" />
      </View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{instance.name}</AppText>
          <AppText variant="secondary">{localizeModel(device, localization.language)}</AppText>
        </View>
        <View style={styles.sockets}>
          {compatibleTargets.map(({ node, check }) => {
            const warningTitle = getViolationTitle(check);
            return (
              <Chip
                key={node.key}
                label={node.socket.label}
                tone={warningTitle ? 'warning' : check.family}
                icon={warningTitle ? STATUS_ICONS.warning : undefined}
                accessibilityLabel={[formatSocketName(node), warningTitle]
                  .filter(Boolean)
                  .join(', ')}
                onPress={() => onSelect(node)}
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  icon: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // The sockets stand beside the name while they fit, and otherwise below it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  sockets: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
