import type { RackConflict } from '../../types/rack';
import type { RackCase } from '../../types/records';
import { applyCaseGap, getNextRowPosition, swapWithNeighbor } from '../../utils/rack/caseRow';
import { checkRackChanges } from '../../utils/rack/conflicts';
import { listPlacementResets } from '../../utils/rack/planPlacement';
import { sortCases } from '../../utils/rack/rackIndex';
import { createRecordMeta, deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph, selectGraph } from '../core/selectors';

// A command does nothing when a sync has deleted its case.

type CaseFields = Pick<RackCase, 'name' | 'heightRU' | 'depthMm'>;

function saveCases(store: AppStore, rackCases: readonly RackCase[]): void {
  commitChanges(
    store,
    rackCases.map((rackCase) => putRecord('rackCase', rackCase)),
  );
}

export function addCase(store: AppStore, fields: CaseFields): RackCase {
  const graph = getOpenGraph(store);
  const rackCase: RackCase = {
    ...createRecordMeta(),
    ...fields,
    ...getNextRowPosition(sortCases(graph.rackCases)),
    setupId: graph.setup.id,
    flipped: false,
  };
  saveCases(store, [rackCase]);
  return rackCase;
}

/** Returns the conflict, and changes nothing, when the contents would no longer fit. */
export function updateCase(
  store: AppStore,
  caseId: string,
  fields: Partial<CaseFields>,
): RackConflict | undefined {
  const graph = selectGraph(store.getState());
  const rackCase = graph?.rackCases.get(caseId);
  if (!graph || !rackCase) return undefined;
  const edit = checkRackChanges(graph, [putRecord('rackCase', { ...rackCase, ...fields })]);
  commitChanges(store, edit.changes);
  return edit.conflict;
}

export function flipCase(store: AppStore, caseId: string): void {
  const rackCase = getOpenGraph(store).rackCases.get(caseId);
  if (rackCase) saveCases(store, [{ ...rackCase, flipped: !rackCase.flipped }]);
}

export function moveCase(store: AppStore, caseId: string, offset: -1 | 1): void {
  const { rackCases } = getOpenGraph(store);
  const rackCase = rackCases.get(caseId);
  if (rackCase) saveCases(store, swapWithNeighbor(sortCases(rackCases), rackCase, offset));
}

/** Sets the distance to the case on the left. */
export function setCaseGap(store: AppStore, caseId: string, gapMm: number): void {
  const rackCases = selectGraph(store.getState())?.rackCases;
  const rackCase = rackCases?.get(caseId);
  if (!rackCases || !rackCase) return;
  saveCases(store, applyCaseGap(sortCases(rackCases), rackCase, gapMm));
}

/** Deletes the case with its rack items. Its devices move to the default location with their cables. */
export function deleteCase(store: AppStore, caseId: string): void {
  const graph = getOpenGraph(store);
  const rackCase = graph.rackCases.get(caseId);
  if (!rackCase) return;
  const rackItems = [...graph.rackItems.values()].filter((item) => item.caseId === caseId);
  commitChanges(store, [
    deleteRecord('rackCase', rackCase),
    ...rackItems.map((rackItem) => deleteRecord('rackItem', rackItem)),
    ...listPlacementResets(graph, caseId),
  ]);
}
