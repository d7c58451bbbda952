import type { RectMm } from '../../../types/drawing';
import type { Paint, TextStyle } from '../../../types/pdf';
import { layoutCanvas } from '../../canvas/layoutCanvas';
import { expandRect, getBounds } from '../../canvas/rects';
import { clampValue } from '../../canvas/viewport';
import type { DocumentContext } from '../page/documentContext';
import { drawBalloon } from '../page/drawBalloon';
import { definePanelForm } from '../page/drawingForms';
import { PAINTS } from '../page/printStyles';
import type { ContentStream } from '../writer/ContentStream';
import { createTextLine } from '../writer/textLines';
import { projectCurve } from './cableLines';
import { drawDeviceName } from './drawDeviceName';
import { fitProjection, type Sheet } from './planSheets';

const SHEET_OUTLINE: Paint = { lineWidthMm: 0.25, dashPatternMm: [1.5, 1] };
const NAME_STYLE: TextStyle = { fontName: 'sans', sizeMm: 1.8 };
/** Below this scale, cables, connectors and names would merge, so devices are plain shapes. */
const MIN_DETAIL_SCALE = 1 / 16;
/** In canvas millimetres. */
const OUTLINE_MARGIN_MM = 22;
const BALLOON_SIZE_MM = 200;
/** On paper. */
const MIN_BALLOON_DIAMETER_MM = 4;
const MAX_BALLOON_DIAMETER_MM = 6;

/** Draws the whole canvas with the outline and the number of every sheet. */
export function drawSheetIndex(
  { graph, writer }: DocumentContext,
  content: ContentStream,
  sheets: readonly Sheet[],
  area: RectMm,
): void {
  const projection = fitProjection(getBounds(sheets.map(({ bounds }) => bounds)), area);
  const { scale } = projection;
  const devices = sheets.flatMap((sheet) => sheet.devices);

  function drawDetails(): void {
    for (const { curve } of layoutCanvas(graph).cablesById.values()) {
      content.drawCurve(projectCurve(projection, curve), PAINTS.hairline);
    }
    for (const { instance, device, panels, bounds } of devices) {
      for (const { panel, rect } of panels) {
        const formName = definePanelForm(writer, device, panel.side);
        content.drawForm(formName, projection.projectPoint(rect), scale);
      }
      const pageRect = projection.projectRect(bounds);
      const line = createTextLine(writer.fonts, instance.name, NAME_STYLE);
      if (line.widthMm <= pageRect.widthMm) drawDeviceName(content, [line], pageRect);
    }
  }

  const outlines = sheets.map(({ sheetNumber, bounds }) => ({
    sheetNumber,
    rect: projection.projectRect(expandRect(bounds, OUTLINE_MARGIN_MM)),
  }));
  for (const { rect } of outlines) content.drawRect(rect, SHEET_OUTLINE);
  if (scale >= MIN_DETAIL_SCALE) {
    content.drawClipped(area, drawDetails);
  } else {
    for (const { bounds } of devices)
      content.drawRect(projection.projectRect(bounds), PAINTS.hairline);
  }
  const diameterMm = clampValue(
    BALLOON_SIZE_MM * scale,
    MIN_BALLOON_DIAMETER_MM,
    MAX_BALLOON_DIAMETER_MM,
  );
  for (const { sheetNumber, rect } of outlines) {
    // Device names are at the top of an outline.
    const center = {
      xMm: rect.xMm + rect.widthMm - diameterMm / 3,
      yMm: rect.yMm + rect.heightMm - diameterMm / 3,
    };
    drawBalloon(content, sheetNumber, center, diameterMm);
  }
}
