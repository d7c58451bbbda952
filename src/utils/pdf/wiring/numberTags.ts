import type { Curve } from '../../../types/canvas';
import type { PointMm, RectMm } from '../../../types/drawing';
import type { FontName, Paint, TextLine } from '../../../types/pdf';
import { getCurvePoint } from '../../canvas/cableCurves';
import { getRectCenter } from '../../canvas/rects';
import { clampValue } from '../../canvas/viewport';
import { formatPathData } from '../../drawing/contour';
import { createFootprintIndex, createSilhouette, type Footprint } from '../../drawing/footprint';
import type { Projection } from '../page/Projection';
import { sumHeightsMm } from '../page/stacking';
import type { ContentStream } from '../writer/ContentStream';
import { createTextLine, type TextMeasurer } from '../writer/textLines';
import { projectCurve } from './cableLines';
import { MAX_SCALE_DIVISOR, type Sheet, type SheetCable } from './planSheets';

interface NumberTag extends Footprint {
  lines: TextLine[];
  /** Set when the tag is not on its socket, which then gets a dot. */
  socketPoint?: PointMm;
}

interface CableEnd {
  /** On the page, starting at this end. */
  curve: Curve;
  lines: TextLine[];
}

const TAG_PAINT: Paint = { fillGray: 0, lineGray: 1, lineWidthMm: 0.1 };
/** In canvas millimetres, so that a tag keeps its proportion to the sockets. */
const NUMBER_SIZE_MM = 5;
const DETAIL_SIZE_MM = 4.2;
const LINE_PITCH_EM = 0.95;
const TAG_PADDING_MM = 0.35;
const DOT_DIAMETER_MM = 1.8;
const CANDIDATE_COUNT = 60;

function listCableEnds(fonts: TextMeasurer, sheet: Sheet, projection: Projection): CableEnd[] {
  const textScale = Math.max(projection.scale, 1 / MAX_SCALE_DIVISOR);

  function createLine(text: string, fontName: FontName, canvasSizeMm: number): TextLine {
    const sizeMm = canvasSizeMm * textScale;
    const line = createTextLine(fonts, text, { fontName, sizeMm, gray: 1 });
    return { ...line, heightMm: sizeMm * LINE_PITCH_EM };
  }

  function createEnd({ cable, curve, ...sheetCable }: SheetCable, side: 'from' | 'to'): CableEnd {
    const anchor = sheetCable[side];
    const farSheetNumber = side === 'from' ? sheetCable.toSheetNumber : sheetCable.fromSheetNumber;
    const details = [
      // The socket of a hidden panel is not drawn, so its tag names it.
      anchor.isHidden && anchor.node.socket.label,
      farSheetNumber !== sheet.sheetNumber && `→ ${farSheetNumber}`,
    ].filter((detail) => detail !== false);
    const [start, first, second, end] = curve;
    return {
      curve: projectCurve(projection, side === 'from' ? curve : [end, second, first, start]),
      lines: [
        createLine(cable.cableNumber, 'monoBold', NUMBER_SIZE_MM),
        ...details.map((detail) => createLine(detail, 'sansBold', DETAIL_SIZE_MM)),
      ],
    };
  }

  return sheet.cables.flatMap((cable) =>
    (['from', 'to'] as const)
      .filter((side) => cable[`${side}SheetNumber`] === sheet.sheetNumber)
      .map((side) => createEnd(cable, side)),
  );
}

/** Returns the tag at the curve parameter `fraction`, moved as far as needed to be in `area`. */
function createTag({ curve, lines }: CableEnd, fraction: number, area: RectMm): NumberTag {
  const widthMm = Math.max(...lines.map((line) => line.widthMm)) + 2 * TAG_PADDING_MM;
  const heightMm = sumHeightsMm(lines) + 2 * TAG_PADDING_MM;
  const point = getCurvePoint(curve, fraction);
  const xMm = clampValue(point.xMm, area.xMm + widthMm / 2, area.xMm + area.widthMm - widthMm / 2);
  const yMm = clampValue(point.yMm, area.yMm + heightMm, area.yMm + area.heightMm - heightMm);
  return { xMm, yMm, widthMm, heightMm, lines };
}

function createDot({ xMm, yMm }: PointMm): Footprint {
  return { xMm, yMm, widthMm: DOT_DIAMETER_MM, heightMm: DOT_DIAMETER_MM, isRound: true };
}

/**
 * Returns a tag for every cable end on `sheet`. A tag covers its socket like a plug. Where it would
 * cover another cable end, it moves along its cable until it is outside `deviceRects`: on a panel
 * it could be read as the plug of another socket.
 */
export function positionNumberTags(
  fonts: TextMeasurer,
  sheet: Sheet,
  projection: Projection,
  area: RectMm,
  deviceRects: readonly RectMm[],
): NumberTag[] {
  const ends = listCableEnds(fonts, sheet, projection);
  const endIndex = createFootprintIndex(ends.map(({ curve }) => createDot(curve[0])));
  const obstacleIndex = createFootprintIndex<Footprint>();
  const isFree = (tag: NumberTag): boolean => obstacleIndex.listOverlaps(tag).length === 0;
  const tags: NumberTag[] = [];

  function addTag(tag: NumberTag): void {
    tags.push(tag);
    obstacleIndex.insertItem(tag);
  }

  function findFreeTag(end: CableEnd): NumberTag | undefined {
    for (let index = 1; index < CANDIDATE_COUNT; index += 1) {
      // Squaring concentrates the candidates near the socket, where a long cable is on the sheet.
      const tag = createTag(end, (index / CANDIDATE_COUNT) ** 2 / 2, area);
      if (isFree(tag)) return { ...tag, socketPoint: end.curve[0] };
    }
    return undefined;
  }

  const displacedEnds: CableEnd[] = [];
  for (const end of ends) {
    const tag = createTag(end, 0, area);
    if (isFree(tag) && endIndex.listOverlaps(tag).length <= 1) addTag(tag);
    else displacedEnds.push(end);
  }
  for (const rect of deviceRects) obstacleIndex.insertItem({ ...rect, ...getRectCenter(rect) });
  for (const end of displacedEnds) addTag(findFreeTag(end) ?? createTag(end, 0, area));
  return tags;
}

export function drawNumberTag(content: ContentStream, tag: NumberTag): void {
  const { xMm, widthMm, heightMm, lines, socketPoint } = tag;
  const topMm = tag.yMm - heightMm / 2;
  if (socketPoint) {
    content.drawPathData(formatPathData([createSilhouette(createDot(socketPoint))]), TAG_PAINT);
  }
  content.drawRect({ xMm: xMm - widthMm / 2, yMm: topMm, widthMm, heightMm }, TAG_PAINT);
  content.drawTextLines(lines, xMm, topMm + TAG_PADDING_MM, 'center');
}
