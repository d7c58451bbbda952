import { createLocalization } from '../../../dev/factories/localization';
import { formatAge } from './formatAge';

it.each([
  [-500, '0\u00a0s\u00a0ago'],
  [59_999, '59\u00a0s\u00a0ago'],
  [60_000, '1\u00a0min\u00a0ago'],
  [7_200_000, '2\u00a0h\u00a0ago'],
])('formats %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(ageMs, createLocalization())).toBe(expectedText);
});
