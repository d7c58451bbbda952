import type { Curve } from '../../../types/canvas';
import type { PointMm, RectMm } from '../../../types/drawing';

const COMMAND_PATTERN = /[A-Z][^A-Z]*/g;

/** Rounding to 0.01 mm also prevents exponent notation, which PDF does not allow. */
export function roundMm(valueMm: number): number {
  return Math.round(valueMm * 100) / 100;
}

export function formatCoordinates(xMm: number, yMm: number): string {
  return `${roundMm(xMm)} ${roundMm(yMm)}`;
}

export function formatRect({ xMm, yMm, widthMm, heightMm }: RectMm): string {
  return `${formatCoordinates(xMm, yMm)} ${formatCoordinates(widthMm, heightMm)} re`;
}

export function formatPolyline(points: readonly (readonly [number, number])[]): string {
  return points
    .map(([xMm, yMm], index) => `${formatCoordinates(xMm, yMm)} ${index === 0 ? 'm' : 'l'}`)
    .join(' ');
}

export function formatCurve(curve: Curve): string {
  const [start, ...rest] = curve.map(({ xMm, yMm }) => formatCoordinates(xMm, yMm));
  return `${start} m ${rest.join(' ')} c`;
}

/** Approximates a clockwise arc by one Bézier curve: to 0.03 % at 90°, and to 2 % at 180°. */
function formatArc(start: PointMm, end: PointMm, radiusMm: number): string {
  const chordXMm = end.xMm - start.xMm;
  const chordYMm = end.yMm - start.yMm;
  const halfChordMm = Math.hypot(chordXMm, chordYMm) / 2;
  // Of the angle between the chord and the tangent at either end.
  const sine = halfChordMm < radiusMm ? halfChordMm / radiusMm : 1;
  const cosine = Math.sqrt(1 - sine * sine);
  const handleFraction = 2 / (3 * (1 + cosine));
  const along = handleFraction * cosine;
  const across = handleFraction * sine;
  const firstControl = formatCoordinates(
    start.xMm + chordXMm * along + chordYMm * across,
    start.yMm + chordYMm * along - chordXMm * across,
  );
  const secondControl = formatCoordinates(
    end.xMm - chordXMm * along + chordYMm * across,
    end.yMm - chordYMm * along - chordXMm * across,
  );
  return `${firstControl} ${secondControl} ${end.xMm} ${end.yMm} c`;
}

/**
 * Converts the output of `formatPathData` to PDF path operators. pdf-lib's general SVG converter
 * allocates an object for each number and writes 17 digits, which is too slow for whole panels.
 */
export function convertPathData(pathData: string): string {
  let currentPoint: PointMm = { xMm: 0, yMm: 0 };
  const operators = (pathData.match(COMMAND_PATTERN) ?? []).map((command) => {
    if (command === 'Z') return 'h';
    const parameters = command.slice(1);
    const values = parameters.split(' ');
    const start = currentPoint;
    currentPoint = { xMm: Number(values.at(-2)), yMm: Number(values.at(-1)) };
    switch (command[0]) {
      case 'M':
        return `${parameters} m`;
      case 'L':
        return `${parameters} l`;
      case 'A':
        return formatArc(start, currentPoint, Number(values[0]));
      default:
        throw new Error(`pathData has the unsupported command ${command}`);
    }
  });
  return operators.join('\n');
}
