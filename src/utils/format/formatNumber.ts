import type { Localization } from '../../types/localization';
import type { Language, LengthUnit } from '../../types/preferences';

export const METRES_PER_UNIT: Record<LengthUnit, number> = { m: 1, ft: 0.3048 };
const FRACTION_DIGITS: Record<LengthUnit, number> = { m: 2, ft: 1 };

type LengthFormat = Pick<Localization, 'language' | 'lengthUnit'>;

/** Drops trailing zeros and never groups digits, so that the result parses back unambiguously. */
export function formatDecimal(value: number, language: Language, maxFractionDigits = 2): string {
  const text = String(Number(value.toFixed(maxFractionDigits)));
  return language === 'de' ? text.replace('.', ',') : text;
}

/** Returns the number alone, in the user's unit, as a text field shows it. */
export function formatLengthValue(lengthM: number, { language, lengthUnit }: LengthFormat): string {
  return formatDecimal(
    lengthM / METRES_PER_UNIT[lengthUnit],
    language,
    FRACTION_DIGITS[lengthUnit],
  );
}

export function formatLength(lengthM: number, format: LengthFormat): string {
  return `${formatLengthValue(lengthM, format)} ${format.lengthUnit}`;
}

/** Rounds the running total instead of each term, so that the terms add up to their formatted sum. */
export function formatLengthTerms(termsM: readonly number[], format: LengthFormat): string[] {
  const stepM = METRES_PER_UNIT[format.lengthUnit] / 10 ** FRACTION_DIGITS[format.lengthUnit];
  let remainderM = 0;
  return termsM.map((termM) => {
    const roundedM = Math.round((termM + remainderM) / stepM) * stepM;
    remainderM += termM - roundedM;
    return formatLength(roundedM, format);
  });
}
