import { createFlypackContent } from '../../../../dev/factories/flypack';
import { createLocalization } from '../../../../dev/factories/localization';
import { printDocuments } from '../../../../dev/factories/pdf';
import { createInstance, createStockItem } from '../../../../dev/factories/records';
import { createWiredStudio } from '../../../../dev/factories/studio';

const NAMES = Array.from({ length: 40 }, (_, index) => `Player ${index + 1}`);
const LONG_LIST = { instances: NAMES.map((name) => createInstance(name, 'generic-laptop')) };

it('prints the shortfall below the packing list', async () => {
  const stockItems = [createStockItem({ lengthM: 2, quantity: 1 })];

  const [page] = await printDocuments(['packing'], createFlypackContent({ stockItems }));

  expect(page.lines).toContain('Missing: 2 × BNC 2 m');
});

it('prints lengths in the chosen unit', async () => {
  const localization = createLocalization('en', 'ft');

  const [page] = await printDocuments(['requirements'], createFlypackContent(), { localization });

  expect(page.lines).toEqual(expect.arrayContaining(['Length (ft)', '6.6']));
});

it('names the location that unconfirmed lengths depend on', async () => {
  const [page] = await printDocuments(['requirements'], createWiredStudio());

  expect(page.lines[1]).toMatch(/^2 .*Room/);
});

it('prints every row of a long list once', async () => {
  const pages = await printDocuments(['devices'], LONG_LIST);

  const lines = pages.flatMap((page) => page.lines);
  expect(lines.filter((line) => line.startsWith('Player'))).toEqual(NAMES);
});

it('repeats the title and the table header on a following page', async () => {
  const pages = await printDocuments(['devices'], LONG_LIST);

  expect(pages[1].lines.slice(0, 3)).toEqual(['Device list (continued)', 'Name', 'Model']);
});

it('leaves out a column that is empty in every row', async () => {
  const [page] = await printDocuments(['patch'], createFlypackContent());

  expect(page.lines).not.toContain('Remarks');
});

it('continues a note that is taller than a page', async () => {
  const note = Array(100).fill('check').join('\n');
  const instances = [createInstance('Player', 'generic-laptop', { note })];

  const pages = await printDocuments(['devices'], { instances });

  expect(pages).toHaveLength(2);
  expect(pages.flatMap(({ lines }) => lines).filter((line) => line === 'check')).toHaveLength(100);
});

it('prints Ω in a cable number, although the monospaced font lacks it', async () => {
  const content = createFlypackContent();
  content.cables[0].cableNumber = '75Ω';

  const [page] = await printDocuments(['patch'], content);

  expect(page.lines.join('')).toContain('75Ω');
});
