import type { Localization } from '../../types/localization';
import { MAX_NAME_LENGTH } from '../../types/records';
import { formatDecimal, formatLength, METRES_PER_UNIT } from './formatNumber';

/** `message` is translated and belongs beside the field. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export interface NumberRange {
  minimum: number;
  maximum: number;
  isInteger?: boolean;
}

const MAX_NOTE_LENGTH = 500;
const MIN_LENGTH_M = 0.05;
const MAX_LENGTH_M = 100_000;

const DECIMAL_PATTERN = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)$/;
/** "1.250" and "1,250" are 1250 in one language and 1.25 in the other. */
const AMBIGUOUS_DECIMAL_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const INPUT_UNITS = [
  { metresPerUnit: METRES_PER_UNIT.m, suffixes: ['m', 'meter', 'meters', 'metre', 'metres'] },
  {
    metresPerUnit: METRES_PER_UNIT.ft,
    suffixes: ['ft', 'ft.', 'foot', 'feet', 'fuß', "'", '’', '′'],
  },
  { metresPerUnit: 0.01, suffixes: ['cm'] },
  { metresPerUnit: 0.001, suffixes: ['mm'] },
];

export function acceptInput<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(message: string): ParseResult<never> {
  return { isValid: false, message };
}

/** Accepts 1 to 80 characters after trimming. */
export function parseName(text: string, { translate }: Localization): ParseResult<string> {
  const name = text.replace(/\s+/g, ' ').trim().normalize();
  if (name === '') return rejectInput(translate('input.nameEmpty'));
  if ([...name].length > MAX_NAME_LENGTH) {
    return rejectInput(translate('input.nameTooLong', { maximum: MAX_NAME_LENGTH }));
  }
  return acceptInput(name);
}

export function parseNote(text: string, { translate }: Localization): ParseResult<string> {
  const note = text.trim();
  if (note.length <= MAX_NOTE_LENGTH) return acceptInput(note);
  return rejectInput(translate('input.nameTooLong', { maximum: MAX_NOTE_LENGTH }));
}

/** Reads blank text as undefined, and any other text with `parse`. */
export function parseOptional<Value>(
  text: string,
  parse: (text: string, localization: Localization) => ParseResult<Value>,
  localization: Localization,
): ParseResult<Value | undefined> {
  return text.trim() === '' ? acceptInput(undefined) : parse(text, localization);
}

/** Accepts a decimal comma or point in either language. */
function parseDecimal(text: string, { translate }: Localization): ParseResult<number> {
  const digits = text.trim();
  if (!DECIMAL_PATTERN.test(digits)) return rejectInput(translate('input.notANumber'));
  if (AMBIGUOUS_DECIMAL_PATTERN.test(digits)) {
    return rejectInput(translate('input.ambiguousNumber', { text: digits }));
  }
  return acceptInput(Number(digits.replace(',', '.')));
}

export function parseNumber(
  text: string,
  range: NumberRange,
  localization: Localization,
): ParseResult<number> {
  const { translate, language } = localization;
  const result = parseDecimal(text, localization);
  if (!result.isValid) return result;
  if (range.isInteger && !Number.isInteger(result.value)) {
    return rejectInput(translate('input.notAnInteger'));
  }
  if (result.value < range.minimum || result.value > range.maximum) {
    const minimum = formatDecimal(range.minimum, language);
    const maximum = formatDecimal(range.maximum, language);
    return rejectInput(translate('input.outOfRange', { minimum, maximum }));
  }
  return result;
}

/** Accepts "7,5", "7.5 m", "50 cm" or "25 ft". A bare number is in the user's unit. */
export function parseLengthM(text: string, localization: Localization): ParseResult<number> {
  const { translate, lengthUnit } = localization;
  const suffixIndex = text.search(/[^-+\d.,\s]|$/);
  const suffix = text.slice(suffixIndex).trim().toLowerCase() || lengthUnit;
  const unit = INPUT_UNITS.find(({ suffixes }) => suffixes.includes(suffix));
  if (!unit) return rejectInput(translate('input.notALength'));

  const result = parseDecimal(text.slice(0, suffixIndex), localization);
  if (!result.isValid) return result;
  const lengthM = Number((result.value * unit.metresPerUnit).toFixed(6));
  if (lengthM < MIN_LENGTH_M) {
    return rejectInput(
      translate('input.lengthTooShort', { minimum: formatLength(MIN_LENGTH_M, localization) }),
    );
  }
  if (lengthM > MAX_LENGTH_M) {
    return rejectInput(
      translate('input.lengthTooLong', { maximum: formatLength(MAX_LENGTH_M, localization) }),
    );
  }
  return acceptInput(lengthM);
}
