import type { UsageConflict } from '../../types/deviceEditor';
import type { SetupGraph } from '../../types/graph';
import type { CustomDevice, PanelImage, RecordChange } from '../../types/records';
import {
  createInUseConflict,
  listCableConflicts,
  listRackConflicts,
} from '../../utils/deviceEditor/usageConflicts';
import { listImageIds } from '../../utils/files/listImageIds';
import { sortNaturally } from '../../utils/format/textOrder';
import {
  applyChanges,
  deleteRecord,
  listRecordsOfType,
  putRecord,
} from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { readPanelImages, readRecords, readSetupGraph } from '../core/readRecords';

/** Reads every setup that has an instance of the device, open or not. An unsaved device has none. */
async function readGraphsUsingDevice(store: AppStore, deviceId: string): Promise<SetupGraph[]> {
  if (!store.getState().tables.customDevice.has(deviceId)) return [];
  const instances = listRecordsOfType(await readRecords(store, ['instance']), 'instance');
  const setupIds = new Set(
    instances
      .filter((instance) => instance.catalogueDeviceId === deviceId)
      .map(({ setupId }) => setupId),
  );
  const setups = [...store.getState().tables.setup.values()].filter(({ id }) => setupIds.has(id));
  return Promise.all(
    sortNaturally(setups, ({ name }) => name).map((setup) => readSetupGraph(store, setup)),
  );
}

/** Returns the deletions of the pictures that no device refers to after `deviceChange`. */
async function readImageDeletions(
  store: AppStore,
  deviceChange: RecordChange,
): Promise<RecordChange[]> {
  const { tables } = store.getState();
  const keptIds = listImageIds([...applyChanges(tables, [deviceChange]).customDevice.values()]);
  const unusedIds = listImageIds([...tables.customDevice.values()]).filter(
    (id) => !keptIds.includes(id),
  );
  const images = listRecordsOfType(await readPanelImages(store, unusedIds), 'panelImage');
  return images.map((image) => deleteRecord('panelImage', image));
}

/** Lists the cables, in all setups, whose socket `editedDevice` no longer has. */
export async function readCableConflicts(
  store: AppStore,
  editedDevice: CustomDevice,
): Promise<UsageConflict[]> {
  const graphs = await readGraphsUsingDevice(store, editedDevice.id);
  return graphs.flatMap((graph) => listCableConflicts(graph, editedDevice));
}

/** Saves `device` with those of `newImages` that it shows, unless the result has a conflict. */
export async function saveCustomDevice(
  store: AppStore,
  device: CustomDevice,
  newImages: readonly PanelImage[],
): Promise<UsageConflict[]> {
  const graphs = await readGraphsUsingDevice(store, device.id);
  for (const listConflicts of [listCableConflicts, listRackConflicts]) {
    const conflicts = graphs.flatMap((graph) => listConflicts(graph, device));
    if (conflicts.length > 0) return conflicts;
  }

  const imageIds = listImageIds([device]);
  const imageAdditions = newImages
    .filter(({ id }) => imageIds.includes(id))
    .map((image) => putRecord('panelImage', image));
  const deviceChange = putRecord('customDevice', device);
  const imageDeletions = await readImageDeletions(store, deviceChange);
  commitChanges(store, [...imageAdditions, deviceChange, ...imageDeletions]);
  return [];
}

/** Lists the setups that prevent the deletion of the device. */
export async function readDeviceUsage(store: AppStore, deviceId: string): Promise<UsageConflict[]> {
  const graphs = await readGraphsUsingDevice(store, deviceId);
  return graphs.map((graph) => createInUseConflict(graph, deviceId));
}

/** Deletes `device` and its pictures, unless the result has a conflict. */
export async function deleteCustomDevice(
  store: AppStore,
  device: CustomDevice,
): Promise<UsageConflict[]> {
  const conflicts = await readDeviceUsage(store, device.id);
  if (conflicts.length > 0) return conflicts;
  const deviceChange = deleteRecord('customDevice', device);
  commitChanges(store, [deviceChange, ...(await readImageDeletions(store, deviceChange))]);
  return [];
}
