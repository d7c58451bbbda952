import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { DeviceEntry } from '../../src/types/catalogueFile';

export const DEVICE_DIRECTORY = path.resolve(__dirname, '../../assets/catalogue/devices');

export function listDeviceFilePaths(): string[] {
  return readdirSync(DEVICE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => path.join(DEVICE_DIRECTORY, fileName));
}

/** Returns the entries as written; `listEntryProblems` validates them. */
export function readDeviceEntries(
  filePaths: readonly string[] = listDeviceFilePaths(),
): DeviceEntry[] {
  return filePaths.flatMap(
    (filePath) => JSON.parse(readFileSync(filePath, 'utf8')) as DeviceEntry[],
  );
}
