import { createLocalization } from '../../../dev/factories/localization';
import { formatEditTime } from './formatEditTime';

const now = new Date(2027, 0, 1, 10, 0);

it.each([
  ['Today,\u00a009:12', 'en', new Date(2027, 0, 1, 9, 12)],
  ['Yesterday', 'en', new Date(2026, 11, 31, 23, 59)],
  ['3 Dec 2026', 'en', new Date(2026, 11, 3)],
  ['03.12.2026', 'de', new Date(2026, 11, 3)],
])('writes "%s" for language %s', (expected, language, date) => {
  expect(formatEditTime(date, now, createLocalization(language))).toBe(expected);
});
