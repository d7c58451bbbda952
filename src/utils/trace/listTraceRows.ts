import type { SetupGraph, SocketNode } from '../../types/graph';
import type { TraceBranch, TraceHop } from '../../types/trace';
import { isPassiveSocket } from '../graph/socketSignals';

interface RowPosition {
  id: string;
  /** For each level from the root's children down to this row: whether a further sibling follows. */
  continuingLevels: readonly boolean[];
}

export type TraceRow = RowPosition &
  (
    | { kind: 'root' }
    | { kind: 'hop'; hop: TraceHop; isExpanded: boolean }
    | { kind: 'uncabled'; nodes: readonly SocketNode[]; isExpanded: boolean }
  );

/**
 * Flattens the tree for a virtualised list. Hops start expanded and the summaries of sockets without
 * a cable start collapsed; `toggledIds` holds the rows that the user has switched.
 */
export function listTraceRows(
  graph: SetupGraph,
  root: TraceBranch,
  toggledIds: ReadonlySet<string>,
): TraceRow[] {
  const rows: TraceRow[] = [{ kind: 'root', id: root.id, continuingLevels: [] }];

  function appendChildRows(parent: TraceBranch, parentLevels: readonly boolean[]): void {
    const nodes = parent.exitNodes.filter(({ key }) => !graph.cablesBySocketKey.has(key));
    const innerRowLevels = parentLevels.concat(true);
    const lastRowLevels = parentLevels.concat(false);
    const lastRowHop = nodes.length === 0 ? parent.children.at(-1) : undefined;
    for (const hop of parent.children) {
      const continuingLevels = hop === lastRowHop ? lastRowLevels : innerRowLevels;
      const isExpanded = hop.children.length > 0 && !toggledIds.has(hop.id);
      rows.push({ kind: 'hop', id: hop.id, continuingLevels, hop, isExpanded });
      // The unused loop output of a monitor needs no row, but a router that leads nowhere does.
      const isDeadEnd =
        hop.children.length === 0 &&
        ((hop.hasMatrix && hop.exitNodes.length > 1) || isPassiveSocket(hop.node.socket));
      if (isExpanded || isDeadEnd) appendChildRows(hop, continuingLevels);
    }
    if (nodes.length === 0) return;
    const id = `${parent.id}/uncabled`;
    const isExpanded = toggledIds.has(id);
    rows.push({ kind: 'uncabled', id, continuingLevels: lastRowLevels, nodes, isExpanded });
  }

  appendChildRows(root, []);
  return rows;
}
