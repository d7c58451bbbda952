import type { PointMm } from '../../types/drawing';

interface Vertex extends PointMm {
  /** When set, a clockwise arc of at most 180° leads to this vertex instead of a line. */
  arcRadiusMm?: number;
}

/** A closed shape. Vertices run clockwise, so that overlapping contours of one path leave no hole. */
export type Contour = readonly Vertex[];

export function createPolygon(points: readonly (readonly [number, number])[]): Contour {
  return points.map(([xMm, yMm]) => ({ xMm, yMm }));
}

/** Completes a polygon that is symmetric about x = 0 from its right half, listed top to bottom. */
export function createSymmetricPolygon(rightHalf: readonly (readonly [number, number])[]): Contour {
  const leftHalf = rightHalf.map(([xMm, yMm]) => [-xMm, yMm] as const).reverse();
  return createPolygon([...rightHalf, ...leftHalf]);
}

/** `xMm` and `yMm` are the centre. */
export function createCircle(diameterMm: number, xMm = 0, yMm = 0): Contour {
  const arcRadiusMm = diameterMm / 2;
  return [
    { xMm, yMm: yMm - arcRadiusMm },
    { xMm: xMm + arcRadiusMm, yMm, arcRadiusMm },
    { xMm, yMm: yMm + arcRadiusMm, arcRadiusMm },
    { xMm: xMm - arcRadiusMm, yMm, arcRadiusMm },
    { xMm, yMm: yMm - arcRadiusMm, arcRadiusMm },
  ];
}

/** `xMm` and `yMm` are the centre. `cornerRadiusMm` is limited to half of the shorter side. */
export function createRect(
  widthMm: number,
  heightMm: number,
  cornerRadiusMm = 0,
  xMm = 0,
  yMm = 0,
): Contour {
  const left = xMm - widthMm / 2;
  const right = xMm + widthMm / 2;
  const top = yMm - heightMm / 2;
  const bottom = yMm + heightMm / 2;
  const arcRadiusMm = Math.min(cornerRadiusMm, widthMm / 2, heightMm / 2);
  if (arcRadiusMm <= 0) {
    return [
      { xMm: left, yMm: top },
      { xMm: right, yMm: top },
      { xMm: right, yMm: bottom },
      { xMm: left, yMm: bottom },
    ];
  }
  return [
    { xMm: right - arcRadiusMm, yMm: top },
    { xMm: right, yMm: top + arcRadiusMm, arcRadiusMm },
    { xMm: right, yMm: bottom - arcRadiusMm },
    { xMm: right - arcRadiusMm, yMm: bottom, arcRadiusMm },
    { xMm: left + arcRadiusMm, yMm: bottom },
    { xMm: left, yMm: bottom - arcRadiusMm, arcRadiusMm },
    { xMm: left, yMm: top + arcRadiusMm },
    { xMm: left + arcRadiusMm, yMm: top, arcRadiusMm },
  ];
}

/** `diameterMm` is measured across the corners. */
export function createHexagon(diameterMm: number): Contour {
  const radiusMm = diameterMm / 2;
  const apothemMm = radiusMm * Math.cos(Math.PI / 6);
  return createSymmetricPolygon([
    [radiusMm / 2, -apothemMm],
    [radiusMm, 0],
    [radiusMm / 2, apothemMm],
  ]);
}

/** Rotates `contour` clockwise about the origin, then translates it by `xMm` and `yMm`. */
export function transformContour(
  contour: Contour,
  xMm: number,
  yMm: number,
  rotationDeg = 0,
): Contour {
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  return contour.map((vertex) => ({
    xMm: xMm + vertex.xMm * cosine - vertex.yMm * sine,
    yMm: yMm + vertex.xMm * sine + vertex.yMm * cosine,
    arcRadiusMm: vertex.arcRadiusMm,
  }));
}

/** Returns `count` copies in a row at `yMm` that is centred on x = 0. */
export function repeatInRow(contour: Contour, count: number, pitchMm: number, yMm = 0): Contour[] {
  return Array.from({ length: count }, (_, index) =>
    transformContour(contour, (index - (count - 1) / 2) * pitchMm, yMm),
  );
}

/** Returns `count` copies rotated about the origin, spread symmetrically about `contour`. */
export function repeatOnArc(contour: Contour, count: number, stepDeg = 360 / count): Contour[] {
  return Array.from({ length: count }, (_, index) =>
    transformContour(contour, 0, 0, (index - (count - 1) / 2) * stepDeg),
  );
}

function roundCoordinate(valueMm: number): number {
  return Math.round(valueMm * 100) / 100;
}

function formatVertex({ xMm, yMm, arcRadiusMm }: Vertex, index: number): string {
  const point = `${roundCoordinate(xMm)} ${roundCoordinate(yMm)}`;
  if (arcRadiusMm === undefined) {
    return (index === 0 ? 'M' : 'L') + point;
  }
  const radius = roundCoordinate(arcRadiusMm);
  return `A${radius} ${radius} 0 0 1 ${point}`;
}

/** Returns SVG path data with the absolute commands M, L, A and Z. */
export function formatPathData(contours: readonly Contour[]): string {
  return contours.map((contour) => `${contour.map(formatVertex).join('')}Z`).join('');
}
