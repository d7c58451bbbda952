import type { SetupGraph, SocketNode } from '../../types/graph';
import type { ConnectionCheck, ConnectionStatus, Violation } from '../../types/rules';
import type { FlowDirection, TraceHop } from '../../types/trace';
import { listRouteEdges } from '../graph/routeEdges';
import { isPassiveSocket } from '../graph/socketSignals';
import { checkCable, checkTracedCable } from '../rules/checkConnection';
import { mergeViolations } from '../rules/ruleTable';

export interface HopCheck {
  connection: ConnectionCheck;
  violations: readonly Violation[];
  /** A hop with the status `error` is broken. */
  status: ConnectionStatus;
}

const REVERSED_CONVERTER_VIOLATION: Violation = {
  ruleId: 'direction-mismatch',
  severity: 'error',
  variant: 'converter',
};

function isConverterOutput(node: SocketNode): boolean {
  return (
    node.socket.direction !== 'in' &&
    listRouteEdges(node, 'downstream').length === 0 &&
    listRouteEdges(node, 'upstream').some(({ route }) => route.mode === 'oneWayConvert')
  );
}

/** A two-way port, such as the computer's on a USB capture device, does not drive the converter. */
function isConverterReversed({ node, originNode }: TraceHop): boolean {
  return (
    isConverterOutput(node) &&
    (originNode.socket.direction === 'out' || isConverterOutput(originNode))
  );
}

function checkHopCable(
  graph: SetupGraph,
  hop: TraceHop,
  direction: FlowDirection,
): ConnectionCheck {
  const { cable, originNode } = hop;
  const check =
    direction === 'downstream'
      ? checkTracedCable(graph, cable, originNode)
      : checkCable(graph, cable);
  if (!check) throw new Error(`The hop over cable ${cable.id} was not traced in this graph`);
  return check;
}

/** A violation of a run through patch points is reported once, at the run's last hop. */
export function checkHop(graph: SetupGraph, hop: TraceHop, direction: FlowDirection): HopCheck {
  const connection = checkHopCable(graph, hop, direction);
  let { violations } = connection;
  if (violations.length > 0 && isPassiveSocket(hop.node.socket)) {
    const laterRuleIds = hop.children
      .flatMap((child) => checkHopCable(graph, child, direction).violations)
      .map(({ ruleId }) => ruleId);
    violations = violations.filter(({ ruleId }) => !laterRuleIds.includes(ruleId));
  }
  if (direction === 'downstream' && isConverterReversed(hop)) {
    violations = mergeViolations([REVERSED_CONVERTER_VIOLATION, ...violations]);
  }
  return { connection, violations, status: violations[0]?.severity ?? 'ok' };
}
