import type { PlacementSubject, PlacementTarget, RackConflict, RackEdit } from '../../types/rack';
import type { RackSide } from '../../types/records';
import {
  findSubjectContent,
  listPlacementResets,
  planItemResize,
  planPlacement,
  planSideChange,
  replacePlacement,
} from '../../utils/rack/planPlacement';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';

// A command that returns a conflict has changed nothing. One whose record is gone does nothing.

function commitEdit(store: AppStore, { changes, conflict }: RackEdit): RackConflict | undefined {
  commitChanges(store, changes);
  return conflict;
}

/** Moves a device or rack item, or adds a new rack item, as one undo step. */
export function placeSubject(
  store: AppStore,
  subject: PlacementSubject,
  target: PlacementTarget,
): RackConflict | undefined {
  const graph = getOpenGraph(store);
  const content = findSubjectContent(graph, subject);
  return content && commitEdit(store, planPlacement(graph, content, target));
}

export function setMountingSide(
  store: AppStore,
  instanceId: string,
  side: RackSide,
): RackConflict | undefined {
  const graph = getOpenGraph(store);
  const instance = graph.instances.get(instanceId);
  return instance && commitEdit(store, planSideChange(graph, instance, side));
}

/** Moves the device to the default location. */
export function removeFromCase(store: AppStore, instanceId: string): void {
  const instance = getOpenGraph(store).instances.get(instanceId);
  if (instance) commitChanges(store, [putRecord('instance', replacePlacement(instance))]);
}

export function resizeRackItem(
  store: AppStore,
  rackItemId: string,
  heightRU: number,
): RackConflict | undefined {
  const graph = getOpenGraph(store);
  const rackItem = graph.rackItems.get(rackItemId);
  return rackItem && commitEdit(store, planItemResize(graph, rackItem, heightRU));
}

/** The devices on a shelf or in a drawer move to the default location. */
export function deleteRackItem(store: AppStore, rackItemId: string): void {
  const graph = getOpenGraph(store);
  const rackItem = graph.rackItems.get(rackItemId);
  if (!rackItem) return;
  commitChanges(store, [
    deleteRecord('rackItem', rackItem),
    ...listPlacementResets(graph, rackItemId),
  ]);
}
