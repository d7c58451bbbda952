import type { PointMm, RectMm } from '../../../types/drawing';
import type { Paint } from '../../../types/pdf';
import type { CaseLayout, CaseLayoutItem, UnitRange } from '../../../types/rack';
import type { RackSide } from '../../../types/records';
import { expandRect, intersectsRect } from '../../canvas/rects';
import { drawCaseFrame } from '../../drawing/drawCaseFrame';
import { drawRackItem } from '../../drawing/drawRackItem';
import { getUnitTopMm, SIDE_WALL_MM } from '../../rack/caseGeometry';
import { getBottomUnit, listUnits } from '../../rack/occupants';
import { drawBalloon } from '../page/drawBalloon';
import { defineOutlineForm, definePanelForm } from '../page/drawingForms';
import { Projection } from '../page/Projection';
import type { ContentStream } from '../writer/ContentStream';
import type { PdfWriter } from '../writer/PdfWriter';
import { BALLOON_DIAMETER_MM } from './captionColumn';
import type { CasePage } from './paginateCase';

const UNIT_NUMBER_STYLE = { fontName: 'mono', sizeMm: 2.3 } as const;
const BREAK_LINE: Paint = { lineWidthMm: 0.35, dashPatternMm: [4, 0.8, 0.6, 0.8] };
const BREAK_LINE_OVERHANG_MM = 1.5;
const BREAK_LINE_GAP_MM = 0.8;

/** Returns the part of the case that a section shows, with the end wall where the case ends. */
export function getSectionRect(layout: CaseLayout, section: UnitRange): RectMm {
  const { heightRU } = layout.rackCase;
  const bottomUnit = getBottomUnit(section);
  const yMm = section.rackUnitTop === heightRU ? 0 : getUnitTopMm(heightRU, section.rackUnitTop);
  const bottomMm = bottomUnit === 1 ? layout.heightMm : getUnitTopMm(heightRU, bottomUnit - 1);
  return { xMm: 0, yMm, widthMm: layout.widthMm, heightMm: bottomMm - yMm };
}

function defineItemForm(writer: PdfWriter, item: CaseLayoutItem, caseSide: RackSide): string {
  const kind = item.kind === 'rackItem' ? item.rackItem.kind : item.kind;
  const isOnShelf = item.kind === 'device' && item.instance.shelfId !== undefined;
  const key = `item ${kind} ${isOnShelf} ${caseSide} ${item.rect.widthMm} ${item.rect.heightMm}`;
  return defineOutlineForm(writer, key, () => drawRackItem(item, caseSide, 'outline'));
}

function drawBreakLine(content: ContentStream, { xMm, widthMm }: RectMm, yMm: number): void {
  content.drawPolyline(
    BREAK_LINE,
    [xMm - BREAK_LINE_OVERHANG_MM, yMm],
    [xMm + widthMm + BREAK_LINE_OVERHANG_MM, yMm],
  );
}

/** Draws one view of a section of a case, with its top left corner at `origin`. */
export function drawElevation(
  writer: PdfWriter,
  content: ContentStream,
  layout: CaseLayout,
  { section, scaleDivisor, captions }: CasePage,
  origin: PointMm,
): void {
  const { heightRU } = layout.rackCase;
  const sectionRect = getSectionRect(layout, section);
  const scale = 1 / scaleDivisor;
  const projection = new Projection(scale, sectionRect, origin);
  const pageRect = projection.projectRect(sectionRect);
  // The inset excludes items that only touch the section, despite rounding errors.
  const items = layout.items.filter(({ rect }) =>
    intersectsRect(rect, expandRect(sectionRect, -1)),
  );

  content.drawClipped(pageRect, () => {
    const frameForm = defineOutlineForm(writer, `case ${heightRU}`, () =>
      drawCaseFrame(heightRU, 'outline'),
    );
    content.drawForm(frameForm, projection.projectPoint({ xMm: 0, yMm: 0 }), scale);
    for (const item of items) {
      const itemForm = defineItemForm(writer, item, layout.caseSide);
      content.drawForm(itemForm, projection.projectPoint(item.rect), scale);
      if (item.kind !== 'device' || !item.device || !item.visiblePanel) continue;
      const { panel, rect, scale: panelScale } = item.visiblePanel;
      const panelForm = definePanelForm(writer, item.device, panel.side);
      content.drawForm(panelForm, projection.projectPoint(rect), scale * panelScale);
    }
  });

  for (const unit of listUnits(section)) {
    const center = { xMm: SIDE_WALL_MM / 2, yMm: getUnitTopMm(heightRU, unit - 0.5) };
    const { xMm, yMm } = projection.projectPoint(center);
    content.drawText(String(unit), UNIT_NUMBER_STYLE, xMm, yMm, 'center');
  }
  for (const item of items) {
    const referenceNumber = captions.find(({ id }) => id === item.id)?.referenceNumber;
    if (!referenceNumber) continue;
    const { xMm, yMm } = projection.projectPoint(item.rect);
    const radiusMm = BALLOON_DIAMETER_MM / 2;
    const center = { xMm: xMm + radiusMm, yMm: Math.max(yMm, pageRect.yMm) + radiusMm };
    drawBalloon(content, referenceNumber, center, BALLOON_DIAMETER_MM);
  }
  if (section.rackUnitTop < heightRU) {
    drawBreakLine(content, pageRect, pageRect.yMm - BREAK_LINE_GAP_MM);
  }
  if (getBottomUnit(section) > 1) {
    drawBreakLine(content, pageRect, pageRect.yMm + pageRect.heightMm + BREAK_LINE_GAP_MM);
  }
}
