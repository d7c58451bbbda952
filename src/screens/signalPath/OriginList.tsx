import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useCallback } from 'react';

import { Icon } from '../../component/controls/Icon';
import { Row } from '../../component/controls/Row';
import { SearchableList } from '../../component/controls/SearchableList';
import { CATEGORY_ICONS } from '../../component/theme/icons';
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
  const findNodes = useCallback(
    (query: string) => (query ? getNodeFilter(nodes)(query) : nodes),
    [nodes],
  );
  return (
    <SearchableList
      placeholder={translate('signalPath.search')}
      findItems={findNodes}
      renderItem={(node) => (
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
    />
  );
}
