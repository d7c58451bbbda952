import type { Cable, RecordMeta, SocketRef } from '../../types/records';
import type { ConnectionOptions } from '../../types/rules';
import { planConnection, type ConnectionPlan } from '../../utils/cables/planConnection';
import { findSocketNode, getSocketKey } from '../../utils/graph/socketNodes';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';

type CableFields = Partial<Omit<Cable, keyof RecordMeta | 'setupId'>>;

/** Stores a cable unless a rule refuses it. Both sockets must exist in the open setup. */
export function connectSockets(
  store: AppStore,
  firstRef: SocketRef,
  secondRef: SocketRef,
  options?: ConnectionOptions,
): ConnectionPlan {
  const graph = getOpenGraph(store);
  const firstNode = findSocketNode(graph, firstRef);
  const secondNode = findSocketNode(graph, secondRef);
  if (!firstNode || !secondNode) {
    throw new Error(
      `The open setup has no socket ${getSocketKey(firstNode ? secondRef : firstRef)}`,
    );
  }
  const plan = planConnection(graph, firstNode, secondNode, options);
  if (plan.cable) commitChanges(store, [putRecord('cable', plan.cable)]);
  return plan;
}

/** Stores planned cables as one undo step. */
export function addCables(store: AppStore, cables: readonly Cable[]): void {
  commitChanges(
    store,
    cables.map((cable) => putRecord('cable', cable)),
  );
}

/** An edit that breaks a rule is stored, and the cable then counts as a problem. */
export function updateCable(store: AppStore, cableId: string, fields: CableFields): void {
  const cable = store.getState().tables.cable.get(cableId);
  if (cable) commitChanges(store, [putRecord('cable', { ...cable, ...fields })]);
}

export function deleteCable(store: AppStore, cableId: string): void {
  const cable = store.getState().tables.cable.get(cableId);
  if (cable) commitChanges(store, [deleteRecord('cable', cable)]);
}
