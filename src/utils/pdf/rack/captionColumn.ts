import type { RectMm } from '../../../types/drawing';
import type { TextLine } from '../../../types/pdf';
import type { UnitRange } from '../../../types/rack';
import { getBottomUnit } from '../../rack/occupants';
import { drawBalloon } from '../page/drawBalloon';
import { PAINTS, TEXT_STYLES } from '../page/printStyles';
import { spreadBlocks, sumHeightsMm } from '../page/stacking';
import type { ContentStream } from '../writer/ContentStream';
import type { FontSet } from '../writer/FontSet';
import { wrapText } from '../writer/textLines';
import type { Caption } from './listCaptions';

export interface CaptionBlock extends Caption {
  lines: TextLine[];
  heightMm: number;
}

export const BALLOON_DIAMETER_MM = 3.6;
const BALLOON_INDENT_MM = BALLOON_DIAMETER_MM + 1;
/** The space for a bracket and its leader on each side of the column. */
const LEADER_WIDTH_MM = 7;
/** Steeper leaders would merge; such a caption is identified by its unit numbers alone. */
const MAX_LEADER_RISE_MM = 16;
const BRACKET_WIDTH_MM = 2;
const CLEARANCE_MM = 0.8;
const UNITS_WIDTH_MM = 14;
const UNITS_STYLE = { fontName: 'mono', sizeMm: 2.5 } as const;
const CAPTION_GAP_MM = 0.8;
/** The distance from the top of a caption to the middle of its first line. */
const FIRST_LINE_CENTER_MM = 1.75;

function getTextIndentMm({ referenceNumber, unitsText }: Caption): number {
  const isIndented = referenceNumber !== undefined || unitsText === undefined;
  return LEADER_WIDTH_MM + UNITS_WIDTH_MM + (isIndented ? BALLOON_INDENT_MM : 0);
}

export function layoutCaption(
  fonts: FontSet,
  caption: Caption,
  columnWidthMm: number,
): CaptionBlock {
  const widthMm = columnWidthMm - getTextIndentMm(caption) - LEADER_WIDTH_MM;
  const nameStyle = caption.isDevice ? TEXT_STYLES.strong : TEXT_STYLES.body;
  const lines = [
    ...wrapText(fonts, caption.name, nameStyle, widthMm),
    ...wrapText(fonts, caption.detail, TEXT_STYLES.detail, widthMm),
  ];
  return { ...caption, lines, heightMm: sumHeightsMm(lines) + CAPTION_GAP_MM };
}

interface Leader {
  rackEdgeXMm: number;
  /** The vertical extent of the captioned units. */
  topMm: number;
  bottomMm: number;
  textEdgeXMm: number;
  textYMm: number;
}

/** Draws a bracket along the captioned units, and a line from it to the text. */
function drawLeader(content: ContentStream, leader: Leader): void {
  const { rackEdgeXMm, textEdgeXMm, textYMm } = leader;
  const direction = Math.sign(textEdgeXMm - rackEdgeXMm);
  const tipXMm = rackEdgeXMm + direction * CLEARANCE_MM;
  const spineXMm = rackEdgeXMm + direction * BRACKET_WIDTH_MM;
  const topMm = leader.topMm + CLEARANCE_MM / 2;
  const bottomMm = leader.bottomMm - CLEARANCE_MM / 2;
  content.drawPolyline(
    PAINTS.line,
    [tipXMm, topMm],
    [spineXMm, topMm],
    [spineXMm, bottomMm],
    [tipXMm, bottomMm],
  );
  const isTextLevel = textYMm > topMm && textYMm < bottomMm;
  const startYMm = isTextLevel ? textYMm : (topMm + bottomMm) / 2;
  if (Math.abs(textYMm - startYMm) > MAX_LEADER_RISE_MM) return;
  content.drawPolyline(
    PAINTS.thinLine,
    [spineXMm, startYMm],
    [rackEdgeXMm + direction * (LEADER_WIDTH_MM - 2 * CLEARANCE_MM), textYMm],
    [textEdgeXMm - direction * CLEARANCE_MM, textYMm],
  );
}

/**
 * Draws the captions of `section` in `column`, the space between the two views of the case.
 * `getUnitYMm` returns the upper edge of a unit on the page.
 */
export function drawCaptionColumn(
  content: ContentStream,
  captions: readonly CaptionBlock[],
  column: RectMm,
  section: UnitRange,
  getUnitYMm: (unit: number) => number,
): void {
  const blocks = captions.map((caption) => {
    const topMm = getUnitYMm(Math.min(caption.rackUnitTop, section.rackUnitTop));
    const bottomMm = getUnitYMm(Math.max(getBottomUnit(caption), getBottomUnit(section)) - 1);
    const row = captions.filter(({ rackUnitTop }) => rackUnitTop === caption.rackUnitTop);
    const yMm = (topMm + bottomMm - sumHeightsMm(row) + CAPTION_GAP_MM) / 2;
    return { ...caption, topMm, bottomMm, yMm };
  });

  for (const block of spreadBlocks(blocks, column.yMm, column.yMm + column.heightMm)) {
    const { lines, unitsText, referenceNumber, topMm, bottomMm } = block;
    const textXMm = column.xMm + getTextIndentMm(block);
    const textYMm = block.yMm + FIRST_LINE_CENTER_MM;
    if (unitsText) {
      const unitsXMm = column.xMm + LEADER_WIDTH_MM;
      const extent = { topMm, bottomMm, textYMm };
      content.drawText(unitsText, UNITS_STYLE, unitsXMm, textYMm);
      drawLeader(content, { ...extent, rackEdgeXMm: column.xMm, textEdgeXMm: unitsXMm });
      drawLeader(content, {
        ...extent,
        rackEdgeXMm: column.xMm + column.widthMm,
        textEdgeXMm: textXMm + (lines[0]?.widthMm ?? 0) + CLEARANCE_MM,
      });
    }
    if (referenceNumber) {
      const center = { xMm: textXMm - BALLOON_INDENT_MM + BALLOON_DIAMETER_MM / 2, yMm: textYMm };
      drawBalloon(content, referenceNumber, center, BALLOON_DIAMETER_MM);
    }
    content.drawTextLines(lines, textXMm, block.yMm);
  }
}
