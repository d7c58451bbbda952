// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../../types/preferences';
import { ENGLISH_MESSAGES } from './englishMessages';
import { GERMAN_MESSAGES } from './germanMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}

/** A key starts with the name of its file in `assets/locales`: `rack.addCase`. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: ENGLISH_MESSAGES }, de: { translation: GERMAN_MESSAGES } },
    initAsync: false,
    // The output is never HTML, so escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
