import { createFlypackContent } from '../../../../dev/factories/flypack';
import { printDocuments } from '../../../../dev/factories/pdf';
import { createInstance, createRackCase, createRackItem } from '../../../../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../../../../dev/factories/studio';

it('names each device with its rack unit', async () => {
  const [page] = await printDocuments(['rack'], createFlypackContent());

  expect(page.lines.join(' ')).toContain('U 10 Router');
});

it('marks the following pages of a tall rack as continued', async () => {
  const pages = await printDocuments(['rack'], { rackCases: [createRackCase({ heightRU: 48 })] });

  expect(pages.map(({ lines }) => lines[0])).toEqual([
    'Video case',
    'Video case (continued)',
    'Video case (continued)',
  ]);
});

it('shows every unit of a tall rack once in each view', async () => {
  const pages = await printDocuments(['rack'], { rackCases: [createRackCase({ heightRU: 48 })] });

  const units = pages.flatMap(({ lines }) => lines).filter((line) => /^\d+$/.test(line));
  const expectedUnits = Array.from({ length: 96 }, (_, index) => Math.floor(index / 2) + 1);
  expect(units.map(Number).sort((first, second) => first - second)).toEqual(expectedUnits);
});

it('says that a case is flipped', async () => {
  const [page] = await printDocuments(['rack'], { rackCases: [createRackCase({ flipped: true })] });

  expect(page.lines).toContain('From the front (case flipped: its rear)');
});

it('names all devices of a drawer that holds more than one page can list', async () => {
  const names = Array.from({ length: 40 }, (_, index) => `Spare ${index + 1}`);

  const pages = await printDocuments(['rack'], {
    rackCases: [createRackCase({ id: 'case' })],
    rackItems: [createRackItem('case', { id: 'drawer', kind: 'drawer' })],
    instances: names.map((name) => createInstance(name, 'generic-di-box', { shelfId: 'drawer' })),
  });

  expect(pages.flatMap(({ lines }) => lines).filter((line) => line.startsWith('Spare'))).toEqual(
    names,
  );
});

it('names a device that a merge has left above the top of its case', async () => {
  const [page] = await printDocuments(['rack'], {
    rackCases: [createRackCase({ id: 'case', heightRU: 4 })],
    instances: [
      createInstance('Router', STUDIO_DEVICE_IDS.router, { caseId: 'case', rackUnitTop: 9 }),
    ],
  });

  expect(page.lines).toContain('Router');
});
