import type { PointMm, RectMm } from '../../../types/drawing';
import type { TextLine } from '../../../types/pdf';
import { PAINTS } from '../page/printStyles';
import { sumHeightsMm } from '../page/stacking';
import type { ContentStream } from '../writer/ContentStream';

const PANEL_CLEARANCE_MM = 0.5;

/** Draws `lines` on white above a device's top left corner, and returns their bounds. */
export function drawDeviceName(
  content: ContentStream,
  lines: readonly TextLine[],
  corner: PointMm,
): RectMm {
  const { xMm } = corner;
  const topMm = corner.yMm - PANEL_CLEARANCE_MM - sumHeightsMm(lines);
  let yMm = topMm;
  for (const { widthMm, heightMm } of lines) {
    content.drawRect({ xMm, yMm, widthMm, heightMm }, PAINTS.white);
    yMm += heightMm;
  }
  content.drawTextLines(lines, xMm, topMm);
  const widthMm = Math.max(0, ...lines.map((line) => line.widthMm));
  return { xMm, yMm: topMm, widthMm, heightMm: yMm - topMm };
}
