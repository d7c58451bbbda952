import { createCsvFile } from './createCsvFile';

function formatRow(cells, language = 'en') {
  const table = { columns: [{ title: 'A' }, { title: 'B' }], rows: [cells] };
  return Buffer.from(createCsvFile('List', table, language).bytes).toString('utf8');
}

it('writes UTF-8 with a byte order mark and CRLF', () => {
  expect(formatRow(['Bühne', '75 Ω'])).toBe('\uFEFFA,B\r\nBühne,75 Ω\r\n');
});

it('separates German cells with semicolons', () => {
  expect(formatRow(['BNC', '0,5'], 'de')).toContain('BNC;0,5');
});

it('quotes delimiters and quotation marks', () => {
  expect(formatRow(['Left, top', '19" rack'])).toContain('"Left, top","19"" rack"');
});

it.each(['=1+1', '+48 V', '-10 dB', '@stage', '=A1\nnote'])('keeps %j as text', (cell) => {
  expect(formatRow([cell, ''])).toContain(`"'${cell}"`);
});
