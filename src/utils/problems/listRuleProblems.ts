import type { SetupGraph } from '../../types/graph';
import type { RuleProblem } from '../../types/problems';
import type { Cable } from '../../types/records';
import type { ConnectionCheck, Violation } from '../../types/rules';
import type { InspectorTarget } from '../../types/workspace';
import { getSocketRef } from '../graph/socketNodes';
import { checkCable } from '../rules/checkConnection';

function getTarget(cable: Cable, check: ConnectionCheck, violation: Violation): InspectorTarget {
  if (violation.ruleId !== 'socket-occupied') return { kind: 'cable', cableId: cable.id };
  const node = violation.causeKey === check.toNode.key ? check.toNode : check.fromNode;
  return { kind: 'socket', socketRef: getSocketRef(node) };
}

/** A cable is one problem, and so is a cause that several cables share, such as a double patch. */
export function listRuleProblems(graph: SetupGraph): RuleProblem[] {
  const problemsById = new Map<string, RuleProblem>();
  for (const cable of graph.cables.values()) {
    const check = checkCable(graph, cable);
    if (!check || check.status === 'ok') continue;
    for (const violation of check.violations) {
      const { ruleId, severity, causeKey } = violation;
      const id = causeKey === undefined ? `rule/${cable.id}` : `${ruleId}/${causeKey}`;
      const problem = problemsById.get(id);
      if (!problem) {
        problemsById.set(id, {
          kind: 'rule',
          id,
          severity,
          target: getTarget(cable, check, violation),
          cables: [cable],
          check,
          violations: [violation],
        });
      } else if (causeKey === undefined) {
        problem.violations.push(violation);
      } else {
        problem.cables.push(cable);
      }
    }
  }
  return [...problemsById.values()];
}
