import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { Cable } from '../../types/records';
import { findFarNode, formatSocketName } from '../graph/socketNodes';

/** Names the socket at the other end of `cable` from `nearNode`. */
export function describeFarEnd(
  graph: SetupGraph,
  cable: Cable,
  nearNode: SocketNode,
  { translate }: Localization,
): string {
  const farNode = findFarNode(graph, cable, nearNode);
  return farNode ? formatSocketName(farNode) : translate('inspector.cable.missingSocket');
}
