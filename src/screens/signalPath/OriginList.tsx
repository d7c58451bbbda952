import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../component/controls/Divider';
import { Icon } from '../../component/controls/Icon';
import { NoResultsState } from '../../component/controls/NoResultsState';
import { Row } from '../../component/controls/Row';
import { SearchField } from '../../component/controls/SearchField';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { SocketNode } from '../../types/graph';
import type { FlowDirection } from '../../types/trace';
import { memoizeByObject } from '../../utils/collections/memoize';
import { getSocketFamily } from '../../utils/graph/socketSignals';
import { createTextFilter } from '../../utils/search/textSearch';
import { listTraceOrigins } from '../../utils/trace/traceOrigins';

export interface OriginListProps {
  direction: FlowDirection;
  selectedNode: SocketNode;
  onSelect: (node: SocketNode) => void;
}

const getNodeFilter = memoizeByObject((nodes: readonly SocketNode[]) =>
  createTextFilter(nodes, ({ instance, socket }) => [instance.name, socket.label]),
);

/** The searchable list of sockets that a trace can start from. */
export function OriginList({ direction, selectedNode, onSelect }: OriginListProps): ReactElement {
  const { translate } = useLocalization();
  const nodes = listTraceOrigins(useSetupGraph(), direction);
  const [query, setQuery] = useState('');
  const matchingNodes = useMemo(
    () => (query ? getNodeFilter(nodes)(query) : nodes),
    [nodes, query],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={translate('signalPath.search')}
        />
      </View>
      {matchingNodes.length === 0 ? (
        <NoResultsState onShowAll={() => setQuery('')} />
      ) : (
        <FlashList
          data={matchingNodes}
          keyExtractor={({ key }) => key}
          renderItem={({ item: node }) => (
            <Row
              role="radio"
              title={node.instance.name}
              subtitle={node.socket.label}
              icon={CATEGORY_ICONS[node.device.category]}
              iconColor={getSocketFamily(node.socket)}
              isChecked={node.key === selectedNode.key}
              trailing={node.key === selectedNode.key && <Icon icon={Check} />}
              onPress={() => onSelect(node)}
            />
          )}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.list}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  list: { paddingBottom: SPACING.xl },
});
