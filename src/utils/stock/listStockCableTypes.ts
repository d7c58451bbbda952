import type { CableType } from '../../types/cabling';
import type { RecordTables } from '../../types/records';
import { findCableType, listCableTypes } from '../catalogue/cablingTypes';

export const DEFAULT_CABLE_TYPE_ID = 'bnc';
const COMMON_CABLE_TYPE_IDS = [
  DEFAULT_CABLE_TYPE_ID,
  'xlr',
  'hdmi',
  'ethernet',
  'ethercon',
  'jack-trs',
  'usb-c',
];

/** Lists the types that can be stocked: those in stock, the most common ones, then the rest. */
export function listStockCableTypes(stockItems: RecordTables['stockItem']): CableType[] {
  const cableTypeIds = new Set([
    ...Array.from(stockItems.values(), ({ cableTypeId }) => cableTypeId),
    ...COMMON_CABLE_TYPE_IDS,
    ...listCableTypes().map(({ id }) => id),
  ]);
  return [...cableTypeIds]
    .flatMap((id) => findCableType(id) ?? [])
    .filter(({ isPacked }) => isPacked);
}
