import type { Localization } from '../../types/localization';
import { formatLengthValue, METRES_PER_UNIT } from '../format/formatNumber';
import { acceptInput, parseLengthM, parseNumber, type ParseResult } from '../format/parseInput';

export const QUANTITY_RANGE = { minimum: 0, maximum: 99_999, isInteger: true };
/** Every length in a packing list is a multiple of this. */
const PACK_LENGTH_STEP_M = 0.5;
const TOLERANCE_FT = 1e-4;
/** A quantity is whole, so "1.200" is 1200. "12.000" may still be 12, and is left to be refused. */
const GROUPED_QUANTITY_PATTERN = /^([1-9]\d?)(?:[\s'’]|[.,](?!000))(\d{3})$/;

/** The lists show 5 m as "16.4 ft". Read literally, that is 4.9987 m and would count as 3 m. */
function restorePackLengthM(lengthM: number): number {
  const packLengthM = Math.round(lengthM / PACK_LENGTH_STEP_M) * PACK_LENGTH_STEP_M;
  const displayedFt = Number(formatLengthValue(packLengthM, { language: 'en', lengthUnit: 'ft' }));
  return Math.abs(lengthM / METRES_PER_UNIT.ft - displayedFt) < TOLERANCE_FT
    ? packLengthM
    : lengthM;
}

export function parseStockLengthM(text: string, localization: Localization): ParseResult<number> {
  const result = parseLengthM(text, localization);
  return result.isValid ? acceptInput(restorePackLengthM(result.value)) : result;
}

export function parseStockQuantity(text: string, localization: Localization): ParseResult<number> {
  const digits = text.trim().replace(GROUPED_QUANTITY_PATTERN, '$1$2');
  return parseNumber(digits, QUANTITY_RANGE, localization);
}
