import type { SetupGraph } from '../../types/graph';
import type { Problem } from '../../types/problems';
import { memoizeByObject } from '../collections/memoize';
import { reuseCableChecks } from '../rules/reuseCableChecks';
import { listRackProblems } from './listRackProblems';
import {
  listDuplicateCableNumbers,
  listMissingCableEnds,
  listUnknownDevices,
} from './listRecordProblems';
import { listRuleProblems } from './listRuleProblems';

const PROBLEM_FINDERS: readonly ((graph: SetupGraph) => Problem[])[] = [
  listUnknownDevices,
  listMissingCableEnds,
  listRuleProblems,
  listDuplicateCableNumbers,
  listRackProblems,
];

/** Returns everything that is wrong with a setup, errors first. Its length is the warning count. */
export const listSetupProblems = memoizeByObject((graph: SetupGraph): readonly Problem[] => {
  reuseCableChecks(graph);
  const problems = PROBLEM_FINDERS.flatMap((listProblems) => listProblems(graph));
  return [
    ...problems.filter(({ severity }) => severity === 'error'),
    ...problems.filter(({ severity }) => severity === 'warning'),
  ];
});
