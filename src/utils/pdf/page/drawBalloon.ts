import type { PointMm } from '../../../types/drawing';
import { createCircle, formatPathData } from '../../drawing/contour';
import type { ContentStream } from '../writer/ContentStream';

/** Draws a reference number in a black circle. */
export function drawBalloon(
  content: ContentStream,
  referenceNumber: number,
  { xMm, yMm }: PointMm,
  diameterMm: number,
): void {
  const text = String(referenceNumber);
  const sizeMm = diameterMm * (text.length > 2 ? 0.48 : 0.64);
  const pathData = formatPathData([createCircle(diameterMm, xMm, yMm)]);
  content.drawPathData(pathData, { fillGray: 0, lineGray: 1, lineWidthMm: 0.2 });
  content.drawText(text, { fontName: 'sansBold', sizeMm, gray: 1 }, xMm, yMm, 'center');
}
