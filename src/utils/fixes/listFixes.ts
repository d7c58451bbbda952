import type { Fix, FixSubject } from '../../types/fixes';
import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { RuleProblem } from '../../types/problems';
import { putRecord } from '../records/recordChanges';
import { checkConnection } from '../rules/checkConnection';
import { createKeepAnywayFix, listAcceptanceFixes } from './acceptanceFixes';
import { getSubjectOptions, isResolved } from './fixSubjects';
import { listConverterFixes } from './listConverterFixes';
import { listFreeSocketFixes } from './listFreeSocketFixes';
import { listRateFixes } from './listRateFixes';

/** A refused connection has already tried every cable type. */
function listCableTypeFixes(subject: FixSubject): Fix[] {
  const { graph, check, cable } = subject;
  if (!cable) return [];
  const bestCheck = checkConnection(
    graph,
    check.fromNode,
    check.toNode,
    getSubjectOptions(subject),
  );
  const { cableType } = bestCheck;
  if (!cableType || cableType.id === cable.cableTypeId || !isResolved(subject, bestCheck)) {
    return [];
  }
  const changes = [putRecord('cable', { ...cable, cableTypeId: cableType.id })];
  return [{ id: 'changeCableType', kind: 'changeCableType', cableType, changes }];
}

/** Returns the fixes in display order, the least intrusive first and acceptance last. */
export function listFixes(subject: FixSubject, localization: Localization): Fix[] {
  if (subject.check.status === 'ok') return [];
  return [
    ...listRateFixes(subject),
    ...listCableTypeFixes(subject),
    ...listFreeSocketFixes(subject.graph, subject.cable, subject.check.violations),
    ...listConverterFixes(subject, localization),
    ...listAcceptanceFixes(subject),
  ];
}

export function listProblemFixes(
  graph: SetupGraph,
  problem: RuleProblem,
  localization: Localization,
): Fix[] {
  const { cables, violations, severity } = problem;
  // Of the shared causes, only a double patch is resolved by changing one cable. Accepting a shared
  // cause applies to all of its cables.
  if (violations[0].causeKey !== undefined) {
    return [
      ...listFreeSocketFixes(graph, cables.at(-1), violations),
      createKeepAnywayFix(cables, violations[0].ruleId),
    ];
  }
  const check = { ...problem.check, violations, status: severity };
  return listFixes({ graph, check, cable: cables[0] }, localization);
}
