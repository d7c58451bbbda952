import type { CatalogueDevice } from '../../../types/catalogue';
import type { Drawing } from '../../../types/drawing';
import type { PanelSide } from '../../../types/socket';
import { drawPanelOutline, drawSocketOutline } from '../../drawing/drawPanelOutline';
import { MATERIAL_COLORS } from '../../drawing/panelColors';
import { createPanelGeometry } from '../../drawing/panelGeometry';
import { getSocketRectMm } from '../../drawing/socketGeometry';
import type { ContentStream } from '../writer/ContentStream';
import type { PdfWriter } from '../writer/PdfWriter';
import { PAINTS } from './printStyles';

/** In true size. A thinner line would be less than two printer dots wide in a rack plan. */
const MIN_LINE_WIDTH_MM = 0.45;

/** Draws the paths of an outline drawing, which has only black and white. */
function drawOutline(content: ContentStream, { paths }: Drawing): void {
  for (const { pathData, fillColor, strokeWidthMm } of paths) {
    const fillGray = fillColor === MATERIAL_COLORS.black ? 0 : 1;
    const lineWidthMm = strokeWidthMm && Math.max(strokeWidthMm, MIN_LINE_WIDTH_MM);
    content.drawPathData(pathData, { fillGray, lineWidthMm });
  }
}

export function defineOutlineForm(
  writer: PdfWriter,
  key: string,
  createDrawing: () => Drawing,
): string {
  return writer.defineForm(key, (content) => {
    const drawing = createDrawing();
    drawOutline(content, drawing);
    return drawing;
  });
}

export function definePanelForm(
  writer: PdfWriter,
  device: CatalogueDevice,
  side: PanelSide,
): string {
  return writer.defineForm(`panel ${side} ${device.id}`, (content) => {
    const { panel, sockets } = createPanelGeometry(device, side);
    drawOutline(content, drawPanelOutline(device, side));
    // Connectors are most of a panel's lines, so each kind is stored once for the whole file.
    for (const socket of sockets) {
      const key = `connector ${socket.rotationDeg ?? 0} ${socket.connectorTypeId}`;
      const formName = defineOutlineForm(writer, key, () => drawSocketOutline(panel, socket));
      content.drawForm(formName, getSocketRectMm(panel, socket), 1);
    }
    return panel;
  });
}

/** Defines a form with a panel's texts, each on white so that it stays legible above a cable. */
export function definePanelTextForm(
  writer: PdfWriter,
  device: CatalogueDevice,
  side: PanelSide,
): string {
  return writer.defineForm(`texts ${side} ${device.id}`, (content) => {
    const drawing = drawPanelOutline(device, side);
    for (const { text, fontSizeMm, xMm, yMm } of drawing.texts) {
      const style = { fontName: 'sansBold', sizeMm: fontSizeMm } as const;
      const widthMm = writer.fonts.measureTextMm(text, style);
      content.drawRect(
        { xMm: xMm - widthMm / 2, yMm: yMm - fontSizeMm / 2, widthMm, heightMm: fontSizeMm },
        PAINTS.white,
      );
      content.drawText(text, style, xMm, yMm, 'center');
    }
    return drawing;
  });
}
