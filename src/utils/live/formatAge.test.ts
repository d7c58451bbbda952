import { createLocalization } from '../../../dev/factories/localization';
import { formatAge } from './formatAge';

it.each([
  [-500, '0 s ago'],
  [59_999, '59 s ago'],
  [60_000, '1 min ago'],
  [7_200_000, '2 h ago'],
])('formats %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(ageMs, createLocalization())).toBe(expectedText);
});
