import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { Cable } from '../../types/records';
import {
  findSocketNode,
  formatSocketName,
  getFarSocketRef,
  getSocketRef,
} from '../graph/socketNodes';

/** Names the socket at the other end of `cable` from `nearNode`. */
export function describeFarEnd(
  graph: SetupGraph,
  cable: Cable,
  nearNode: SocketNode,
  { translate }: Localization,
): string {
  const farNode = findSocketNode(graph, getFarSocketRef(cable, getSocketRef(nearNode)));
  return farNode ? formatSocketName(farNode) : translate('inspector.cable.missingSocket');
}
