import { decodeText } from './decodeText';

const TEXT = 'Typ;Länge;Stück\nXLR;25 Fuß;2';

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe(TEXT);
});

it('decodes the quotation marks of Windows-1252', () => {
  expect(decodeText(Uint8Array.of(0x84, 0x53, 0xfc, 0x64, 0x93))).toBe('„Süd“');
});
