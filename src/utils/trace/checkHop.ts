import type { SetupGraph, SocketNode } from '../../types/graph';
import type { SignalType } from '../../types/cabling';
import type { ConnectionCheck, Violation } from '../../types/rules';
import type { FlowDirection, TraceHop } from '../../types/trace';
import { memoizeByObject } from '../collections/memoize';
import { listRouteEdges } from '../graph/routeEdges';
import { isPassiveSocket } from '../graph/socketSignals';
import { checkCable, checkTracedCable } from '../rules/checkConnection';
import { areDisjoint } from '../rules/checks/compareValues';
import { findOrigin } from '../rules/resolveLinkSignals';
import { mergeViolations } from '../rules/ruleTable';

/** A hop with the status `error` is broken. */
export type HopCheck = Pick<
  ConnectionCheck,
  'signal' | 'family' | 'lengthM' | 'violations' | 'status'
>;

const REVERSED_CONVERTER_VIOLATION: Violation = {
  ruleId: 'direction-mismatch',
  severity: 'error',
  variant: 'converter',
};

const isConverterOutput = memoizeByObject(
  (node: SocketNode): boolean =>
    node.socket.direction !== 'in' &&
    listRouteEdges(node, 'downstream').length === 0 &&
    listRouteEdges(node, 'upstream').some(({ route }) => route.mode === 'oneWayConvert'),
);

/** A two-way port, such as the computer's on a USB capture device, does not drive the converter. */
function isConverterReversed({ node, nearNode, originNode }: TraceHop): boolean {
  return (
    isConverterOutput(node) &&
    (originNode.socket.direction === 'out' || isConverterOutput(nearNode))
  );
}

/**
 * Returns whether a valid cable is certain to be valid for this origin too. Most hops behind a router
 * are, which spares a large trace thousands of rule evaluations.
 */
function isOriginCovered(
  check: ConnectionCheck,
  { socket }: SocketNode,
  signal: SignalType,
): boolean {
  const { destinationSocket } = check;
  return (
    check.status === 'ok' &&
    (signal.standard ?? signal.id) === (check.signal?.standard ?? check.signal?.id) &&
    destinationSocket.signalTypeIds.includes(signal.id) &&
    socket.hdcp !== 'required' &&
    !areDisjoint(socket.sdi3gLevels, destinationSocket.sdi3gLevels)
  );
}

function checkHopCable(
  graph: SetupGraph,
  { cable, originNode, tunnelledSocket }: TraceHop,
  direction: FlowDirection,
): HopCheck {
  const check = checkCable(graph, cable);
  if (!check) throw new Error(`The hop over cable ${cable.id} was not traced in this graph`);
  const isOriginKnown =
    direction === 'downstream' && !tunnelledSocket && !originNode.socket.passThrough;
  if (!isOriginKnown || check.sourceSocket.passThrough !== 'active') return check;

  const { sourceSocket, destinationSocket } = check;
  const signal = findOrigin(
    { graph, sourceSocket, destinationSocket },
    originNode,
    originNode.socket,
  )?.signal;
  if (signal && isOriginCovered(check, originNode, signal)) {
    return { signal, family: check.family, lengthM: check.lengthM, violations: [], status: 'ok' };
  }
  return checkTracedCable(graph, cable, originNode) ?? check;
}

/** A violation of a run through patch points is reported once, at the run's last hop. */
export function checkHop(graph: SetupGraph, hop: TraceHop, direction: FlowDirection): HopCheck {
  const check = checkHopCable(graph, hop, direction);
  let { violations } = check;
  if (violations.length > 0 && isPassiveSocket(hop.node.socket)) {
    const laterRuleIds = hop.children
      .flatMap((child) => checkHopCable(graph, child, direction).violations)
      .map(({ ruleId }) => ruleId);
    violations = violations.filter(({ ruleId }) => !laterRuleIds.includes(ruleId));
  }
  if (direction === 'downstream' && isConverterReversed(hop)) {
    violations = mergeViolations([REVERSED_CONVERTER_VIOLATION, ...violations]);
  }
  if (violations === check.violations) return check;
  return { ...check, violations, status: violations[0]?.severity ?? 'ok' };
}
