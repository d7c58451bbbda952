import { createLocalization } from '../../../dev/factories/localization';
import { parseStockFile } from './parseStockFile';

const HEADER = 'Type,Length,Quantity\n';

function parseText(text, localization = createLocalization()) {
  return parseStockFile(new Uint8Array(Buffer.from(text)), localization);
}

describe('reads 4 BNC cables of 7.5 m', () => {
  it.each([
    ['from commas', `${HEADER}BNC,7.5,4`],
    ['from semicolons and a decimal comma', 'Typ;Länge;Anzahl\r\nBNC;7,5m;4\r\n'],
    ['from tabs', 'Cable\tLength\tQty\nBNC\t7.5 m\t4'],
    ['under titles in any case and order', 'MENGE;Regal;kabeltyp;LAENGE\n4;B2;BNC;7,5'],
    ['below a title', 'Lager, Halle 2, Januar\n\nTyp;Länge;Anzahl\nBNC;7,5;4'],
    ['between empty rows', `${HEADER}\n,,\nBNC,7.5,4\n , ,\n`],
    ['with the unit in the title', 'Type,Length (cm),Quantity\nBNC,750,4'],
    ['with the unit in a row of its own', `${HEADER},cm,pcs\nBNC,750,4`],
    ['with a unit that overrides the title', 'Type,Length (ft),Quantity\nBNC,7.5 m,4'],
    ['with the length in the name', 'Item,Count\nBNC 7.5 m,4'],
    ['with a unit after the quantity', `${HEADER}BNC,7.5,4 Stk.`],
    ['with the type as a section heading', `${HEADER}BNC,,\n,7.5,4`],
    ['under a second header', `${HEADER}Quantity,Type,Length\n4,BNC,7.5`],
  ])('%s', (_title, text) => {
    expect(parseText(text).value).toMatchObject({
      entries: [{ name: 'BNC', lengthM: 7.5, quantity: 4 }],
      unreadableLines: [],
    });
  });
});

describe('text encodings', () => {
  const TEXT = 'Typ;Länge;Anzahl\nKaltgeräte;2;4';

  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${TEXT}`)],
    ['UTF-16 LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ])('reads %s', (_encoding, bytes) => {
    const { entries } = parseStockFile(bytes, createLocalization()).value;

    expect(entries[0].name).toBe('Kaltgeräte');
  });

  it('reads Windows-1252 whose first umlaut follows 20 KB of ASCII', () => {
    const asciiRows = 'BNC video cable,2,4\n'.repeat(1000);
    const bytes = Buffer.from(`${HEADER}${asciiRows}Kaltgeräte,2,4`, 'latin1');

    const { entries } = parseStockFile(bytes, createLocalization()).value;

    expect(entries.at(-1).name).toBe('Kaltgeräte');
  });
});

it('reads a bare length in the unit of the user', () => {
  const { entries } = parseText(`${HEADER}BNC,25,1`, createLocalization('en', 'ft')).value;

  expect(entries[0].lengthM).toBe(7.62);
});

it('lists headings, repeated headers and totals as skipped', () => {
  const { skippedLines } = parseText(`${HEADER}Video,,\nBNC,2,4\n${HEADER}Total,,4`).value;

  expect(skippedLines.map(({ lineNumber }) => lineNumber)).toEqual([2, 4, 5]);
});

it.each([
  ['BNC,long,4', /^Length: Enter a length/],
  ['BNC,,4', /^Length: No value/],
  [',2,4', /^Cable type: No value/],
  ['BNC,2,-1', /^Quantity: Enter a value from 0/],
  ['BNC,2,1.5', /^Quantity: Enter a whole number/],
  ['BNC,7,5,4', /^More cells than column titles/],
])('lists "%s" with its line and cause', (line, cause) => {
  expect(parseText(`Stock\n${HEADER}\n${line}`).value).toMatchObject({
    entries: [],
    unreadableLines: [{ lineNumber: 4, cause: expect.stringMatching(cause) }],
  });
});

it('reads 20,000 rows', () => {
  expect(parseText(HEADER + 'BNC,2,1\n'.repeat(20_000)).value.entries).toHaveLength(20_000);
});

it.each([
  ['an empty file', '', /column titles for cable type/],
  ['a file without a header', 'BNC,2,4', /column titles for cable type/],
  ['a header without rows', HEADER, /no rows/],
  ['an open quotation mark', `${HEADER}"BNC,2,4\nXLR,5,1`, /^Line 2 has a stray/],
  ['20,001 rows', HEADER + 'BNC,2,1\n'.repeat(20_001), /more than 20,000 rows/],
])('refuses %s', (_title, text, message) => {
  expect(parseText(text).message).toMatch(message);
});
