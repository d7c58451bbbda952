import { SIGNAL_FAMILIES, type SignalFamily } from '../../../types/cabling';
import type { Curve } from '../../../types/canvas';
import type { PointMm } from '../../../types/drawing';
import type { Localization } from '../../../types/localization';
import type { Paint } from '../../../types/pdf';
import { PAINTS, TEXT_STYLES } from '../page/printStyles';
import type { Projection } from '../page/Projection';
import type { ContentStream } from '../writer/ContentStream';
import type { SheetCable } from './planSheets';

/** On paper a line pattern replaces the colour of a signal family. */
const FAMILY_LINES: Record<SignalFamily, Paint> = {
  video: { lineWidthMm: 0.3 },
  audio: { lineWidthMm: 0.3, dashPatternMm: [2.4, 0.8] },
  data: { lineWidthMm: 0.3, dashPatternMm: [3, 0.7, 0.5, 0.7] },
  sync: { lineWidthMm: 0.35, dashPatternMm: [0.4, 0.6] },
  control: { lineWidthMm: 0.3, dashPatternMm: [3, 0.6, 0.4, 0.6, 0.4, 0.6] },
  power: { lineWidthMm: 0.65, lineGray: 0.55 },
};
/** Separates a cable from the lines that it crosses. */
const HALO_LINE: Paint = { lineWidthMm: 0.9, lineGray: 1 };
const LEGEND_SAMPLE_WIDTH_MM = 9;
const LEGEND_GAP_MM = 1.5;

export function projectCurve(projection: Projection, [start, first, second, end]: Curve): Curve {
  return [
    projection.projectPoint(start),
    projection.projectPoint(first),
    projection.projectPoint(second),
    projection.projectPoint(end),
  ];
}

export function drawCableLines(
  content: ContentStream,
  cables: readonly SheetCable[],
  projection: Projection,
): void {
  for (const { curve, family } of cables) {
    const pageCurve = projectCurve(projection, curve);
    content.drawCurve(pageCurve, HALO_LINE);
    content.drawCurve(pageCurve, family ? FAMILY_LINES[family] : PAINTS.thinLine);
  }
}

/** Explains the line patterns that `cables` use, in one row from `origin`. */
export function drawLegend(
  content: ContentStream,
  cables: readonly SheetCable[],
  origin: PointMm,
  { translate }: Localization,
): void {
  const { yMm } = origin;
  let { xMm } = origin;
  for (const family of SIGNAL_FAMILIES) {
    if (!cables.some((cable) => cable.family === family)) continue;
    const name = translate(`common.family.${family}`);
    content.drawPolyline(FAMILY_LINES[family], [xMm, yMm], [xMm + LEGEND_SAMPLE_WIDTH_MM, yMm]);
    xMm += LEGEND_SAMPLE_WIDTH_MM + LEGEND_GAP_MM;
    content.drawText(name, TEXT_STYLES.detail, xMm, yMm);
    xMm += content.fonts.measureTextMm(name, TEXT_STYLES.detail) + 3 * LEGEND_GAP_MM;
  }
}
