import type { DocumentContext, DocumentSteps } from '../page/documentContext';
import { definePanelForm } from '../page/drawingForms';
import { createHeading, drawEmptyDocument } from '../page/flowSections';
import type { ContentStream } from '../writer/ContentStream';
import { drawSheet } from './drawSheet';
import { drawSheetIndex } from './drawSheetIndex';
import { planSheets } from './planSheets';

const LEGEND_HEIGHT_MM = 4;

export function* drawWiringPages(context: DocumentContext): DocumentSteps {
  const { graph, writer, title, body } = context;
  const { translate } = context.localization;
  if (graph.instances.size === 0) {
    yield* drawEmptyDocument(context, translate('lists.devices.empty'));
    return;
  }

  function startPage(heading: string): ContentStream {
    const content = writer.createContent();
    createHeading(context, heading).drawBlock(content, body.yMm);
    return content;
  }

  const headingHeightMm = createHeading(context, title).heightMm;
  const area = {
    ...body,
    yMm: body.yMm + headingHeightMm,
    heightMm: body.heightMm - headingHeightMm - LEGEND_HEIGHT_MM,
  };
  const sheets = planSheets(graph, area);
  const sheetCount = sheets.length;
  const isTiled = sheetCount > 1;
  // The overview shows every panel, which takes too long to draw without a step between them.
  for (const { device, panels } of sheets.flatMap((sheet) => sheet.devices)) {
    for (const { panel } of panels) definePanelForm(writer, device, panel.side);
    yield { fraction: 0 };
  }
  if (isTiled) {
    const content = startPage(translate('pdf.wiring.overview'));
    drawSheetIndex(context, content, sheets, area);
    yield { content, fraction: 0 };
  }
  for (const sheet of sheets) {
    const { sheetNumber } = sheet;
    const content = startPage(
      isTiled ? translate('pdf.wiring.sheet', { sheetNumber, sheetCount }) : title,
    );
    drawSheet(context, content, sheet, area);
    yield { content, fraction: sheetNumber / sheetCount };
  }
}
