import type { CatalogueDevice } from '../../types/catalogue';

/** Returns the ids of the devices' panel pictures, each once. */
export function listImageIds(devices: readonly CatalogueDevice[]): string[] {
  const panels = devices.flatMap((device) => device.panels);
  return [...new Set(panels.flatMap(({ imageId }) => imageId ?? []))];
}
