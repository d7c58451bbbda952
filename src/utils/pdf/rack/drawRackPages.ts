import type { RectMm } from '../../../types/drawing';
import { RACK_SIDES, type RackCase } from '../../../types/records';
import { getRectCenter } from '../../canvas/rects';
import { getUnitTopMm } from '../../rack/caseGeometry';
import { calculateCaseTotals } from '../../rack/caseTotals';
import { describeMissingFigures, describeTotals } from '../../rack/describeTotals';
import { layoutCase } from '../../rack/layoutCase';
import { sortCases } from '../../rack/rackIndex';
import { describeScale } from '../documentTexts';
import type { DocumentContext, DocumentSteps } from '../page/documentContext';
import { definePanelForm } from '../page/drawingForms';
import { createHeading, drawEmptyDocument } from '../page/flowSections';
import { TEXT_STYLES } from '../page/printStyles';
import type { ContentStream } from '../writer/ContentStream';
import { drawCaptionColumn } from './captionColumn';
import { drawElevation, getSectionRect } from './drawElevation';
import { listCaptions } from './listCaptions';
import { type CasePage, paginateCase } from './paginateCase';

const VIEW_TITLE_HEIGHT_MM = 6;
const VIEW_TITLE_OFFSET_MM = 4;
const FOOTER_HEIGHT_MM = 4;

function describeCase({ graph, localization }: DocumentContext, rackCase: RackCase): string {
  const totals = calculateCaseTotals(graph, rackCase);
  return [
    localization.translate('catalogue.depth', { depthMm: rackCase.depthMm }),
    describeTotals(rackCase, totals, localization),
    describeMissingFigures(totals, localization),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Draws the front view, the captions and the rear view side by side in `area`. */
function drawViews(
  { graph, writer, localization }: DocumentContext,
  content: ContentStream,
  rackCase: RackCase,
  page: CasePage,
  area: RectMm,
): void {
  const { section, scaleDivisor, captions } = page;
  const layouts = {
    front: layoutCase(graph, rackCase, 'front'),
    rear: layoutCase(graph, rackCase, 'rear'),
  };
  const sectionRect = getSectionRect(layouts.front, section);
  const viewWidthMm = sectionRect.widthMm / scaleDivisor;

  for (const side of RACK_SIDES) {
    const xMm = side === 'front' ? area.xMm : area.xMm + area.widthMm - viewWidthMm;
    const title = localization.translate(
      `pdf.rack.${rackCase.flipped ? 'flippedView' : 'view'}.${side}`,
    );
    const titleYMm = area.yMm - VIEW_TITLE_OFFSET_MM;
    content.drawText(title, TEXT_STYLES.strong, xMm + viewWidthMm / 2, titleYMm, 'center');
    drawElevation(writer, content, layouts[side], page, { xMm, yMm: area.yMm });
  }

  const column = { ...area, xMm: area.xMm + viewWidthMm, widthMm: area.widthMm - 2 * viewWidthMm };
  const getUnitYMm = (unit: number): number =>
    area.yMm + (getUnitTopMm(rackCase.heightRU, unit) - sectionRect.yMm) / scaleDivisor;
  drawCaptionColumn(content, captions, column, section, getUnitYMm);
}

/** The panels of one page take too long to draw without a step between them. */
function* defineCasePanels(
  { graph, writer }: DocumentContext,
  rackCase: RackCase,
  fraction: number,
): DocumentSteps {
  for (const item of RACK_SIDES.flatMap((side) => layoutCase(graph, rackCase, side).items)) {
    if (item.kind !== 'device' || !item.device || !item.visiblePanel) continue;
    definePanelForm(writer, item.device, item.visiblePanel.panel.side);
    yield { fraction };
  }
}

function* drawCasePages(
  context: DocumentContext,
  rackCase: RackCase,
  fraction: number,
): DocumentSteps {
  const { graph, writer, body, localization } = context;
  const { translate } = localization;
  const notes = [describeCase(context, rackCase)];
  const firstHeading = createHeading(context, rackCase.name, notes);
  const continuedTitle = translate('pdf.continued', { title: rackCase.name });
  const continuedHeading = createHeading(context, continuedTitle, notes);
  const topInsetMm = continuedHeading.heightMm + VIEW_TITLE_HEIGHT_MM;
  const area = {
    ...body,
    yMm: body.yMm + topInsetMm,
    heightMm: body.heightMm - topInsetMm - FOOTER_HEIGHT_MM,
  };
  const captions = listCaptions(graph, rackCase, localization);
  const pages = paginateCase(writer.fonts, rackCase.heightRU, captions, area);
  const footerYMm = body.yMm + body.heightMm;

  for (const [index, page] of pages.entries()) {
    const content = writer.createContent();
    (index === 0 ? firstHeading : continuedHeading).drawBlock(content, body.yMm);
    drawViews(context, content, rackCase, page, area);
    const scaleText = describeScale(page.scaleDivisor, localization);
    content.drawText(scaleText, TEXT_STYLES.detail, body.xMm + body.widthMm, footerYMm, 'right');
    if (index < pages.length - 1) {
      const marker = translate('pdf.rack.continues');
      content.drawText(marker, TEXT_STYLES.strong, getRectCenter(body).xMm, footerYMm, 'center');
    }
    yield { content, fraction };
  }
}

export function* drawRackPages(context: DocumentContext): DocumentSteps {
  const rackCases = sortCases(context.graph.rackCases);
  if (rackCases.length === 0) {
    yield* drawEmptyDocument(context, context.localization.translate('rack.empty.title'));
  }
  for (const [index, rackCase] of rackCases.entries()) {
    yield* defineCasePanels(context, rackCase, index / rackCases.length);
    yield* drawCasePages(context, rackCase, (index + 1) / rackCases.length);
  }
}
