import { readdirSync } from 'node:fs';
import path from 'node:path';

export const DEVICE_DIRECTORY = path.resolve(__dirname, '../../assets/catalogue/devices');

export function listDeviceFilePaths(): string[] {
  return readdirSync(DEVICE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => path.join(DEVICE_DIRECTORY, fileName));
}
