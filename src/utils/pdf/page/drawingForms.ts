import type { CatalogueDevice } from '../../../types/catalogue';
import type { Drawing } from '../../../types/drawing';
import type { PanelSide } from '../../../types/socket';
import { drawPanelOutline } from '../../drawing/drawPanelOutline';
import { MATERIAL_COLORS } from '../../drawing/panelColors';
import type { PdfWriter } from '../writer/PdfWriter';
import { PAINTS } from './printStyles';

/** In true size. A thinner line would be less than two printer dots wide in a rack plan. */
const MIN_LINE_WIDTH_MM = 0.45;

/** Defines a form with the paths of an outline drawing, which has only black and white. */
export function defineOutlineForm(
  writer: PdfWriter,
  key: string,
  createDrawing: () => Drawing,
): string {
  return writer.defineForm(key, (content) => {
    const drawing = createDrawing();
    for (const { pathData, fillColor, strokeWidthMm } of drawing.paths) {
      const fillGray = fillColor === MATERIAL_COLORS.black ? 0 : 1;
      const lineWidthMm = strokeWidthMm && Math.max(strokeWidthMm, MIN_LINE_WIDTH_MM);
      content.drawPathData(pathData, { fillGray, lineWidthMm });
    }
    return drawing;
  });
}

export function definePanelForm(
  writer: PdfWriter,
  device: CatalogueDevice,
  side: PanelSide,
): string {
  return defineOutlineForm(writer, `panel ${side} ${device.id}`, () =>
    drawPanelOutline(device, side),
  );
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
