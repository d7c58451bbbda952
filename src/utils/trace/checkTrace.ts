import type { DeviceCategory } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { FlowDirection, Trace, TraceBranch, TraceHop } from '../../types/trace';
import { isPassiveSocket } from '../graph/socketSignals';
import { checkHop, type HopCheck } from './checkHop';
import { listTraceEdges } from './listTraceEdges';

export interface CheckedTrace extends Trace {
  checksByHop: ReadonlyMap<TraceBranch, HopCheck>;
}

interface BranchSummary {
  /** Destinations of a downstream trace, sources of an upstream one. */
  endpointCount: number;
  brokenHopCount: number;
}

/** These devices use or create a signal even where the path continues through them. */
const ENDPOINT_CATEGORIES: Record<FlowDirection, readonly DeviceCategory[]> = {
  downstream: ['monitor', 'recorder', 'audioMonitor', 'loudspeaker'],
  upstream: ['camera', 'recorder'],
};

export function checkTrace(graph: SetupGraph, trace: Trace): CheckedTrace {
  const checksByHop = new Map<TraceBranch, HopCheck>();
  for (const hop of trace.hops) checksByHop.set(hop, checkHop(graph, hop, trace.direction));
  return { ...trace, checksByHop };
}

/** Returns whether `hop` re-enters a device whose exits another branch already lists. */
export function isListedElsewhere({ direction }: Trace, hop: TraceHop): boolean {
  return (
    hop.exitNodes.length === 0 &&
    listTraceEdges(hop, direction).some((edge) =>
      edge.exitNodes.some((exitNode) => exitNode !== hop.node),
    )
  );
}

function isEndpoint(trace: Trace, hop: TraceHop): boolean {
  const { device, socket } = hop.node;
  if (ENDPOINT_CATEGORIES[trace.direction].includes(device.category)) return true;
  return hop.children.length === 0 && !isPassiveSocket(socket) && !isListedElsewhere(trace, hop);
}

function listDescendants(branch: TraceBranch): TraceHop[] {
  const hops = [...branch.children];
  for (const hop of hops) hops.push(...hop.children);
  return hops;
}

/** Counts what lies behind `branch`. A socket or cable that several signals reach counts once. */
export function summarizeBranch(trace: CheckedTrace, branch: TraceBranch): BranchSummary {
  const endpointNodes = new Set<SocketNode>();
  const brokenCableIds = new Set<string>();
  for (const hop of listDescendants(branch)) {
    if (trace.checksByHop.get(hop)?.status === 'error') brokenCableIds.add(hop.cable.id);
    else if (!endpointNodes.has(hop.node) && isEndpoint(trace, hop)) endpointNodes.add(hop.node);
  }
  return { endpointCount: endpointNodes.size, brokenHopCount: brokenCableIds.size };
}

/** Returns the cables from the root of the trace to `lastHop`. */
export function listPathCableIds(lastHop: TraceHop): string[] {
  const cableIds: string[] = [];
  for (let hop: TraceHop | undefined = lastHop; hop; hop = hop.parent) cableIds.push(hop.cable.id);
  return cableIds.reverse();
}
