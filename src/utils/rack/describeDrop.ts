import type { WidthFraction } from '../../types/catalogue';
import type { Localization } from '../../types/localization';
import type { Drop, RackContent, SlotCell } from '../../types/rack';
import { describeRefusal } from './describeIssue';
import { describeRackPosition, describeUnits, getContentName } from './describePosition';

const COLUMN_NAMES = {
  full: [],
  half: ['left', 'right'],
  third: ['left', 'middle', 'right'],
} as const satisfies Record<WidthFraction, readonly string[]>;

/** Returns the position that the drop leads to, in the words of `describePosition`. */
export function describeDrop(drop: Drop, localization: Localization): string {
  if (drop.kind === 'location') return drop.location.name;
  return describeRackPosition(drop.rackCase, drop.footprint, localization);
}

/** Returns a cell's accessibility label, such as "Place at U 8, left". */
export function describeSlotCell(cell: SlotCell, localization: Localization): string {
  const { translate } = localization;
  const { conflict, footprint, target } = cell.drop;
  if (conflict) return describeRefusal(conflict, localization).title;
  const units = describeUnits({ rackUnitTop: cell.unit, heightRU: 1 }, localization);
  const parts: string[] = [translate('rack.placement.slot', { units })];
  const columnName = COLUMN_NAMES[footprint.widthFraction][cell.viewColumnIndex];
  if (columnName) parts.push(translate(`rack.column.${columnName}`));
  if (target.kind === 'shelf') parts.push(getContentName(footprint, localization));
  return parts.join(', ');
}

/** Returns "2 U", "1 U · ½ width", or "Shelf" for a device without rack ears. */
export function describeContentSize(content: RackContent, { translate }: Localization): string {
  if (content.kind === 'rackItem') {
    return translate('common.rackUnits', { count: content.rackItem.heightRU });
  }
  const { rackUnits = 1, widthFraction = 'full' } = content.device ?? {};
  if (rackUnits === 0) return translate('rack.itemKind.shelf');
  const height = translate('common.rackUnits', { count: rackUnits });
  return widthFraction === 'full'
    ? height
    : `${height} · ${translate(`rack.width.${widthFraction}`)}`;
}
