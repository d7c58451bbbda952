import type { Curve, SocketAnchor } from '../../../types/canvas';
import type { PathShape, PointMm } from '../../../types/drawing';
import type { CanvasPalette, SceneCable } from '../../../types/scene';
import { groupBy } from '../../collections/groupBy';
import { memoizeByObject } from '../../collections/memoize';
import {
  type Contour,
  createCircle,
  createPolygon,
  createRect,
  formatPathData,
  transformContour,
} from '../../drawing/contour';
import { createCurvePathData, getCurvePoint } from '../cableCurves';
import { measureDistanceMm } from '../rects';
import { clampValue } from '../viewport';

const CABLE_WIDTH_MM = 2.8;
const MIN_CABLE_WIDTH = 1.5;
const MAX_CABLE_WIDTH = 4.5;
/** More cables than this are drawn thinner, so that the panels remain visible between them. */
const MAX_FULL_WIDTH_CABLE_COUNT = 60;
const MIN_WIDTH_FACTOR = 0.45;
const OUTLINE_WIDTH_RATIO = 1.5;
const PLUG_DIAMETER_MM = 9;
const HIDDEN_PLUG_SIZE_MM = 5;
/** Neighbouring cables are painted in separate passes, so that an outline divides them. */
const PAINT_PASS_COUNT = 3;

const MARKER_SIZE = 18;
const MARKER_DISTANCE_MM = 45;

type CableColors = CanvasPalette['cable'];

/** Returns the true thickness, limited to what stays visible and does not cover sockets. */
export function getCableWidthMm(pointsPerMm: number): number {
  return clampValue(CABLE_WIDTH_MM, MIN_CABLE_WIDTH / pointsPerMm, MAX_CABLE_WIDTH / pointsPerMm);
}

/** A plug is a ring on its socket, and a small square while that socket's panel is hidden. */
function createPlug({ xMm, yMm, isHidden }: PointMm & Partial<SocketAnchor>): Contour {
  return isHidden
    ? createRect(HIDDEN_PLUG_SIZE_MM, HIDDEN_PLUG_SIZE_MM, 0.5, xMm, yMm)
    : createCircle(PLUG_DIAMETER_MM, xMm, yMm);
}

const getCurvePathData = memoizeByObject(createCurvePathData);

/** Returns the path data of a curve with its two plugs. */
export const createCablePathData = memoizeByObject(
  (curve: Curve) =>
    getCurvePathData(curve) + formatPathData([createPlug(curve[0]), createPlug(curve[3])]),
);

export function strokeCables(
  pathData: string,
  widthMm: number,
  color: string,
  outlineColor: string,
): PathShape[] {
  return [
    { pathData, strokeColor: outlineColor, strokeWidthMm: widthMm * OUTLINE_WIDTH_RATIO },
    { pathData, strokeColor: color, strokeWidthMm: widthMm },
  ];
}

/** Returns one path for each colour, with neither outline nor plugs. */
export function drawPlainCables(
  cables: readonly SceneCable[],
  style: Pick<PathShape, 'strokeWidthMm' | 'strokeOpacity'>,
): PathShape[] {
  return Array.from(
    groupBy(cables, ({ color }) => color),
    ([strokeColor, group]) => ({
      ...style,
      strokeColor,
      pathData: group.map(({ layout }) => getCurvePathData(layout.curve)).join(''),
    }),
  );
}

export function drawCables(
  cables: readonly SceneCable[],
  pointsPerMm: number,
  colors: CableColors,
): PathShape[] {
  const widthFactor = clampValue(MAX_FULL_WIDTH_CABLE_COUNT / cables.length, MIN_WIDTH_FACTOR, 1);
  const widthMm = getCableWidthMm(pointsPerMm) * widthFactor;
  return [...groupBy(cables, ({ color }) => color)].flatMap(([color, group]) => {
    const passes = groupBy(group, ({ layout }) => {
      const { device, socket } = layout.from.node;
      return device.sockets.indexOf(socket) % PAINT_PASS_COUNT;
    });
    return [...passes]
      .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
      .flatMap(([, pass]) => {
        const pathData = pass.map(({ layout }) => createCablePathData(layout.curve)).join('');
        return strokeCables(pathData, widthMm, color, colors.outline);
      });
  });
}

/** The marker sits near the destination, where it is on screen whenever that socket is. */
function getMarkerPoint(curve: Curve): PointMm {
  const lengthMm = measureDistanceMm(curve[0], curve[3]);
  return getCurvePoint(curve, Math.max(0.5, 1 - MARKER_DISTANCE_MM / lengthMm));
}

/** Marks a cable that has a warning with a triangle, and an invalid one with a crossed disc. */
export function drawStatusMarkers(
  cables: readonly SceneCable[],
  pointsPerMm: number,
  colors: CableColors,
): PathShape[] {
  const sizeMm = MARKER_SIZE / Math.max(pointsPerMm, 0.6);
  const strokeMm = sizeMm * 0.13;
  const bar = createRect(strokeMm, sizeMm * 0.6);
  const triangle = createPolygon([
    [0, -0.62 * sizeMm],
    [0.6 * sizeMm, 0.44 * sizeMm],
    [-0.6 * sizeMm, 0.44 * sizeMm],
  ]);
  const exclamationMark = [
    createRect(strokeMm, sizeMm * 0.36, 0, 0, -0.06 * sizeMm),
    createCircle(strokeMm, 0, 0.27 * sizeMm),
  ];
  const cross = [transformContour(bar, 0, 0, 45), transformContour(bar, 0, 0, -45)];
  const markers = [
    { status: 'warning', shape: triangle, glyph: exclamationMark },
    { status: 'error', shape: createCircle(sizeMm), glyph: cross },
  ] as const;

  return markers.flatMap(({ status, shape, glyph }) => {
    const points = cables
      .filter((cable) => cable.status === status)
      .map(({ layout }) => getMarkerPoint(layout.curve));
    if (points.length === 0) return [];
    const repeatAtPoints = (contours: readonly Contour[]): string =>
      formatPathData(
        points.flatMap(({ xMm, yMm }) =>
          contours.map((contour) => transformContour(contour, xMm, yMm)),
        ),
      );
    const outline = { strokeColor: colors.outline, strokeWidthMm: strokeMm / 2 };
    return [
      { pathData: repeatAtPoints([shape]), fillColor: colors[status], ...outline },
      { pathData: repeatAtPoints(glyph), fillColor: colors.outline },
    ];
  });
}
