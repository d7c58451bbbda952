import type { DeviceInstance, RecordMeta } from '../../types/records';
import { arrangeInstances } from '../../utils/canvas/arrangeInstances';
import {
  createInstanceCopy,
  createInstances,
  type DeviceQuantity,
} from '../../utils/canvas/createInstances';
import { displaceCoveredInstances } from '../../utils/canvas/freeSpace';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { updatePreferences } from '../core/preferences';
import { getOpenGraph, selectGraph } from '../core/selectors';
import { clearSelection, updateWorkspace } from '../core/workspaceCommands';

const MAX_RECENT_DEVICE_COUNT = 12;

type InstanceFields = Partial<Omit<DeviceInstance, keyof RecordMeta | 'setupId'>>;

function saveInstances(store: AppStore, instances: readonly DeviceInstance[]): void {
  commitChanges(
    store,
    instances.map((instance) => putRecord('instance', instance)),
  );
}

function revealInstances(store: AppStore, instances: readonly DeviceInstance[]): void {
  updateWorkspace(store, {
    selection: undefined,
    inspectorTarget: undefined,
    highlightedCableIds: undefined,
    revealRequest: instances.map(({ id }) => ({ kind: 'device', instanceId: id })),
  });
}

/** Adds the devices in free space as one undo step, and returns the new instances. */
export function addDevices(
  store: AppStore,
  quantities: readonly DeviceQuantity[],
): DeviceInstance[] {
  const instances = createInstances(getOpenGraph(store), quantities, {
    translate: store.i18n.t,
    language: store.getState().preferences.language,
  });
  saveInstances(store, instances);
  revealInstances(store, instances);

  const deviceIds = new Set([
    ...instances.map(({ catalogueDeviceId }) => catalogueDeviceId),
    ...store.getState().preferences.recentDeviceIds,
  ]);
  updatePreferences(store, { recentDeviceIds: [...deviceIds].slice(0, MAX_RECENT_DEVICE_COUNT) });
  return instances;
}

/**
 * Devices that newly visible panels would cover move down. Like the commands below, this does
 * nothing when a sync has deleted the instance.
 */
export function updateInstance(store: AppStore, instanceId: string, fields: InstanceFields): void {
  const graph = selectGraph(store.getState());
  const instance = graph?.instances.get(instanceId);
  if (!graph || !instance) return;
  const updatedInstance = { ...instance, ...fields };
  const displacedInstances = fields.visiblePanelSides
    ? displaceCoveredInstances(graph, updatedInstance)
    : [];
  saveInstances(store, [updatedInstance, ...displacedInstances]);
}

export function duplicateInstance(store: AppStore, instanceId: string): DeviceInstance | undefined {
  const graph = getOpenGraph(store);
  const original = graph.instances.get(instanceId);
  if (!original) return undefined;
  const copy = createInstanceCopy(graph, original);
  saveInstances(store, [copy]);
  revealInstances(store, [copy]);
  return copy;
}

/** Deletes the instance and its cables as one undo step. */
export function deleteInstance(store: AppStore, instanceId: string): void {
  const graph = getOpenGraph(store);
  const instance = graph.instances.get(instanceId);
  if (!instance) return;
  const cables = graph.cablesByInstanceId.get(instanceId) ?? [];
  clearSelection(store);
  commitChanges(store, [
    deleteRecord('instance', instance),
    ...cables.map((cable) => deleteRecord('cable', cable)),
  ]);
}

/** Lays every device out by case and location, as one undo step. */
export function arrangeDevices(store: AppStore): { hasMovedDevices: boolean } {
  const graph = getOpenGraph(store);
  const instances = arrangeInstances(graph);
  saveInstances(store, instances);
  revealInstances(store, instances);
  return { hasMovedDevices: getOpenGraph(store) !== graph };
}
