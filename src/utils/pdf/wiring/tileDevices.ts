import type { RectMm } from '../../../types/drawing';

type Size = Pick<RectMm, 'widthMm' | 'heightMm'>;

/** Groups items along one axis into bands of at most `maxSize`. A larger item widens its band. */
function splitIntoBands<Item extends { bounds: RectMm }>(
  items: readonly Item[],
  startKey: 'xMm' | 'yMm',
  sizeKey: keyof Size,
  maxSize: Size,
): Item[][] {
  const sortedItems = [...items].sort(
    (first, second) => first.bounds[startKey] - second.bounds[startKey],
  );
  const bands: { limitMm: number; members: Item[] }[] = [];
  for (const item of sortedItems) {
    const startMm = item.bounds[startKey];
    const endMm = startMm + item.bounds[sizeKey];
    // A small item may still fit the band that its larger predecessor exceeded.
    const band = bands.slice(-2).find(({ limitMm }) => endMm <= limitMm);
    if (band) band.members.push(item);
    else bands.push({ limitMm: Math.max(startMm + maxSize[sizeKey], endMm), members: [item] });
  }
  return bands.map(({ members }) => members);
}

/**
 * Assigns each device to exactly one tile of at most `maxSize`. Unlike a fixed grid, this cuts no
 * device and yields no empty tile.
 */
export function tileDevices<Device extends { bounds: RectMm }>(
  devices: readonly Device[],
  maxSize: Size,
): Device[][] {
  const splitIntoColumns = (items: readonly Device[]): Device[][] =>
    splitIntoBands(items, 'xMm', 'widthMm', maxSize);
  const splitIntoRows = (items: readonly Device[]): Device[][] =>
    splitIntoBands(items, 'yMm', 'heightMm', maxSize);
  const tilesByColumn = splitIntoColumns(devices).flatMap(splitIntoRows);
  const tilesByRow = splitIntoRows(devices).flatMap(splitIntoColumns);
  return tilesByRow.length < tilesByColumn.length ? tilesByRow : tilesByColumn;
}
