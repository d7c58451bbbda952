import { createLocalization } from '../../../dev/factories/localization';
import { parseStockLengthM, parseStockQuantity } from './parseStockFields';

const localization = createLocalization();

it.each([
  ['1.6 ft', 0.5],
  ['9.8 ft', 3],
  ['16.4 ft', 5],
  ['164 ft', 50],
])('reads %s as the listed length of %d m', (text, lengthM) => {
  expect(parseStockLengthM(text, localization).value).toBe(lengthM);
});

it.each([
  ['25 ft', 7.62],
  ['2.99 m', 2.99],
])('reads %s literally', (text, lengthM) => {
  expect(parseStockLengthM(text, localization).value).toBe(lengthM);
});

it.each(['1,200', '1.200', '1\u00a0200'])('reads the quantity %s as 1200', (text) => {
  expect(parseStockQuantity(text, localization).value).toBe(1200);
});

it('refuses a quantity that may be 12 or 12000', () => {
  expect(parseStockQuantity('12.000', localization).message).toMatch(/two ways/);
});
