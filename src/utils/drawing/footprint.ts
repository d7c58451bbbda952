import RBush, { type BBox } from 'rbush';

import type { PointMm } from '../../types/drawing';
import { createCircle, createRect, type Contour } from './contour';

/** The area that an item covers on a panel. `xMm` and `yMm` are its centre. */
export interface Footprint extends PointMm {
  widthMm: number;
  heightMm: number;
  isRound?: boolean;
}

function getBoundingBox({ xMm, yMm, widthMm, heightMm }: Footprint): BBox {
  return {
    minX: xMm - widthMm / 2,
    minY: yMm - heightMm / 2,
    maxX: xMm + widthMm / 2,
    maxY: yMm + heightMm / 2,
  };
}

/** Returns the distance between two footprints; a negative value is the depth of their overlap. */
export function measureGapMm(first: Footprint, second: Footprint): number {
  const radiiMm = ((first.isRound ? first.widthMm : 0) + (second.isRound ? second.widthMm : 0)) / 2;
  const gapXMm = Math.abs(first.xMm - second.xMm) - (first.widthMm + second.widthMm) / 2 + radiiMm;
  const gapYMm =
    Math.abs(first.yMm - second.yMm) - (first.heightMm + second.heightMm) / 2 + radiiMm;
  const isDiagonal = gapXMm > 0 && gapYMm > 0;
  return (isDiagonal ? Math.hypot(gapXMm, gapYMm) : Math.max(gapXMm, gapYMm)) - radiiMm;
}

/** Returns the distance to the nearest edge of `panel`; it is negative where `footprint` protrudes. */
export function measureEdgeMarginMm(
  footprint: Footprint,
  panel: { widthMm: number; heightMm: number },
): number {
  const { minX, minY, maxX, maxY } = getBoundingBox(footprint);
  return Math.min(minX, minY, panel.widthMm - maxX, panel.heightMm - maxY);
}

/** Returns the contour of `footprint`, grown by `marginMm` on every side. */
export function createSilhouette(footprint: Footprint, marginMm = 0): Contour {
  const { xMm, yMm, widthMm, heightMm, isRound } = footprint;
  return isRound
    ? createCircle(widthMm + 2 * marginMm, xMm, yMm)
    : createRect(widthMm + 2 * marginMm, heightMm + 2 * marginMm, 1.5, xMm, yMm);
}

export interface FootprintIndex<Item extends Footprint> {
  insertItem(item: Item): void;
  listOverlaps(footprint: Footprint): Item[];
}

export function createFootprintIndex<Item extends Footprint>(
  items: readonly Item[] = [],
): FootprintIndex<Item> {
  const tree = new RBush<BBox & { item: Item }>();
  tree.load(items.map((item) => ({ item, ...getBoundingBox(item) })));
  return {
    insertItem: (item) => {
      tree.insert({ item, ...getBoundingBox(item) });
    },
    listOverlaps: (footprint) =>
      tree
        .search(getBoundingBox(footprint))
        .map(({ item }) => item)
        .filter((item) => measureGapMm(item, footprint) < 0),
  };
}
