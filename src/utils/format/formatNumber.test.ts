import { formatLength } from './formatNumber';

it('writes a decimal comma in German', () => {
  expect(formatLength(0.819, { language: 'de', lengthUnit: 'm' })).toBe('0,82 m');
});

it('converts to feet without trailing zeros', () => {
  expect(formatLength(7.62, { language: 'en', lengthUnit: 'ft' })).toBe('25 ft');
});
