import { DEVICE_FILES } from '../../../assets/catalogue/deviceFiles';
import type { Catalogue, CatalogueDevice, DeviceHeader } from '../../types/catalogue';
import type { DeviceEntry } from '../../types/catalogueFile';
import { indexById } from '../collections/indexById';
import { memoizeByObject } from '../collections/memoize';
import { expandDevice, getDeviceHeader } from './expandDevice';

// The catalogue tests validate the device files, so the app does not parse them at start.
const bundledEntries = DEVICE_FILES.flat() as DeviceEntry[];
const bundledEntriesById = indexById(bundledEntries);
const listHeaders = memoizeByObject((entries: DeviceEntry[]) => entries.map(getDeviceHeader));
const getExpandedDevice = memoizeByObject(expandDevice);

export function findBundledEntry(deviceId: string): DeviceEntry | undefined {
  return bundledEntriesById.get(deviceId);
}

function findBundledDevice(deviceId: string): CatalogueDevice | undefined {
  const entry = findBundledEntry(deviceId);
  return entry && getExpandedDevice(entry);
}

/** A bundled device is expanded on first use, and every catalogue returns that same object. */
export function createCatalogue(customDevices: readonly CatalogueDevice[]): Catalogue {
  const customDevicesById = indexById(customDevices);
  let headers: readonly DeviceHeader[] | undefined;
  return {
    findDevice: (deviceId) => customDevicesById.get(deviceId) ?? findBundledDevice(deviceId),
    listDeviceHeaders: () => (headers ??= [...customDevices, ...listHeaders(bundledEntries)]),
  };
}
