import type { Curve } from '../../../types/canvas';
import type { RectMm } from '../../../types/drawing';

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
