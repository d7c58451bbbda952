import type { CatalogueDevice } from '../../types/catalogue';
import type { Drawing } from '../../types/drawing';

const drawingsByDevice = new WeakMap<CatalogueDevice, Map<string, Drawing>>();

/** Calls `createDrawing` once for each `device` object and `cacheKey`. Devices are immutable. */
export function memoizeDrawing(
  device: CatalogueDevice,
  cacheKey: string,
  createDrawing: () => Drawing,
): Drawing {
  const drawings = drawingsByDevice.get(device) ?? new Map<string, Drawing>();
  const drawing = drawings.get(cacheKey) ?? createDrawing();
  drawingsByDevice.set(device, drawings.set(cacheKey, drawing));
  return drawing;
}
