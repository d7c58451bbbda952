import type { Fix, FixSubject } from '../../types/fixes';
import type { SetupGraph } from '../../types/graph';
import type { Cable, RecordChange } from '../../types/records';
import type { RuleId } from '../../types/rules';
import { planConnection } from '../cables/planConnection';
import { previewChanges } from '../graph/createSetupGraph';
import { findSocketNode } from '../graph/socketNodes';
import { putRecord } from '../records/recordChanges';
import { checkCable } from '../rules/checkConnection';
import { canAcceptRule } from '../rules/ruleTable';
import { listCablesBehind } from '../rules/runEnds';
import { getSubjectOptions } from './fixSubjects';

function acceptRules(cable: Cable, ruleIds: readonly RuleId[]): RecordChange {
  const acceptedRuleIds = [...new Set([...cable.acceptedRuleIds, ...ruleIds])];
  return putRecord('cable', { ...cable, acceptedRuleIds });
}

/** Every cable of a run through patch points reports the run's violations, so each must accept them. */
function acceptOnRemainingRun(
  graph: SetupGraph,
  { id, fromSocketRef, toSocketRef }: Cable,
  ruleIds: readonly RuleId[],
): RecordChange[] {
  const cables = [fromSocketRef, toSocketRef]
    .flatMap((socketRef) => findSocketNode(graph, socketRef) ?? [])
    .flatMap((node) => listCablesBehind(graph, node))
    .filter((cable) => cable.id !== id);
  return [...new Set(cables)].flatMap((cable) => {
    const sharedRuleIds = (checkCable(graph, cable)?.violations ?? [])
      .filter(({ ruleId, causeKey }) => causeKey === undefined && ruleIds.includes(ruleId))
      .map(({ ruleId }) => ruleId);
    return sharedRuleIds.length > 0 ? acceptRules(cable, sharedRuleIds) : [];
  });
}

/** Accepts a cause that `cables` share, such as one overloaded supply. */
export function createKeepAnywayFix(cables: readonly Cable[], ruleId: RuleId): Fix {
  const changes = cables.map((cable) => acceptRules(cable, [ruleId]));
  return { id: 'keepAnyway', kind: 'keepAnyway', changes };
}

/** Accepting the errors of a connection leaves its warnings in the list. */
export function listAcceptanceFixes(subject: FixSubject): Fix[] {
  const { graph, check } = subject;
  const ruleIds = check.violations
    .filter(({ severity }) => severity === check.status)
    .map(({ ruleId }) => ruleId);
  if (!ruleIds.every(canAcceptRule)) return [];
  if (subject.cable) {
    const changes = [
      ...acceptOnRemainingRun(graph, subject.cable, ruleIds),
      acceptRules(subject.cable, ruleIds),
    ];
    return [{ id: 'keepAnyway', kind: 'keepAnyway', changes }];
  }

  const options = getSubjectOptions(subject);
  const { cable } = planConnection(graph, check.fromNode, check.toNode, {
    ...options,
    acceptedRuleIds: [...(options.acceptedRuleIds ?? []), ...ruleIds],
  });
  if (!cable) return [];
  const cableChange = putRecord('cable', cable);
  const runChanges = acceptOnRemainingRun(previewChanges(graph, [cableChange]), cable, ruleIds);
  return [{ id: 'connectAnyway', kind: 'connectAnyway', changes: [...runChanges, cableChange] }];
}
