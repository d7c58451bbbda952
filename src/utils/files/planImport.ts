import { catalogueDeviceSchema } from '../../types/catalogue';
import type { SetupFile } from '../../types/files';
import type { CustomDevice, PanelImage, RecordChange, Setup } from '../../types/records';
import { indexById } from '../collections/indexById';
import { createRecordMeta, putRecord } from '../records/recordChanges';
import { copySetupRecords } from '../setups/copySetupRecords';
import { listImageIds } from './listImageIds';

type ImagesById = ReadonlyMap<string, PanelImage>;
type DeviceLibrary = Pick<SetupFile, 'customDevices' | 'panelImages'>;

function replaceDeviceIds(
  device: CustomDevice,
  deviceId: string,
  mapImageId: (imageId: string) => string | undefined,
): CustomDevice {
  return {
    ...device,
    id: deviceId,
    panels: device.panels.map((panel) => ({
      ...panel,
      imageId: panel.imageId && mapImageId(panel.imageId),
    })),
    sockets: device.sockets.map((socket) => ({ ...socket, deviceId })),
    routes: device.routes.map((route) => ({ ...route, deviceId })),
  };
}

/** Equal for devices that differ only in their ids and versions. The schema orders the fields. */
function getContentKey(device: CustomDevice, imagesById: ImagesById): string {
  const content = replaceDeviceIds(device, 'device', (imageId) => imagesById.get(imageId)?.base64);
  return JSON.stringify(catalogueDeviceSchema.parse(content));
}

function copyDevice(
  device: CustomDevice,
  imagesById: ImagesById,
): { deviceId: string; changes: RecordChange[] } {
  const imageCopiesById = new Map<string, PanelImage>();
  for (const imageId of listImageIds([device])) {
    const image = imagesById.get(imageId);
    if (image) imageCopiesById.set(imageId, { ...image, ...createRecordMeta() });
  }
  const meta = createRecordMeta();
  const copy = replaceDeviceIds(device, meta.id, (imageId) => imageCopiesById.get(imageId)?.id);
  return {
    deviceId: meta.id,
    changes: [
      putRecord('customDevice', { ...copy, ...meta }),
      ...Array.from(imageCopiesById.values(), (image) => putRecord('panelImage', image)),
    ],
  };
}

/**
 * Copies `file` under new ids, so that it overwrites nothing. A custom device is reused when
 * `library` has one with the same content, whatever its id, and is otherwise added.
 */
export function planImport(
  file: SetupFile,
  library: DeviceLibrary,
): { setup: Setup; changes: RecordChange[] } {
  const fileImagesById = indexById(file.panelImages);
  const libraryImagesById = indexById(library.panelImages);
  const libraryIdsByContentKey = new Map(
    library.customDevices.map((device) => [getContentKey(device, libraryImagesById), device.id]),
  );

  const deviceChanges: RecordChange[] = [];
  const deviceIdsByFileId = new Map<string, string>();
  for (const device of file.customDevices) {
    const libraryId = libraryIdsByContentKey.get(getContentKey(device, fileImagesById));
    const { deviceId, changes } = libraryId
      ? { deviceId: libraryId, changes: [] }
      : copyDevice(device, fileImagesById);
    deviceIdsByFileId.set(device.id, deviceId);
    deviceChanges.push(...changes);
  }

  const { setup, children } = copySetupRecords(file);
  const redirectedChildren = children.map((change) => {
    if (change.type !== 'instance') return change;
    const catalogueDeviceId = deviceIdsByFileId.get(change.record.catalogueDeviceId);
    return catalogueDeviceId
      ? putRecord('instance', { ...change.record, catalogueDeviceId })
      : change;
  });
  return { setup, changes: [...deviceChanges, putRecord('setup', setup), ...redirectedChildren] };
}
