import type { CableType, CableTypeEnd } from '../../types/cabling';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable } from '../../types/records';
import type { Link, Segment, Violation } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { sumBy } from '../collections/sumBy';
import { createSegment, getRunLimit } from './cableMating';
import type { OrientedSides } from './orientSides';
import { resolveLinkSignals } from './resolveLinkSignals';
import { listViolations, mergeViolations } from './ruleTable';
import type { CableSide, RunEnd } from './runEnds';
import { listSocketModes } from './socketModes';

/** A cable to check, apart from its type. */
export interface Connection {
  graph: SetupGraph;
  sides: OrientedSides;
  lengthM: number | undefined;
  storedCable: Cable | undefined;
  /** The origin that a trace has followed to the source side. */
  tracedOriginNode: SocketNode | undefined;
}

export interface Evaluation {
  link: Link;
  violations: readonly Violation[];
}

function countErrors({ violations }: Evaluation): number {
  return violations.filter(({ severity }) => severity === 'error').length;
}

/** Prefers fewer errors, then fewer warnings, then `first`. */
export function selectBetterEvaluation(first: Evaluation, second: Evaluation): Evaluation {
  const difference =
    countErrors(first) - countErrors(second) || first.violations.length - second.violations.length;
  return difference <= 0 ? first : second;
}

/** Behind a patch point, the plug of the run's last cable selects the mode. */
function listRunEndModes(
  { node, segments }: RunEnd,
  touchedPlug?: CableTypeEnd,
): readonly Socket[] {
  return listSocketModes(node.socket, segments[0] ? segments[0].plugs?.[0] : touchedPlug);
}

/** A wrong direction or signal suppresses other violations, so its count must not win. */
function isUsableModePair({ link, violations }: Evaluation): boolean {
  return link.signal !== undefined && violations[0]?.ruleId !== 'direction-mismatch';
}

/** Returns the result for the best pair of socket modes. */
function evaluateRun(
  { graph, storedCable, tracedOriginNode }: Connection,
  segment: Segment,
  source: RunEnd,
  destination: RunEnd,
): Evaluation {
  const sourceNode = source.node;
  const runSegments = [segment].concat(source.segments, destination.segments);
  const runLengthM = sumBy(runSegments, ({ lengthM = 0 }) => lengthM);
  const evaluations: Evaluation[] = [];
  for (const sourceSocket of listRunEndModes(source, segment.plugs?.[0])) {
    for (const destinationSocket of listRunEndModes(destination, segment.plugs?.[1])) {
      const query = { graph, sourceNode, sourceSocket, destinationSocket, tracedOriginNode };
      const { signal, activeOrigin, routableOrigins } = resolveLinkSignals(query);
      const link: Link = {
        graph,
        segment,
        storedCable,
        runSegments,
        runLengthM,
        runLimit: signal ? getRunLimit(signal, segment.cableType, sourceSocket.level) : {},
        sourceNode,
        destinationNode: destination.node,
        sourceSocket,
        destinationSocket,
        signal,
        activeOrigin,
        routableOrigins,
      };
      const evaluation = { link, violations: listViolations(link) };
      if (evaluation.violations.length === 0) return evaluation;
      evaluations.push(evaluation);
    }
  }
  const usableEvaluations = evaluations.filter(isUsableModePair);
  return (usableEvaluations.length > 0 ? usableEvaluations : evaluations).reduce(
    selectBetterEvaluation,
  );
}

function mergeEvaluations(first: Evaluation, second: Evaluation): Evaluation {
  if (second.violations.length === 0) return first;
  return {
    link: first.link,
    violations: mergeViolations([...first.violations, ...second.violations]),
  };
}

function evaluateOrientation(
  connection: Connection,
  cableType: CableType | undefined,
  fromSide: CableSide,
  toSide: CableSide,
): Evaluation {
  const segment = createSegment(
    fromSide.touchedNode,
    toSide.touchedNode,
    cableType,
    connection.lengthM,
  );
  const evaluations: Evaluation[] = [];
  for (const source of fromSide.runEnds) {
    for (const destination of toSide.runEnds) {
      evaluations.push(evaluateRun(connection, segment, source, destination));
    }
  }
  return evaluations.reduce(mergeEvaluations);
}

/** Runs the rules on every source and destination that the cable joins. `link` is the first pair. */
export function evaluateCableType(
  connection: Connection,
  cableType: CableType | undefined,
): Evaluation {
  const { sourceSide, destinationSide, isSymmetric } = connection.sides;
  const evaluation = evaluateOrientation(connection, cableType, sourceSide, destinationSide);
  if (!isSymmetric) return evaluation;
  return mergeEvaluations(
    evaluation,
    evaluateOrientation(connection, cableType, destinationSide, sourceSide),
  );
}
