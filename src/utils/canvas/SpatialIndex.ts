import RBush, { type BBox } from 'rbush';

import type { RectMm } from '../../types/drawing';

function convertToBox({ xMm, yMm, widthMm, heightMm }: RectMm): BBox {
  return { minX: xMm, minY: yMm, maxX: xMm + widthMm, maxY: yMm + heightMm };
}

/** An R-tree over items that have `bounds`. */
export class SpatialIndex<Item extends { bounds: RectMm }> {
  private readonly tree = new RBush<BBox & { item: Item; order: number }>();

  constructor(items: readonly Item[]) {
    this.tree.load(items.map((item, order) => ({ item, order, ...convertToBox(item.bounds) })));
  }

  /** Returns the items that intersect or touch `region`, in their original order. */
  listItems(region: RectMm): Item[] {
    return this.tree
      .search(convertToBox(region))
      .sort((first, second) => first.order - second.order)
      .map(({ item }) => item);
  }
}
