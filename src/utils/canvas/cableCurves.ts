import type { Curve, SocketAnchor } from '../../types/canvas';
import type { PointMm, RectMm } from '../../types/drawing';
import { containsPoint, getBounds, intersectsRect, measureDistanceMm } from './rects';

/** Ends with less vertical distance than this, plus `LEVEL_SLOPE` of the horizontal one, are level. */
const LEVEL_DISTANCE_MM = 45;
const LEVEL_SLOPE = 0.08;
const MIN_SAG_MM = 30;
const MAX_SAG_MM = 220;
const SAG_PER_SPAN = 0.16;
/** How far the cables of a panel's first and last socket, or top and bottom row, run apart. */
const COLUMN_SPREAD_MM = 70;
const ROW_SPREAD_MM = 24;

/**
 * A cable leaves and enters its sockets vertically; between level sockets it hangs. The curve
 * depends on the socket's position in its panel, which keeps parallel cables apart.
 */
export function createCableCurve(from: SocketAnchor, to: SocketAnchor): Curve {
  const deltaXMm = to.xMm - from.xMm;
  const deltaYMm = to.yMm - from.yMm;
  const spanMm = Math.abs(deltaXMm);
  const { x, y } = from.node.socket;
  const outerFraction = deltaXMm > 0 ? 1 - x : x;
  const rowOffsetMm = (y - 0.5) * ROW_SPREAD_MM;

  if (Math.abs(deltaYMm) < LEVEL_DISTANCE_MM + spanMm * LEVEL_SLOPE) {
    const sagMm = Math.min(MIN_SAG_MM + spanMm * SAG_PER_SPAN, MAX_SAG_MM);
    const yMm = Math.max(from.yMm, to.yMm) + sagMm + outerFraction * COLUMN_SPREAD_MM + rowOffsetMm;
    return [from, { xMm: from.xMm, yMm }, { xMm: to.xMm, yMm }, to];
  }
  const yMm = from.yMm + deltaYMm * (0.25 + outerFraction / 2);
  return [from, { xMm: from.xMm + rowOffsetMm, yMm }, { xMm: to.xMm + rowOffsetMm, yMm }, to];
}

/** Resembles `createCableCurve`, but changes continuously as `end` moves. */
export function createDragCurve(start: PointMm, end: PointMm): Curve {
  'worklet';
  const sagMm = Math.abs(end.xMm - start.xMm) * SAG_PER_SPAN;
  const yMm = (start.yMm + end.yMm) / 2 + sagMm;
  return [start, { xMm: start.xMm, yMm }, { xMm: end.xMm, yMm }, end];
}

/** `fraction` is the curve parameter, from 0 at the start to 1 at the end. */
export function getCurvePoint([start, first, second, end]: Curve, fraction: number): PointMm {
  'worklet';
  const rest = 1 - fraction;
  const interpolate = (axis: keyof PointMm): number =>
    rest * rest * (rest * start[axis] + 3 * fraction * first[axis]) +
    fraction * fraction * (3 * rest * second[axis] + fraction * end[axis]);
  return { xMm: interpolate('xMm'), yMm: interpolate('yMm') };
}

function getMidpoint(first: PointMm, second: PointMm): PointMm {
  return { xMm: (first.xMm + second.xMm) / 2, yMm: (first.yMm + second.yMm) / 2 };
}

/** Splits a curve into two halves by de Casteljau's algorithm. */
function splitCurve([start, first, second, end]: Curve): [Curve, Curve] {
  const startControl = getMidpoint(start, first);
  const center = getMidpoint(first, second);
  const endControl = getMidpoint(second, end);
  const beforeSplit = getMidpoint(startControl, center);
  const afterSplit = getMidpoint(center, endControl);
  const split = getMidpoint(beforeSplit, afterSplit);
  return [
    [start, startControl, beforeSplit, split],
    [split, afterSplit, endControl, end],
  ];
}

/** Never misses a curve in `region`; may include one that passes within `toleranceMm` of it. */
export function crossesRegion(curve: Curve, region: RectMm, toleranceMm: number): boolean {
  if (containsPoint(region, curve[0]) || containsPoint(region, curve[3])) return true;
  const hull = getBounds(curve);
  if (!intersectsRect(hull, region)) return false;
  if (Math.min(hull.widthMm, hull.heightMm) <= toleranceMm) return true;
  return splitCurve(curve).some((half) => crossesRegion(half, region, toleranceMm));
}

/** Returns the distance to the part of `curve` in `searchRegion`, to 0.5 mm, or else Infinity. */
export function measureCurveDistanceMm(curve: Curve, point: PointMm, searchRegion: RectMm): number {
  const hull = getBounds(curve);
  if (!intersectsRect(hull, searchRegion)) return Infinity;
  if (Math.hypot(hull.widthMm, hull.heightMm) <= 1) {
    return measureDistanceMm(getCurvePoint(curve, 0.5), point);
  }
  return Math.min(
    ...splitCurve(curve).map((half) => measureCurveDistanceMm(half, point, searchRegion)),
  );
}

function formatPoint({ xMm, yMm }: PointMm): string {
  return `${Math.round(xMm * 10) / 10} ${Math.round(yMm * 10) / 10}`;
}

/** Returns SVG path data in millimetres, with absolute commands only. */
export function createCurvePathData([start, first, second, end]: Curve): string {
  return `M${formatPoint(start)}C${formatPoint(first)} ${formatPoint(second)} ${formatPoint(end)}`;
}

export function createLinePathData(start: PointMm, end: PointMm): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}
