import { createCustomDevice } from '../../../dev/factories/devices';
import { createGraph } from '../../../dev/factories/graph';
import { createInstance, createRackCase, createRackItem } from '../../../dev/factories/records';
import { findRackIssue, listRackIssues } from './listRackIssues';

/** The shelf is 450.84 mm wide between the rails, and 600 mm deep. */
function createShelfGraph({ widthMm = 200, heightMm = 40, depthMm, count = 1, heightRU = 1 }) {
  const device = createCustomDevice('box', { rackUnits: 0, depthMm });
  const panels = device.panels.map((panel) => ({ ...panel, widthMm, heightMm }));
  return createGraph({
    customDevices: [{ ...device, panels }],
    rackCases: [createRackCase({ id: 'case', depthMm: 600 })],
    rackItems: [createRackItem('case', { id: 'shelf', rackUnitTop: 6, heightRU })],
    instances: Array.from({ length: count }, (_, index) =>
      createInstance(`box-${index}`, 'box', { shelfId: 'shelf' }),
    ),
  });
}

it('warns of a device that is taller than its shelf', () => {
  const graph = createShelfGraph({ heightMm: 100, heightRU: 2 });

  expect(listRackIssues(graph)).toMatchObject([{ kind: 'tooTall', requiredHeightRU: 3 }]);
});

it('accepts a device that fits lying on its side', () => {
  expect(listRackIssues(createShelfGraph({ widthMm: 40, heightMm: 160 }))).toEqual([]);
});

it('warns of a device that is wider than the space between the rails', () => {
  expect(listRackIssues(createShelfGraph({ widthMm: 460 }))).toMatchObject([{ kind: 'tooWide' }]);
});

it('accepts devices that fit in two rows', () => {
  expect(listRackIssues(createShelfGraph({ depthMm: 300, count: 4 }))).toEqual([]);
});

it('warns once when the devices need more area than the shelf has', () => {
  const graph = createShelfGraph({ depthMm: 300, count: 5 });

  expect(listRackIssues(graph)).toMatchObject([{ kind: 'overfilled', occupant: { id: 'shelf' } }]);
});

it('reports an overfilled shelf for each of its devices', () => {
  const graph = createShelfGraph({ depthMm: 300, count: 5 });

  expect(findRackIssue(graph, 'box-0').kind).toBe('overfilled');
});
