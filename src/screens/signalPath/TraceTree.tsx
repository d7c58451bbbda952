import { FlashList } from '@shopify/flash-list';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../component/controls/AppText';
import { Chip } from '../../component/controls/Chip';
import { DisclosureNote } from '../../component/lists/DisclosureNote';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACING,
} from '../../component/theme/tokens';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { highlightCablesOnCanvas } from '../../store/core/workspaceCommands';
import type { SocketNode } from '../../types/graph';
import type { FlowDirection } from '../../types/trace';
import { formatLabelRanges } from '../../utils/deviceText/formatLabelRanges';
import { getSocketFamily } from '../../utils/graph/socketSignals';
import { checkTrace } from '../../utils/trace/checkTrace';
import { describeBranch } from '../../utils/trace/describeTrace';
import { listTraceRows, type TraceRow } from '../../utils/trace/listTraceRows';
import { traceSignal } from '../../utils/trace/traceSignal';
import { HopActions } from './HopActions';
import { HopCard } from './HopCard';
import { RootCard } from './RootCard';
import { TreeLines } from './TreeLines';

interface TraceTreeProps {
  startNode: SocketNode;
  direction: FlowDirection;
  /** Controls that scroll with the tree, above its summary. */
  children: ReactNode;
}

export function TraceTree({ startNode, direction, children }: TraceTreeProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const insets = useSafeAreaInsets();
  const [toggledIds, setToggledIds] = useState<ReadonlySet<string>>(new Set());
  const [selectedHopId, setSelectedHopId] = useState<string>();

  const trace = useMemo(
    () => checkTrace(graph, traceSignal(graph, startNode, direction)),
    [graph, startNode, direction],
  );
  const rows = useMemo(
    () => listTraceRows(graph, trace.root, toggledIds),
    [graph, trace, toggledIds],
  );
  const summary = useMemo(
    () => describeBranch(trace, trace.root, localization),
    [trace, localization],
  );
  const selectedHop = trace.hops.find(({ id }) => id === selectedHopId);

  function toggleRow(id: string): void {
    const nextIds = new Set(toggledIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setToggledIds(nextIds);
  }

  function renderContent(row: TraceRow): ReactElement {
    if (row.kind === 'root') return <RootCard trace={trace} />;
    if (row.kind === 'uncabled') {
      const labels = row.nodes.map(({ socket }) => socket.label);
      return (
        <DisclosureNote
          title={localization.translate(`signalPath.${direction}.uncabledCount`, {
            count: labels.length,
          })}
          detail={row.isExpanded ? formatLabelRanges(labels) : undefined}
          onToggle={() => toggleRow(row.id)}
        />
      );
    }
    return (
      <HopCard
        trace={trace}
        hop={row.hop}
        onPress={() => setSelectedHopId(row.id)}
        isExpanded={row.isExpanded}
        onToggle={() => toggleRow(row.id)}
      />
    );
  }

  const header = (
    <View style={[styles.column, styles.header]}>
      {children}
      <View style={styles.summary}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.summaryText}>
          {summary.text}
        </AppText>
        {trace.hops.length > 0 && (
          <Chip
            icon={ScanEye}
            label={localization.translate('signalPath.showOnCanvas')}
            onPress={() =>
              highlightCablesOnCanvas(
                store,
                trace.hops.map(({ cable }) => cable.id),
              )
            }
          />
        )}
      </View>
    </View>
  );
  return (
    <View style={styles.fill}>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        renderItem={({ item: row }) => (
          <View style={[styles.column, styles.row]}>
            <TreeLines
              continuingLevels={row.continuingLevels}
              family={getSocketFamily(startNode.socket)}
              isBroken={row.kind === 'hop' && trace.checksByHop.get(row.hop)?.status === 'error'}
            />
            <View style={[styles.fill, row.kind !== 'root' && styles.child]}>
              {renderContent(row)}
            </View>
          </View>
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selectedHop && <HopActions hop={selectedHop} onClose={() => setSelectedHopId(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  header: { gap: SPACING.xs, paddingTop: SPACING.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  summaryText: { maxWidth: '100%', paddingVertical: SPACING.sm },
  row: { flexDirection: 'row' },
  child: { paddingTop: SPACING.sm },
});
