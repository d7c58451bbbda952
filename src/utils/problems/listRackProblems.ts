import type { SetupGraph } from '../../types/graph';
import type { Problem } from '../../types/problems';
import { listRackIssues } from '../rack/listRackIssues';
import { getContentRef } from '../rack/occupants';

export function listRackProblems(graph: SetupGraph): Problem[] {
  return listRackIssues(graph).map((issue) => ({
    kind: 'rack',
    id: `${issue.kind}/${issue.occupant.id}`,
    severity: 'warning',
    target: getContentRef(issue.occupant),
    issue,
  }));
}
