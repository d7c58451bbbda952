import fc from 'fast-check';

import { wrapText } from './textLines';

/** Every character is 1 mm wide. */
function wrapToWidth(text, maxWidthMm) {
  const fonts = { measureTextMm: (part) => part.length };
  return wrapText(fonts, text, { fontName: 'sans', sizeMm: 3 }, maxWidthMm).map(
    (line) => line.text,
  );
}

it('breaks between words', () => {
  expect(wrapToWidth('Gallery monitor left', 15)).toEqual(['Gallery monitor', 'left']);
});

it('breaks after a hyphen', () => {
  expect(wrapToWidth('Streaming-Encoder', 12)).toEqual(['Streaming-', 'Encoder']);
});

it('breaks a word that is wider than a line', () => {
  expect(wrapToWidth('Kreuzschiene', 5)).toEqual(['Kreuz', 'schie', 'ne']);
});

it('keeps the line breaks of the text', () => {
  expect(wrapToWidth('Left\r\nRight', 20)).toEqual(['Left', 'Right']);
});

it('loses no character other than spaces', () => {
  const removeSpaces = (text) => text.replaceAll(' ', '');
  const property = fc.property(
    fc.string({ maxLength: 80 }),
    fc.integer({ min: 1, max: 20 }),
    (text, widthMm) => removeSpaces(wrapToWidth(text, widthMm).join('')) === removeSpaces(text),
  );

  fc.assert(property, { seed: 1 });
});
