import { formatLength, formatLengthTerms } from './formatNumber';

it('writes a decimal comma in German', () => {
  expect(formatLength(0.819, { language: 'de', lengthUnit: 'm' })).toBe('0,82 m');
});

it('converts to feet without trailing zeros', () => {
  expect(formatLength(7.62, { language: 'en', lengthUnit: 'ft' })).toBe('25 ft');
});

it('rounds the terms of a length so that they add up to its rounded total', () => {
  const terms = formatLengthTerms([0.4445, 0.3, 0.07445], { language: 'en', lengthUnit: 'm' });

  expect(terms).toEqual(['0.44 m', '0.3 m', '0.08 m']);
});
