import type { Setup } from '../../types/records';
import type { SetupSummaryResult } from '../../types/setupSummary';

export interface SetupListItem {
  id: string;
  setup: Setup;
  /** Undefined until it has been computed. */
  summary: SetupSummaryResult | undefined;
  lastEditAt: number;
}

/** Pairs each setup with its summary, most recently edited first. */
export function listSetupsByLastEdit(
  setups: Iterable<Setup>,
  summaries: ReadonlyMap<string, SetupSummaryResult>,
): SetupListItem[] {
  return Array.from(setups, (setup) => {
    const summary = summaries.get(setup.id);
    const lastChildEditAt = typeof summary === 'object' ? summary.lastChildEditAt : 0;
    return {
      id: setup.id,
      setup,
      summary,
      lastEditAt: Math.max(setup.modifiedAt, lastChildEditAt),
    };
  }).sort((first, second) => second.lastEditAt - first.lastEditAt);
}
