import type { TFunction } from 'i18next';

import type { Language, LengthUnit } from './preferences';

/** Everything that pure code needs to produce text for the user. */
export interface Localization {
  translate: TFunction;
  language: Language;
  lengthUnit: LengthUnit;
}
