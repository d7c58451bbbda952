import type { Curve } from '../../../types/canvas';
import type { RectMm } from '../../../types/drawing';
import type { FontName, Paint, TextLine } from '../../../types/pdf';
import { getCurvePoint } from '../../canvas/cableCurves';
import { clampValue } from '../../canvas/viewport';
import { createFootprintIndex, type Footprint } from '../../drawing/footprint';
import type { Projection } from '../page/Projection';
import { sumHeightsMm } from '../page/stacking';
import type { ContentStream } from '../writer/ContentStream';
import type { FontSet } from '../writer/FontSet';
import { createTextLine } from '../writer/textLines';
import { projectCurve } from './cableLines';
import { MAX_SCALE_DIVISOR, type Sheet } from './planSheets';

interface NumberTag extends Footprint {
  lines: TextLine[];
}

interface CableEnd {
  /** On the page, starting at this end. */
  curve: Curve;
  lines: TextLine[];
}

const TAG_PAINT: Paint = { fillGray: 0, lineGray: 1, lineWidthMm: 0.1 };
/** In canvas millimetres, so that a tag keeps its proportion to the sockets. */
const NUMBER_SIZE_MM = 5;
const SHEET_REFERENCE_SIZE_MM = 4.2;
const LINE_PITCH_EM = 0.95;
const TAG_PADDING_MM = 0.35;
const CANDIDATE_COUNT = 40;

function listCableEnds(fonts: FontSet, sheet: Sheet, projection: Projection): CableEnd[] {
  const textScale = Math.max(projection.scale, 1 / MAX_SCALE_DIVISOR);

  function createLine(text: string, fontName: FontName, canvasSizeMm: number): TextLine {
    const sizeMm = canvasSizeMm * textScale;
    const line = createTextLine(fonts, text, { fontName, sizeMm, gray: 1 });
    return { ...line, heightMm: sizeMm * LINE_PITCH_EM };
  }

  return sheet.cables.flatMap(({ cable, curve, fromSheetNumber, toSheetNumber }) => {
    const createEnd = (endCurve: Curve, farSheetNumber: number): CableEnd => {
      const lines = [createLine(cable.cableNumber, 'monoBold', NUMBER_SIZE_MM)];
      if (farSheetNumber !== sheet.sheetNumber) {
        lines.push(createLine(`→ ${farSheetNumber}`, 'sansBold', SHEET_REFERENCE_SIZE_MM));
      }
      return { curve: projectCurve(projection, endCurve), lines };
    };
    const [start, first, second, end] = curve;
    return [
      fromSheetNumber === sheet.sheetNumber && createEnd(curve, toSheetNumber),
      toSheetNumber === sheet.sheetNumber &&
        createEnd([end, second, first, start], fromSheetNumber),
    ].filter((cableEnd) => cableEnd !== false);
  });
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

/**
 * Returns a tag for every cable end on `sheet`. A tag covers its socket like a plug. Where a
 * neighbour is in the way, it moves along its cable to the first free position.
 */
export function positionNumberTags(
  fonts: FontSet,
  sheet: Sheet,
  projection: Projection,
  area: RectMm,
): NumberTag[] {
  const tags: NumberTag[] = [];
  const tagIndex = createFootprintIndex<NumberTag>();
  const isFree = (tag: NumberTag): boolean => tagIndex.listOverlaps(tag).length === 0;

  function addTag(tag: NumberTag): void {
    tags.push(tag);
    tagIndex.insertItem(tag);
  }

  function findFreeTag(end: CableEnd): NumberTag | undefined {
    for (let index = 1; index < CANDIDATE_COUNT; index += 1) {
      // Cubing concentrates the candidates near the socket, where a long cable is still on the sheet.
      const tag = createTag(end, (index / CANDIDATE_COUNT) ** 3 / 2, area);
      if (isFree(tag)) return tag;
    }
    return undefined;
  }

  const displacedEnds: CableEnd[] = [];
  for (const end of listCableEnds(fonts, sheet, projection)) {
    const tag = createTag(end, 0, area);
    if (isFree(tag)) addTag(tag);
    else displacedEnds.push(end);
  }
  for (const end of displacedEnds) addTag(findFreeTag(end) ?? createTag(end, 0, area));
  return tags;
}

export function drawNumberTag(content: ContentStream, tag: NumberTag): void {
  const { xMm, widthMm, heightMm, lines } = tag;
  const topMm = tag.yMm - heightMm / 2;
  content.drawRect({ xMm: xMm - widthMm / 2, yMm: topMm, widthMm, heightMm }, TAG_PAINT);
  content.drawTextLines(lines, xMm, topMm + TAG_PADDING_MM, 'center');
}
