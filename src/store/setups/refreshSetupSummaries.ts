import release from '../../../assets/about/release.json';
import {
  createBeginSummaryStatement,
  createFinishSummaryStatement,
  queryLastChildEditAt,
  querySummaryRows,
} from '../../api/database/setupSummaryRepository';
import type { Setup } from '../../types/records';
import type { SqlStatement } from '../../types/services';
import type { SetupSummary, SetupSummaryResult } from '../../types/setupSummary';
import { createSetupThumbnail } from '../../utils/canvas/createSetupThumbnail';
import { listSetupProblems } from '../../utils/problems/listSetupProblems';
import { checkCable } from '../../utils/rules/checkConnection';
import { listSetupsByLastEdit } from '../../utils/setups/listSetupsByLastEdit';
import type { AppStore } from '../core/createAppStore';
import { readSetupGraph } from '../core/readRecords';
import { yieldToEventLoop } from '../core/yieldToEventLoop';

const CABLE_COUNT_PER_TASK = 100;

export type SetupSummaries = ReadonlyMap<string, SetupSummaryResult>;

interface RefreshOptions {
  signal: AbortSignal;
  /** Receives every cached summary at once, then each recomputed one, by setup id. */
  onSummaries: (summaries: SetupSummaries) => void;
}

async function computeSummary(
  store: AppStore,
  setup: Setup,
  signal: AbortSignal,
): Promise<SetupSummary> {
  const lastChildEditAt = await store.database.runExclusive((driver) =>
    queryLastChildEditAt(driver, setup.id),
  );
  const graph = await readSetupGraph(store, setup);
  // `checkCable` is memoised, so this spreads most of the work of `listSetupProblems` over tasks.
  for (const [index, cable] of [...graph.cables.values()].entries()) {
    if (index % CABLE_COUNT_PER_TASK === 0) await yieldToEventLoop(signal);
    checkCable(graph, cable);
  }
  const warningCount = listSetupProblems(graph).length;
  await yieldToEventLoop(signal);
  return {
    appVersion: release.version,
    lastChildEditAt,
    deviceCount: graph.instances.size,
    cableCount: graph.cables.size,
    warningCount,
    thumbnail: createSetupThumbnail(graph),
  };
}

/** A failed write leaves the row stale, so the next refresh computes it again. */
function writeCache(store: AppStore, statement: SqlStatement): Promise<void> {
  return store.database.executeTransaction([statement]).catch(() => undefined);
}

/** Reports the cached summaries, then recomputes the stale and missing ones, one at a time. */
export async function refreshSetupSummaries(
  store: AppStore,
  { signal, onSummaries }: RefreshOptions,
): Promise<void> {
  // An unreadable cache counts as empty.
  const rows = await store.database.runExclusive(querySummaryRows).catch(() => []);
  if (signal.aborted) return;

  const cachedSummaries = new Map<string, SetupSummary>();
  const staleSetups = new Map(store.getState().tables.setup);
  for (const { setupId, isStale, payload } of rows) {
    const summary = JSON.parse(payload) as SetupSummary;
    if (summary.appVersion !== release.version) continue;
    cachedSummaries.set(setupId, summary);
    if (!isStale) staleSetups.delete(setupId);
  }
  onSummaries(cachedSummaries);

  for (const { setup } of listSetupsByLastEdit(staleSetups.values(), cachedSummaries)) {
    if (signal.aborted) return;
    await writeCache(store, createBeginSummaryStatement(setup.id));
    const summary = await computeSummary(store, setup, signal).catch(() => undefined);
    if (signal.aborted) return;
    onSummaries(new Map([[setup.id, summary ?? 'unreadable']]));
    if (summary)
      await writeCache(store, createFinishSummaryStatement(setup.id, JSON.stringify(summary)));
  }
}
