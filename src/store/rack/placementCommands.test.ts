import type { SetupContent } from '../../../dev/factories/graph';
import { createMountedInstance, createRackContent } from '../../../dev/factories/rack';
import {
  createInstance,
  createLocation,
  createRackCase,
  createRackItem,
} from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import type { PlacementTarget, SlotTarget } from '../../types/rack';
import { describePosition } from '../../utils/rack/describePosition';
import { undoEdit } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import {
  deleteRackItem,
  placeSubject,
  removeFromCase,
  resizeRackItem,
  setMountingSide,
} from './placementCommands';

function createStore(content: SetupContent) {
  return createTestStore(createRackContent(content));
}

function createSlot(rackUnitTop: number, fields?: Partial<SlotTarget>): SlotTarget {
  return { kind: 'slot', caseId: 'case', rackUnitTop, ...fields };
}

function placeDevice(store: AppStore, target: PlacementTarget) {
  return placeSubject(store, { kind: 'device', instanceId: 'device' }, target);
}

function getPosition(store: AppStore) {
  const graph = getOpenGraph(store);
  return describePosition(graph, graph.instances.get('device')!, { translate: store.i18n.t });
}

describe('placeSubject', () => {
  it('mounts a device in free units', async () => {
    const store = await createStore({ instances: [createInstance('device', 'two-unit')] });

    placeDevice(store, createSlot(8));

    expect(getPosition(store)).toBe('Video case · U 7–8');
  });

  describe('on an occupied unit', () => {
    const instances = [
      createInstance('device', 'one-unit'),
      createMountedInstance('Mixer', 'two-unit', 8),
    ];

    it('names the obstacle', async () => {
      const conflict = placeDevice(await createStore({ instances }), createSlot(7));

      expect(conflict).toMatchObject({ kind: 'overlap', obstacles: [{ id: 'Mixer' }] });
    });

    it('changes nothing', async () => {
      const store = await createStore({ instances });

      placeDevice(store, createSlot(7));

      expect(store.getState().undoStack).toEqual([]);
    });
  });

  it.each([1, 13])('refuses a 2 RU device with rackUnitTop %i in 12 RU', async (rackUnitTop) => {
    const store = await createStore({ instances: [createInstance('device', 'two-unit')] });

    expect(placeDevice(store, createSlot(rackUnitTop))?.kind).toBe('outsideCase');
  });

  it('moves a device onto units that it occupies itself', async () => {
    const store = await createStore({
      instances: [createMountedInstance('device', 'two-unit', 8)],
    });

    placeDevice(store, createSlot(9));

    expect(getPosition(store)).toBe('Video case · U 8–9');
  });

  it.each([
    ['half-width', 0, 'overlap'],
    ['half-width', 1, undefined],
    ['third-width', 1, 'overlap'],
    ['third-width', 2, undefined],
    ['one-unit', 0, 'overlap'],
  ])(
    'beside a left half: %s in column %i gives the conflict %s',
    async (deviceId, columnIndex, expectedKind) => {
      const store = await createStore({
        instances: [
          createInstance('device', deviceId),
          createMountedInstance('Recorder', 'half-width', 5),
        ],
      });

      expect(placeDevice(store, createSlot(5, { columnIndex }))?.kind).toBe(expectedKind);
    },
  );

  it('moves a mounted device to a location', async () => {
    const store = await createStore({
      instances: [createMountedInstance('device', 'one-unit', 8)],
      locations: [createLocation(), createLocation({ id: 'stage', name: 'Stage', order: 1 })],
    });

    placeDevice(store, { kind: 'location', locationId: 'stage' });

    expect(getPosition(store)).toBe('Stage');
  });
});

describe('mounting behind a 200 mm device in a 600 mm case', () => {
  function createStoreWith(deviceId: string) {
    return createStore({
      instances: [
        createInstance('device', deviceId),
        createMountedInstance('Router', 'one-unit', 8),
      ],
    });
  }
  const behindSlot = createSlot(8, { side: 'rear', isMountedBehind: true });

  it('is refused unless it is explicit', async () => {
    const store = await createStoreWith('one-unit');

    expect(placeDevice(store, createSlot(8, { side: 'rear' }))?.kind).toBe('overlap');
  });

  it('shares the unit when both depths fit', async () => {
    const store = await createStoreWith('one-unit');

    placeDevice(store, behindSlot);

    expect(getPosition(store)).toBe('Video case · U 8 · rear');
  });

  it('is refused for a 450 mm device', async () => {
    expect(placeDevice(await createStoreWith('two-unit'), behindSlot)?.kind).toBe('overlap');
  });

  it('is refused for a device of unknown depth', async () => {
    expect(placeDevice(await createStoreWith('unknown-depth'), behindSlot)?.kind).toBe('overlap');
  });

  it('prevents a later change to the front rails', async () => {
    const store = await createStoreWith('one-unit');
    placeDevice(store, behindSlot);

    expect(setMountingSide(store, 'device', 'front')?.kind).toBe('overlap');
  });
});

describe('shelves and drawers', () => {
  const shelf = createRackItem('case', { id: 'shelf', rackUnitTop: 3 });
  const shelvedDevice = createInstance('device', 'desktop', { shelfId: 'shelf' });

  it('adds a shelf under a device without rack ears', async () => {
    const store = await createStore({ instances: [createInstance('device', 'desktop')] });

    placeDevice(store, createSlot(4));

    expect(getPosition(store)).toBe('Video case · U 3–4 · Shelf');
  });

  it('undoes the placement and its new shelf in one step', async () => {
    const store = await createStore({ instances: [createInstance('device', 'desktop')] });
    placeDevice(store, createSlot(4));

    undoEdit(store);

    expect([getPosition(store), getOpenGraph(store).rackItems.size]).toEqual(['Room', 0]);
  });

  it('keeps a device with rack ears off a shelf', async () => {
    const store = await createStore({
      instances: [createInstance('device', 'one-unit')],
      rackItems: [shelf],
    });

    placeDevice(store, { kind: 'shelf', shelfId: 'shelf' });

    expect(getPosition(store)).toBe('Room');
  });

  it('moves a shelf to another case with its devices', async () => {
    const store = await createStore({
      rackCases: [
        createRackCase({ id: 'case' }),
        createRackCase({ id: 'audio', name: 'Audio case' }),
      ],
      instances: [shelvedDevice],
      rackItems: [shelf],
    });

    placeSubject(
      store,
      { kind: 'rackItem', rackItemId: 'shelf' },
      createSlot(9, { caseId: 'audio' }),
    );

    expect(getPosition(store)).toBe('Audio case · U 9 · Shelf');
  });

  it('keeps the devices of a deleted shelf', async () => {
    const store = await createStore({ instances: [shelvedDevice], rackItems: [shelf] });

    deleteRackItem(store, 'shelf');

    expect(getPosition(store)).toBe('Room');
  });

  it('grows a shelf upward', async () => {
    const store = await createStore({ instances: [shelvedDevice], rackItems: [shelf] });

    resizeRackItem(store, 'shelf', 2);

    expect(getPosition(store)).toBe('Video case · U 3–4 · Shelf');
  });

  it('grows a shelf downward when the unit above is occupied', async () => {
    const store = await createStore({
      instances: [shelvedDevice, createMountedInstance('Router', 'one-unit', 4)],
      rackItems: [shelf],
    });

    resizeRackItem(store, 'shelf', 2);

    expect(getPosition(store)).toBe('Video case · U 2–3 · Shelf');
  });

  it('refuses a height that fits in neither direction', async () => {
    const store = await createStore({
      instances: [createMountedInstance('Router', 'one-unit', 4)],
      rackItems: [shelf],
    });

    expect(resizeRackItem(store, 'shelf', 4)).toMatchObject({ obstacles: [{ id: 'Router' }] });
  });
});

it('removes a device from its case to the default location', async () => {
  const store = await createStore({ instances: [createMountedInstance('device', 'one-unit', 8)] });

  removeFromCase(store, 'device');

  expect(getPosition(store)).toBe('Room');
});
