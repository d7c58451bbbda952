import type { PathShape } from '../../../types/drawing';
import type { RenderFrame } from '../../../types/scene';

const BASE_PITCH_MM = 20;
const MIN_PITCH = 32;
const DOT_SIZE = 1.5;

/** Returns a grid of dots whose pitch doubles or halves to stay between 32 and 64 points. */
export function drawGrid({ region, pointsPerMm }: RenderFrame, color: string): PathShape {
  const pitchMm =
    BASE_PITCH_MM * 2 ** Math.ceil(Math.log2(MIN_PITCH / pointsPerMm / BASE_PITCH_MM));
  const dotSizeMm = DOT_SIZE / pointsPerMm;
  const listPositionsMm = (startMm: number, lengthMm: number): number[] =>
    Array.from(
      { length: Math.ceil(lengthMm / pitchMm) },
      (_, index) => (Math.ceil(startMm / pitchMm) + index) * pitchMm,
    );
  const rowsMm = listPositionsMm(region.yMm, region.heightMm);
  const columns = listPositionsMm(region.xMm, region.widthMm).map((xMm) => {
    const dotEnd = `H${(xMm + dotSizeMm).toFixed(2)}`;
    return rowsMm.map((yMm) => `M${xMm} ${yMm}${dotEnd}`).join('');
  });
  return { pathData: columns.join(''), strokeColor: color, strokeWidthMm: dotSizeMm };
}
