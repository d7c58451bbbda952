import type { DeviceLayout } from '../../../types/canvas';
import type { RectMm } from '../../../types/drawing';
import type { Paint, TextLine, TextStyle } from '../../../types/pdf';
import { layoutCanvas } from '../../canvas/layoutCanvas';
import { describePosition } from '../../rack/describePosition';
import { describeScale } from '../documentTexts';
import type { DocumentContext } from '../page/documentContext';
import { definePanelForm, definePanelTextForm } from '../page/drawingForms';
import { PAINTS, TEXT_STYLES } from '../page/printStyles';
import type { Projection } from '../page/Projection';
import { sumHeightsMm } from '../page/stacking';
import type { ContentStream } from '../writer/ContentStream';
import { wrapText } from '../writer/textLines';
import { drawCableLines, drawLegend } from './cableLines';
import { drawDeviceName } from './drawDeviceName';
import { drawNumberTag, positionNumberTags } from './numberTags';
import { fitSheetProjection, type Sheet } from './planSheets';

const NEIGHBOUR_PAINT: Paint = { fillGray: 0.95, lineWidthMm: 0.13, lineGray: 0.6 };
const MAX_NAME_HEIGHT_MM = 10;
const COMPACT_NAME_STYLE: TextStyle = { fontName: 'sansBold', sizeMm: 2 };

/** Returns the name and the position, or the name alone in small type where both are too tall. */
function layoutDeviceName(
  { graph, writer: { fonts }, localization }: DocumentContext,
  { instance }: DeviceLayout,
  widthMm: number,
): TextLine[] {
  const position = describePosition(graph, instance, localization);
  const lines = [
    ...wrapText(fonts, instance.name, TEXT_STYLES.strong, widthMm),
    ...wrapText(fonts, position, TEXT_STYLES.fieldTitle, widthMm),
  ];
  return sumHeightsMm(lines) <= MAX_NAME_HEIGHT_MM
    ? lines
    : wrapText(fonts, instance.name, COMPACT_NAME_STYLE, widthMm);
}

/** Draws the devices of other sheets as plain shapes, so that no cable ends in empty space. */
function drawNeighbours(
  { graph }: DocumentContext,
  content: ContentStream,
  sheet: Sheet,
  projection: Projection,
  area: RectMm,
): void {
  const ownInstances = new Set(sheet.devices.map(({ instance }) => instance));
  const region = projection.createInverse().projectRect(area);
  for (const { instance, panels } of layoutCanvas(graph).deviceIndex.listItems(region)) {
    if (ownInstances.has(instance)) continue;
    for (const { rect } of panels) content.drawRect(projection.projectRect(rect), NEIGHBOUR_PAINT);
  }
}

function drawFooter(
  { body, localization }: DocumentContext,
  content: ContentStream,
  { cables }: Sheet,
  scale: number,
): void {
  const { translate } = localization;
  const yMm = body.yMm + body.heightMm;
  const notes = [
    cables.some((cable) => cable.fromSheetNumber !== cable.toSheetNumber) &&
      translate('pdf.wiring.referenceNote'),
    describeScale(1 / scale, localization),
  ].filter(Boolean);
  drawLegend(content, cables, { xMm: body.xMm, yMm }, localization);
  content.drawText(notes.join('  ·  '), TEXT_STYLES.detail, body.xMm + body.widthMm, yMm, 'right');
}

export function drawSheet(
  context: DocumentContext,
  content: ContentStream,
  sheet: Sheet,
  area: RectMm,
): void {
  const { writer } = context;
  const projection = fitSheetProjection(sheet, area);

  function drawPanelForms(defineForm: typeof definePanelForm): void {
    for (const { device, panels } of sheet.devices) {
      for (const { panel, rect } of panels) {
        const formName = defineForm(writer, device, panel.side);
        content.drawForm(formName, projection.projectPoint(rect), projection.scale);
      }
    }
  }

  content.drawClipped(area, () => {
    drawNeighbours(context, content, sheet, projection, area);
    drawPanelForms(definePanelForm);
    drawCableLines(content, sheet.cables, projection);
    drawPanelForms(definePanelTextForm);
  });
  content.drawRect(area, PAINTS.hairline);
  const deviceRects: RectMm[] = [];
  for (const device of sheet.devices) {
    const rect = projection.projectRect(device.bounds);
    const nameRect = drawDeviceName(content, layoutDeviceName(context, device, rect.widthMm), rect);
    deviceRects.push(nameRect, ...device.panels.map((panel) => projection.projectRect(panel.rect)));
  }
  for (const tag of positionNumberTags(writer.fonts, sheet, projection, area, deviceRects)) {
    drawNumberTag(content, tag);
  }
  drawFooter(context, content, sheet, projection.scale);
}
