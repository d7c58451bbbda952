import { localizeModel, localizeName } from './localizeName';

it.each([
  ['en', 'Headphones'],
  ['de', 'Kopfhörer'],
])('returns the %s model name', (language, expected) => {
  expect(localizeModel({ model: 'Headphones', modelDe: 'Kopfhörer' }, language)).toBe(expected);
});

it('uses the English name in German where no German name is set', () => {
  expect(localizeName({ name: 'BNC' }, 'de')).toBe('BNC');
});
