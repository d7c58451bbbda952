import { createFlypackContent } from '../../../dev/factories/flypack';
import { createLocalization } from '../../../dev/factories/localization';
import { printDocuments } from '../../../dev/factories/pdf';
import { DOCUMENT_KINDS } from '../../types/pdf';

async function printSetupName(name) {
  const [page] = await printDocuments(['devices'], { setup: { name } });
  return page.lines;
}

it.each([
  ['A4', 595, 842],
  ['A3', 842, 1191],
])('prints drawings in landscape and lists in portrait on %s', async (paperSize, short, long) => {
  const pages = await printDocuments(['rack', 'wiring', 'patch'], {}, { paperSize });

  expect(pages.map(({ size }) => size)).toEqual([
    [long, short],
    [long, short],
    [short, long],
  ]);
});

it('gives each document of an empty setup one page that says so', async () => {
  const pages = await printDocuments(['rack', 'labels'], {});

  expect(pages.map(({ lines }) => lines.slice(0, 2))).toEqual([
    ['Rack plan', 'No cases yet'],
    ['Cable labels', 'No cables yet'],
  ]);
});

it('numbers the pages through all documents', async () => {
  const pages = await printDocuments(['rack', 'patch'], createFlypackContent());

  expect(pages.map(({ lines }) => lines.at(-1))).toEqual([
    'Page 1 of 3',
    'Page 2 of 3',
    'Page 3 of 3',
  ]);
});

it.each([
  ['en', 'Mar 5, 2027'],
  ['de', '05.03.2027'],
])('prints the date on every page in language %s', async (language, expectedDate) => {
  const pages = await printDocuments(
    DOCUMENT_KINDS,
    {},
    { localization: createLocalization(language) },
  );

  expect(pages.filter(({ lines }) => lines.includes(expectedDate))).toHaveLength(7);
});

it('prints the author and the revision', async () => {
  const [page] = await printDocuments(['rack'], { setup: { author: 'Jana Weiß', revision: 'B' } });

  expect(page.lines.join(' ')).toContain('Author Jana Weiß Revision B');
});

it('leaves out the author and revision fields when they are not set', async () => {
  const [page] = await printDocuments(['rack'], {});

  expect(page.lines.join(' ')).not.toMatch(/Author|Revision/);
});

it('prints umlauts, quotation marks, arrows and Ω', async () => {
  expect(await printSetupName('Bühne „Süd“ → 75 Ω')).toContain('Bühne „Süd“ → 75 Ω');
});

it('prints every ASCII character as text, including PDF syntax', async () => {
  const name = String.fromCharCode(...Array.from({ length: 94 }, (_, index) => 33 + index));

  expect((await printSetupName(name)).join('')).toContain(name);
});

it('prints more distinct characters than a 7-bit glyph code can number', async () => {
  const listCodes = (first, length) => Array.from({ length }, (_, index) => first + index);
  const name = String.fromCharCode(...listCodes(0x21, 94), ...listCodes(0xc0, 64));

  expect((await printSetupName(name)).join('')).toContain(name);
});

it('replaces each character that the fonts lack with a question mark', async () => {
  expect((await printSetupName('Studio東京🎥1')).join('')).toContain('Studio???1');
});

it('prints an 80-character device name whole in every document that names devices', async () => {
  const name = 'Abcdefghij'.repeat(8);
  const content = createFlypackContent();
  content.instances[1].name = name;

  for (const kind of ['rack', 'wiring', 'patch', 'devices', 'labels']) {
    const pages = await printDocuments([kind], content);
    expect(pages.flatMap(({ lines }) => lines).join('')).toContain(name);
  }
});
