import type { PointMm, SizeMm } from '../../types/drawing';

/** Positions `items` from left to right, starting a new row where one would exceed `maxWidthMm`. */
export function packRows<Item extends SizeMm>(
  items: readonly Item[],
  { maxWidthMm, gapMm }: { maxWidthMm: number; gapMm: number },
): (Item & PointMm)[] {
  let xMm = 0;
  let yMm = 0;
  let rowHeightMm = 0;
  return items.map((item) => {
    if (xMm > 0 && xMm + item.widthMm > maxWidthMm) {
      xMm = 0;
      yMm += rowHeightMm + gapMm;
      rowHeightMm = 0;
    }
    const positionedItem = { ...item, xMm, yMm };
    xMm += item.widthMm + gapMm;
    rowHeightMm = Math.max(rowHeightMm, item.heightMm);
    return positionedItem;
  });
}
