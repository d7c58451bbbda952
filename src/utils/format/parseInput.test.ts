import { createLocalization } from '../../../dev/factories/localization';
import { parseLengthM, parseName, parseNumber } from './parseInput';

const english = createLocalization();

describe('parseName', () => {
  it('accepts 80 characters', () => {
    expect(parseName('a'.repeat(80), english).isValid).toBe(true);
  });

  it('rejects 81 characters', () => {
    expect(parseName('a'.repeat(81), english).message).toBe('Use 80 characters at most.');
  });

  it('rejects a name of spaces', () => {
    expect(parseName('  ', english).message).toBe('Enter a name.');
  });

  it('collapses pasted white space', () => {
    expect(parseName(' Studio\n A ', english).value).toBe('Studio A');
  });
});

describe('parseLengthM', () => {
  it.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['7,5m', 7.5],
    [' 25 FT ', 7.62],
    ['50 cm', 0.5],
    ['0.750', 0.75],
  ])('reads "%s" as %d m', (text, expectedM) => {
    expect(parseLengthM(text, english).value).toBe(expectedM);
  });

  it("reads a bare number in the user's unit", () => {
    expect(parseLengthM('10', createLocalization('en', 'ft')).value).toBe(3.048);
  });

  it.each([
    ['-2', 'at least 0.05 m'],
    ['0', 'at least 0.05 m'],
    ['long', 'such as 7.5 m'],
    ['1e3', 'such as 7.5 m'],
    ['', 'Enter a number'],
    ['1,250', 'two ways'],
    ['999999', 'at most'],
  ])('rejects "%s"', (text, expectedMessage) => {
    expect(parseLengthM(text, english).message).toContain(expectedMessage);
  });
});

describe('parseNumber', () => {
  const range = { minimum: 1, maximum: 48, isInteger: true };

  it('names the range of a value outside it', () => {
    expect(parseNumber('49', range, english).message).toBe('Enter a value from 1 to 48.');
  });

  it('rejects a fraction where an integer is required', () => {
    expect(parseNumber('2,5', range, english).message).toBe('Enter a whole number.');
  });
});
