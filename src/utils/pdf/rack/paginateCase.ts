import type { RectMm } from '../../../types/drawing';
import type { UnitRange } from '../../../types/rack';
import { RACK_UNIT_MM } from '../../length/listRouteLegs';
import { CASE_WIDTH_MM, END_WALL_MM } from '../../rack/caseGeometry';
import { getBottomUnit } from '../../rack/occupants';
import { chunkByHeight, sumHeightsMm } from '../page/stacking';
import type { FontSet } from '../writer/FontSet';
import { type CaptionBlock, layoutCaption } from './captionColumn';
import type { Caption } from './listCaptions';
import { splitCase } from './splitCase';

export interface CasePage {
  /** The drawing's scale is 1 : `scaleDivisor`. */
  scaleDivisor: number;
  section: UnitRange;
  captions: readonly CaptionBlock[];
}

/** At 1:6 a rack unit is still as tall as a caption of two lines. */
const SCALE_DIVISORS = [4, 5, 5.5, 6];
const MIN_COLUMN_WIDTH_MM = 70;

/** Returns the pages of a case at the largest of the scales that need the fewest pages. */
export function paginateCase(
  fonts: FontSet,
  caseHeightRU: number,
  captions: readonly Caption[],
  area: RectMm,
): CasePage[] {
  const getColumnWidthMm = (scaleDivisor: number): number =>
    area.widthMm - (2 * CASE_WIDTH_MM) / scaleDivisor;

  function paginateAtScale(scaleDivisor: number): CasePage[] {
    const blocks = captions.map((caption) =>
      layoutCaption(fonts, caption, getColumnWidthMm(scaleDivisor)),
    );
    const listBlocks = (section: UnitRange): CaptionBlock[] =>
      blocks.filter(
        (block) =>
          block.rackUnitTop >= getBottomUnit(section) &&
          getBottomUnit(block) <= section.rackUnitTop,
      );
    const railHeightMm = area.heightMm * scaleDivisor - 2 * END_WALL_MM;
    const sections = splitCase({
      caseHeightRU,
      items: captions,
      maxHeightRU: Math.max(Math.floor(railHeightMm / RACK_UNIT_MM), 1),
      canFitCaptions: (section) => sumHeightsMm(listBlocks(section)) <= area.heightMm,
    });
    // A section repeats when one shelf or drawer holds more devices than a page can name.
    return sections.flatMap((section) =>
      chunkByHeight(listBlocks(section), area.heightMm).map((chunk) => ({
        scaleDivisor,
        section,
        captions: chunk,
      })),
    );
  }

  return SCALE_DIVISORS.filter((divisor) => getColumnWidthMm(divisor) >= MIN_COLUMN_WIDTH_MM)
    .map(paginateAtScale)
    .reduce((best, pages) => (pages.length < best.length ? pages : best));
}
