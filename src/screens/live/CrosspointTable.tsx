import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Section } from '../../component/controls/Section';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { LiveRow, LiveSnapshot } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import { getCabledPorts } from '../../utils/live/getCabledPorts';
import { isEssentialRow, listLiveRows } from '../../utils/live/liveRows';
import { ComparisonSummary } from './ComparisonSummary';
import { CrosspointRow } from './CrosspointRow';
import { SaveRoutingButton } from './SaveRoutingButton';
import { UncabledOutputsToggle } from './UncabledOutputsToggle';
import { useDataAge } from './useDataAge';
import { useOutputSelection } from './useOutputSelection';

/** The item that separates the essential rows from the collapsible ones. */
const TOGGLE_ITEM = 'toggle';
type TableItem = LiveRow | typeof TOGGLE_ITEM;

interface CrosspointTableProps {
  router: DeviceInstance;
  snapshot: LiveSnapshot;
  isBesidePlan: boolean;
  /** Scrolls with the table. */
  header: ReactNode;
}

export function CrosspointTable({
  router,
  snapshot,
  isBesidePlan,
  header,
}: CrosspointTableProps): ReactElement {
  const styles = useStyles();
  const graph = useSetupGraph();
  const insets = useSafeAreaInsets();
  const { translate } = useLocalization();
  const isReceiving = useLinkState(selectIsReceiving);
  const ageText = useDataAge(!isReceiving);
  const [isExpanded, setIsExpanded] = useState(false);
  const ports = getCabledPorts(graph, router);
  const { selectedOutputIndex, selectRow } = useOutputSelection(
    ports,
    snapshot.crosspoints,
    isBesidePlan,
  );

  const rows = useMemo(() => listLiveRows(graph, router, snapshot), [graph, router, snapshot]);
  const collapsibleRows = rows.filter((row) => !isEssentialRow(row));
  const items: TableItem[] = rows.filter(isEssentialRow);
  if (collapsibleRows.length > 0) items.push(TOGGLE_ITEM);
  if (isExpanded) items.push(...collapsibleRows);

  function renderItem({ item, index }: { item: TableItem; index: number }): ReactElement {
    return (
      <View
        style={[
          styles.cell,
          index === 0 && styles.firstCell,
          index === items.length - 1 && styles.lastCell,
        ]}
      >
        {item === TOGGLE_ITEM ? (
          <UncabledOutputsToggle
            outputCount={collapsibleRows.length}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        ) : (
          <CrosspointRow
            {...item}
            ports={ports}
            changedAt={snapshot.changeTimesByOutputIndex.get(item.outputIndex)}
            ageText={ageText}
            isSelected={item.outputIndex === selectedOutputIndex}
            onPress={selectRow}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item === TOGGLE_ITEM ? item : String(item.outputIndex))}
      getItemType={(item) => (item === TOGGLE_ITEM ? item : 'row')}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SPACING.xl,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ComparisonSummary router={router} routerInfo={snapshot.routerInfo} rows={rows} />
        </View>
      }
      ListFooterComponent={
        isReceiving ? (
          <View style={styles.footer}>
            <Section footnote={translate('live.planned.saveHint')}>
              <SaveRoutingButton router={router} />
            </Section>
          </View>
        ) : null
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: SPACING.md, paddingTop: SPACING.md },
  footer: { paddingTop: SPACING.lg },
  cell: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
