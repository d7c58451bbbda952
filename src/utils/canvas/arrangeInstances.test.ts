import { createGraph } from '../../../dev/factories/graph';
import { createInstance, createRackCase } from '../../../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../../../dev/factories/studio';
import { arrangeInstances } from './arrangeInstances';
import { layoutDevice } from './layoutDevice';
import { getBounds, intersectsRect } from './rects';

const { camera12g, router } = STUDIO_DEVICE_IDS;
const graph = createGraph({
  rackCases: [createRackCase({ id: 'case' })],
  instances: [
    createInstance('A lower', router, { caseId: 'case', rackUnitTop: 1 }),
    createInstance('B camera', camera12g),
    createInstance('C upper', router, { caseId: 'case', rackUnitTop: 8 }),
    createInstance('D orphan', router, { caseId: 'deleted', rackUnitTop: 3 }),
  ],
});

function getArrangedBounds(...ids: string[]) {
  const instances = arrangeInstances(graph).filter(({ id }) => ids.includes(id));
  return getBounds(instances.map((instance) => layoutDevice(instance, graph.catalogue).bounds));
}

it('stacks a case from its highest unit down', () => {
  expect(getArrangedBounds('C upper').yMm).toBeLessThan(getArrangedBounds('A lower').yMm);
});

it("keeps a location's devices apart from a case's", () => {
  expect(
    intersectsRect(
      getArrangedBounds('A lower', 'C upper'),
      getArrangedBounds('B camera', 'D orphan'),
    ),
  ).toBe(false);
});

it('includes a device whose case no longer exists', () => {
  expect(arrangeInstances(graph).map(({ id }) => id)).toContain('D orphan');
});
