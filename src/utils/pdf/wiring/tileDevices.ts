import type { RectMm, SizeMm } from '../../../types/drawing';
import { groupBy } from '../../collections/groupBy';

/**
 * Groups items along one axis into bands of at most `maxSize`. Aligned items stay together, and an
 * oversized item widens its band.
 */
function splitIntoBands<Item extends { bounds: RectMm }>(
  items: readonly Item[],
  startKey: 'xMm' | 'yMm',
  sizeKey: keyof SizeMm,
  maxSize: SizeMm,
): Item[][] {
  const sortedItems = [...items].sort(
    (first, second) => first.bounds[startKey] - second.bounds[startKey],
  );
  const bands: { limitMm: number; members: Item[] }[] = [];
  for (const [startMm, members] of groupBy(sortedItems, ({ bounds }) => bounds[startKey])) {
    const endMm = startMm + Math.max(...members.map(({ bounds }) => bounds[sizeKey]));
    // Small items may still fit the band that their larger predecessors exceeded.
    const band = bands.slice(-2).find(({ limitMm }) => endMm <= limitMm);
    if (band) band.members.push(...members);
    else bands.push({ limitMm: Math.max(startMm + maxSize[sizeKey], endMm), members });
  }
  return bands.map(({ members }) => members);
}

/**
 * Assigns each device to exactly one tile of at most `maxSize`. Unlike a fixed grid, this cuts no
 * device and yields no empty tile.
 */
export function tileDevices<Device extends { bounds: RectMm }>(
  devices: readonly Device[],
  maxSize: SizeMm,
): Device[][] {
  const splitIntoColumns = (items: readonly Device[]): Device[][] =>
    splitIntoBands(items, 'xMm', 'widthMm', maxSize);
  const splitIntoRows = (items: readonly Device[]): Device[][] =>
    splitIntoBands(items, 'yMm', 'heightMm', maxSize);
  const tilesByColumn = splitIntoColumns(devices).flatMap(splitIntoRows);
  const tilesByRow = splitIntoRows(devices).flatMap(splitIntoColumns);
  return tilesByRow.length < tilesByColumn.length ? tilesByRow : tilesByColumn;
}
