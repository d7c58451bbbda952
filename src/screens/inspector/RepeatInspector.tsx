import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../component/controls/Button';
import { Card } from '../../component/controls/Card';
import { FilterChip } from '../../component/controls/FilterChip';
import { RowGroup } from '../../component/controls/RowGroup';
import { StepperRow } from '../../component/controls/StepperRow';
import { SPACING } from '../../component/theme/tokens';
import { addCables } from '../../store/cables/cableCommands';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { clearSelection } from '../../store/core/workspaceCommands';
import type { SocketNode } from '../../types/graph';
import type { SocketRef } from '../../types/records';
import { formatConnectionSubtitle } from '../../utils/format/formatSubtitle';
import { formatSocketName } from '../../utils/graph/socketNodes';
import {
  countFreeRangePairs,
  listRangePairs,
  planCableRange,
} from '../../utils/patching/planCableRange';
import { checkCable } from '../../utils/rules/checkConnection';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { useUndoToast } from '../workspace/useUndoToast';
import { PlannedCableRow } from './PlannedCableRow';

const COMMON_TOTAL_COUNTS = [2, 4, 8, 16, 24, 32];

/** Names the device only where it differs from that of the first cable's end. */
function formatRangeEnd(node: SocketNode, firstSocketRef: SocketRef): string {
  return node.instance.id === firstSocketRef.instanceId
    ? node.socket.label
    : formatSocketName(node);
}

/** Counts include the existing cable, because users think in ranges such as "1 to 16". */
export function RepeatInspector({ cableId }: { cableId: string }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const showUndoToast = useUndoToast();
  const cable = graph.cables.get(cableId);
  const [totalCount, setTotalCount] = useState(() =>
    Math.max(2, cable ? countFreeRangePairs(graph, cable) + 1 : 0),
  );
  const plans = useMemo(
    () => (cable ? planCableRange(graph, cable, totalCount - 1) : []),
    [graph, cable, totalCount],
  );
  const firstCheck = cable && checkCable(graph, cable);
  if (!firstCheck || plans.length === 0) return <MissingTarget />;

  const maxTotalCount = listRangePairs(graph, cable).length + 1;
  const countOptions = [
    ...COMMON_TOTAL_COUNTS.filter((count) => count < maxTotalCount),
    maxTotalCount,
  ];
  const newCables = plans.flatMap((plan) => plan.cable ?? []);

  function addRange(): void {
    addCables(store, newCables);
    clearSelection(store);
    showUndoToast(translate('inspector.repeat.added', { count: newCables.length }));
  }

  return (
    <InspectorPage
      title={translate('inspector.repeat.title', { number: cable.cableNumber })}
      subtitle={formatConnectionSubtitle(firstCheck)}
      footer={
        <Button
          label={translate('inspector.repeat.confirm', { count: newCables.length })}
          isDisabled={newCables.length === 0}
          onPress={addRange}
        />
      }
    >
      <Card>
        <StepperRow
          title={translate('inspector.repeat.total')}
          value={totalCount}
          minimum={2}
          maximum={maxTotalCount}
          onChange={setTotalCount}
        />
        {countOptions.length > 1 && (
          <View style={styles.counts}>
            {countOptions.map((count) => (
              <FilterChip
                key={count}
                label={String(count)}
                accessibilityLabel={translate('common.cableCount', { count })}
                isSelected={count === totalCount}
                onPress={() => setTotalCount(count)}
              />
            ))}
          </View>
        )}
      </Card>
      <RowGroup>
        {plans.map(({ check, cable: newCable }) => (
          <PlannedCableRow
            key={check.fromNode.key}
            fromLabel={formatRangeEnd(check.fromNode, cable.fromSocketRef)}
            toLabel={formatRangeEnd(check.toNode, cable.toSocketRef)}
            cableNumber={newCable?.cableNumber}
            check={check}
          />
        ))}
      </RowGroup>
    </InspectorPage>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
