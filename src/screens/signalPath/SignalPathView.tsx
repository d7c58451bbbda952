import Waypoints from 'lucide-react-native/icons/waypoints';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../component/controls/EmptyState';
import { FilterChip } from '../../component/controls/FilterChip';
import { createThemedStyles } from '../../component/theme/theme';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { showSignalPath, showView, updateWorkspace } from '../../store/core/workspaceCommands';
import type { SocketNode } from '../../types/graph';
import { FLOW_DIRECTIONS, type FlowDirection } from '../../types/trace';
import { getSocketRef } from '../../utils/graph/socketNodes';
import { findTraceStart } from '../../utils/trace/traceOrigins';
import { OriginList } from './OriginList';
import { OriginPicker } from './OriginPicker';
import { TraceTree } from './TraceTree';

const SIDEBAR_WIDTH = 320;

export function SignalPathView(): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const traceOrigin = useAppState((state) => state.workspace.traceOrigin);
  const isInspectorOpen = useAppState((state) => state.workspace.inspectorTarget !== undefined);
  const hasSidebar = useIsWideLayout() && !isInspectorOpen;
  const [preferredDirection, setPreferredDirection] = useState<FlowDirection>('downstream');

  const start = findTraceStart(graph, traceOrigin, preferredDirection);
  if (!start) {
    return (
      <EmptyState
        icon={Waypoints}
        title={translate('signalPath.emptyTitle')}
        message={translate('signalPath.emptyMessage')}
        action={{
          label: translate('signalPath.openWiring'),
          onPress: () => showView(store, 'wiring'),
        }}
      />
    );
  }

  const { node, direction } = start;

  function selectDirection(nextDirection: FlowDirection): void {
    if (nextDirection === direction) return;
    setPreferredDirection(nextDirection);
    // A bidirectional socket can be traced either way, so it stays selected.
    updateWorkspace(store, {
      traceOrigin: node.socket.direction === 'bidi' ? getSocketRef(node) : undefined,
    });
  }

  function selectOrigin(originNode: SocketNode): void {
    setPreferredDirection(direction);
    showSignalPath(store, getSocketRef(originNode));
  }

  const directionSwitch = (
    <View style={[styles.directions, hasSidebar && styles.sidebarDirections]}>
      {FLOW_DIRECTIONS.map((value) => (
        <FilterChip
          key={value}
          label={translate(`signalPath.${value}.question`)}
          isSelected={value === direction}
          onPress={() => selectDirection(value)}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.view}>
      {hasSidebar && (
        <View style={styles.sidebar}>
          {directionSwitch}
          <OriginList
            key={direction}
            direction={direction}
            selectedNode={node}
            onSelect={selectOrigin}
          />
        </View>
      )}
      <TraceTree key={`${direction}/${node.key}`} startNode={node} direction={direction}>
        {!hasSidebar && (
          <>
            {directionSwitch}
            <OriginPicker direction={direction} selectedNode={node} onSelect={selectOrigin} />
          </>
        )}
      </TraceTree>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  directions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  sidebarDirections: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
}));
