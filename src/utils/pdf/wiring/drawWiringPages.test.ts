import { printDocuments } from '../../../../dev/factories/pdf';
import { createCable, createInstance } from '../../../../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../../../../dev/factories/studio';

function printTwoRouters(secondFields) {
  return printDocuments(['wiring'], {
    instances: [
      createInstance('First', STUDIO_DEVICE_IDS.router),
      createInstance('Second', STUDIO_DEVICE_IDS.router, { canvasYMm: 150, ...secondFields }),
    ],
    cables: [createCable('First/sdi-out-1', 'Second/sdi-in-1')],
  });
}

it('prints the cable number at both ends', async () => {
  const [page] = await printTwoRouters({});

  expect(page.lines.filter((line) => line === 'V001')).toHaveLength(2);
});

it('prints distant devices on separate sheets after an overview, with no empty sheet', async () => {
  const pages = await printTwoRouters({ canvasXMm: 20_000 });

  expect(pages.map(({ lines }) => lines[0])).toEqual([
    'Wiring drawing · Overview of the sheets',
    'Wiring drawing · Sheet 1 of 2',
    'Wiring drawing · Sheet 2 of 2',
  ]);
});

it('refers each end of a cable between sheets to the other sheet', async () => {
  const [, firstSheet, secondSheet] = await printTwoRouters({ canvasXMm: 20_000 });

  expect(firstSheet.lines.join(' ')).toContain('V001 → 2');
  expect(secondSheet.lines.join(' ')).toContain('V001 → 1');
});

it('names the socket of a hidden panel beneath the cable number', async () => {
  const [page] = await printTwoRouters({ visiblePanelSides: ['front'] });

  expect(page.lines.join(' ')).toContain('V001 SDI IN 1');
});
