import { findBestLanguageTag, getCountry } from 'react-native-localize';

import { LANGUAGES } from '../../types/preferences';
import type { LocaleService } from '../../types/services';

export const localeService: LocaleService = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  getCountryCode: getCountry,
};
