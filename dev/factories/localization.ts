import type { Localization } from '../../src/types/localization';
import type { Language, LengthUnit } from '../../src/types/preferences';
import { createI18n } from '../../src/utils/i18n/createI18n';

export function createLocalization(
  language: Language = 'en',
  lengthUnit: LengthUnit = 'm',
): Localization {
  return { translate: createI18n(language).t, language, lengthUnit };
}
