import { findBestLanguageTag } from 'react-native-localize';

import { localeService } from './localeService';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

it('returns the best supported language', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'de', isRTL: false });

  expect(localeService.getLanguage()).toBe('de');
});

it('falls back to English when no system language is supported', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(localeService.getLanguage()).toBe('en');
});
