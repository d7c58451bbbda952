import type { PointMm, RectMm } from '../../types/drawing';

/** Returns the smallest rectangle around points and rectangles; an empty one for no `items`. */
export function getBounds(items: readonly (PointMm & Partial<RectMm>)[]): RectMm {
  if (items.length === 0) return { xMm: 0, yMm: 0, widthMm: 0, heightMm: 0 };
  let leftMm = Infinity;
  let topMm = Infinity;
  let rightMm = -Infinity;
  let bottomMm = -Infinity;
  for (const { xMm, yMm, widthMm = 0, heightMm = 0 } of items) {
    leftMm = Math.min(leftMm, xMm);
    topMm = Math.min(topMm, yMm);
    rightMm = Math.max(rightMm, xMm + widthMm);
    bottomMm = Math.max(bottomMm, yMm + heightMm);
  }
  return { xMm: leftMm, yMm: topMm, widthMm: rightMm - leftMm, heightMm: bottomMm - topMm };
}

export function expandRect(rect: RectMm, marginMm: number): RectMm {
  return {
    xMm: rect.xMm - marginMm,
    yMm: rect.yMm - marginMm,
    widthMm: rect.widthMm + 2 * marginMm,
    heightMm: rect.heightMm + 2 * marginMm,
  };
}

export function createSquare(center: PointMm, halfSideMm: number): RectMm {
  return expandRect({ xMm: center.xMm, yMm: center.yMm, widthMm: 0, heightMm: 0 }, halfSideMm);
}

export function getRectCenter(rect: RectMm): PointMm {
  return { xMm: rect.xMm + rect.widthMm / 2, yMm: rect.yMm + rect.heightMm / 2 };
}

export function containsPoint(rect: RectMm, { xMm, yMm }: PointMm): boolean {
  'worklet';
  return (
    xMm >= rect.xMm &&
    yMm >= rect.yMm &&
    xMm <= rect.xMm + rect.widthMm &&
    yMm <= rect.yMm + rect.heightMm
  );
}

export function containsRect(outer: RectMm, inner: RectMm): boolean {
  'worklet';
  const bottomRight = { xMm: inner.xMm + inner.widthMm, yMm: inner.yMm + inner.heightMm };
  return containsPoint(outer, inner) && containsPoint(outer, bottomRight);
}

/** Rectangles that only touch do not intersect. */
export function intersectsRect(first: RectMm, second: RectMm): boolean {
  return (
    first.xMm < second.xMm + second.widthMm &&
    second.xMm < first.xMm + first.widthMm &&
    first.yMm < second.yMm + second.heightMm &&
    second.yMm < first.yMm + first.heightMm
  );
}

/** Returns the part of `rect` inside `region`, which it must intersect. */
export function clipRect(rect: RectMm, region: RectMm): RectMm {
  const xMm = Math.max(rect.xMm, region.xMm);
  const yMm = Math.max(rect.yMm, region.yMm);
  return {
    xMm,
    yMm,
    widthMm: Math.min(rect.xMm + rect.widthMm, region.xMm + region.widthMm) - xMm,
    heightMm: Math.min(rect.yMm + rect.heightMm, region.yMm + region.heightMm) - yMm,
  };
}

export function measureDistanceMm(first: PointMm, second: PointMm): number {
  return Math.hypot(first.xMm - second.xMm, first.yMm - second.yMm);
}
