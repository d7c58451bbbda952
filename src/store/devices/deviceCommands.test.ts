import { createInstance } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { createWiredStudio, STUDIO_DEVICE_IDS } from '../../../dev/factories/studio';
import { undoEdit } from '../core/commitChanges';
import { getOpenGraph } from '../core/selectors';
import {
  addDevices,
  arrangeDevices,
  deleteInstance,
  duplicateInstance,
  updateInstance,
} from './deviceCommands';

const { camera12g, router } = STUDIO_DEVICE_IDS;

it('adds several devices as one undo step', async () => {
  const store = await createTestStore();
  addDevices(store, [{ catalogueDeviceId: camera12g, count: 3 }]);
  expect(getOpenGraph(store).instances.size).toBe(3);

  undoEdit(store);

  expect(getOpenGraph(store).instances.size).toBe(0);
});

it('records added models once each, the latest first', async () => {
  const store = await createTestStore();

  for (const catalogueDeviceId of [router, camera12g, router]) {
    addDevices(store, [{ catalogueDeviceId, count: 2 }]);
  }

  expect(store.getState().preferences.recentDeviceIds).toEqual([router, camera12g]);
});

it('asks the canvas to reveal an added device', async () => {
  const store = await createTestStore();

  const [instance] = addDevices(store, [{ catalogueDeviceId: router, count: 1 }]);

  expect(store.getState().workspace.revealRequest).toEqual([
    { kind: 'device', instanceId: instance?.id },
  ]);
});

it('deletes the cables of a deleted device', async () => {
  const store = await createTestStore(createWiredStudio());

  deleteInstance(store, 'Camera');

  expect([...getOpenGraph(store).cables.keys()]).toEqual(['D001']);
});

it('duplicates a device without its cables', async () => {
  const store = await createTestStore(createWiredStudio());

  duplicateInstance(store, 'Router');

  const { instances, cables } = getOpenGraph(store);
  expect([instances.size, cables.size]).toEqual([4, 2]);
});

it('moves a device that a newly visible panel would cover', async () => {
  const store = await createTestStore({
    instances: [
      createInstance('upper', router),
      createInstance('lower', router, { canvasYMm: 90 }),
    ],
  });

  updateInstance(store, 'upper', { visiblePanelSides: ['front', 'rear'] });

  expect(getOpenGraph(store).instances.get('lower')?.canvasYMm).toBeGreaterThan(2 * 43.7 + 30);
});

it('reports that a second Arrange moves nothing', async () => {
  const store = await createTestStore(createWiredStudio());

  const results = [arrangeDevices(store), arrangeDevices(store)];

  expect(results).toEqual([{ hasMovedDevices: true }, { hasMovedDevices: false }]);
});
