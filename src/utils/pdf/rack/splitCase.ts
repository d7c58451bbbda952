import type { UnitRange } from '../../../types/rack';
import { getBottomUnit } from '../../rack/occupants';

interface SplitOptions {
  caseHeightRU: number;
  /** What is mounted in the case. */
  items: readonly UnitRange[];
  /** The number of units that fit on one page. */
  maxHeightRU: number;
  canFitCaptions(section: UnitRange): boolean;
}

/**
 * Splits a case into one section for each page, from the top. An item is cut only when no section
 * of up to `maxHeightRU` ends between items.
 */
export function splitCase({
  caseHeightRU,
  items,
  maxHeightRU,
  canFitCaptions,
}: SplitOptions): UnitRange[] {
  const endsBetweenItems = (section: UnitRange): boolean => {
    const unit = getBottomUnit(section);
    return (
      unit === 1 || !items.some((item) => item.rackUnitTop >= unit && getBottomUnit(item) < unit)
    );
  };

  const sections: UnitRange[] = [];
  let rackUnitTop = caseHeightRU;
  while (rackUnitTop > 0) {
    const tallest = { rackUnitTop, heightRU: Math.min(maxHeightRU, rackUnitTop) };
    const candidates = Array.from({ length: tallest.heightRU }, (_, index) => ({
      ...tallest,
      heightRU: tallest.heightRU - index,
    })).filter(endsBetweenItems);
    const section = candidates.find(canFitCaptions) ?? candidates[0] ?? tallest;
    sections.push(section);
    rackUnitTop -= section.heightRU;
  }
  return sections;
}
