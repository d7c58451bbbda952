import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { Problem, RuleProblem } from '../../types/problems';
import type { Cable } from '../../types/records';
import { findSocketNode, formatSocketName } from '../graph/socketNodes';
import { describeRackIssue } from '../rack/describeIssue';
import { describeViolation } from '../rules/describeViolation';

interface ProblemText {
  title: string;
  reasons: string[];
  /** The cable, socket or device that is affected. */
  subject: string;
}

function describeCable(
  graph: SetupGraph,
  { cableNumber, fromSocketRef, toSocketRef }: Cable,
): string {
  const endNames = [fromSocketRef, toSocketRef].map(
    ({ instanceId }) => graph.instances.get(instanceId)?.name ?? '?',
  );
  return `${cableNumber} · ${endNames.join(' → ')}`;
}

function describeRuleProblem(
  graph: SetupGraph,
  { violations, cables, target }: RuleProblem,
  localization: Localization,
): ProblemText {
  const { translate } = localization;
  const { title } = describeViolation(violations[0], localization);
  const occupiedNode =
    target.kind === 'socket' ? findSocketNode(graph, target.socketRef) : undefined;
  if (occupiedNode) {
    const socketCables = graph.cablesBySocketKey.get(occupiedNode.key) ?? [];
    return {
      title,
      reasons: [formatSocketName(occupiedNode)],
      subject: socketCables.map(({ cableNumber }) => cableNumber).join(', '),
    };
  }
  return {
    title,
    reasons: violations.map((violation) => describeViolation(violation, localization).reason),
    subject:
      cables.length === 1
        ? describeCable(graph, cables[0])
        : translate('problems.moreCables', {
            cable: cables[0].cableNumber,
            count: cables.length - 1,
          }),
  };
}

export function describeProblem(
  graph: SetupGraph,
  problem: Problem,
  localization: Localization,
): ProblemText {
  const { translate } = localization;
  switch (problem.kind) {
    case 'rule':
      return describeRuleProblem(graph, problem, localization);
    case 'rack': {
      const { title, detail, position } = describeRackIssue(problem.issue, localization);
      return { title, reasons: [detail], subject: position };
    }
    case 'duplicateCableNumber':
      return {
        title: translate('problems.duplicateCableNumber.title'),
        reasons: [
          translate('problems.duplicateCableNumber.reason', {
            cableCount: problem.cableCount,
            cableNumber: problem.cable.cableNumber,
          }),
        ],
        subject: describeCable(graph, problem.cable),
      };
    case 'missingCableEnd':
      return {
        title: translate('problems.missingCableEnd.title'),
        reasons: [translate('problems.missingCableEnd.reason')],
        subject: describeCable(graph, problem.cable),
      };
    case 'unknownDevice':
      return {
        title: translate('problems.unknownDevice.title'),
        reasons: [translate('problems.unknownDevice.reason')],
        subject: problem.instance.name,
      };
  }
}
