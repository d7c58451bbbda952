import { createInstance, createLocation } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { listContainedInstances } from '../../utils/rack/rackIndex';
import { getOpenGraph } from '../core/selectors';
import {
  addLocation,
  confirmLocationFigures,
  deleteLocation,
  moveToLocation,
  renameLocation,
} from './locationCommands';

const room = createLocation({ id: 'room' });

it('adds a confirmed location after the default one', async () => {
  const store = await createTestStore({ locations: [room] });

  const { id } = addLocation(store, { name: 'Stage', distanceM: 25, localRunM: 5 });

  expect(getOpenGraph(store).locations.get(id)).toMatchObject({ isConfirmed: true, order: 1 });
});

it('confirms a location when a figure is edited', async () => {
  const store = await createTestStore({ locations: [room] });

  confirmLocationFigures(store, 'room', { distanceM: 8 });

  expect(getOpenGraph(store).locations.get('room')).toMatchObject({
    distanceM: 8,
    isConfirmed: true,
  });
});

it('does not confirm a location when it is renamed', async () => {
  const store = await createTestStore({ locations: [room] });

  renameLocation(store, 'room', 'Gallery');

  expect(getOpenGraph(store).locations.get('room')).toMatchObject({
    name: 'Gallery',
    isConfirmed: false,
  });
});

it('moves the devices of a deleted location to the default one', async () => {
  const store = await createTestStore({
    locations: [room, createLocation({ id: 'stage', order: 1 })],
    instances: [createInstance('laptop', 'generic-laptop', { locationId: 'stage' })],
  });

  deleteLocation(store, 'stage');

  expect(listContainedInstances(getOpenGraph(store), 'room')).toMatchObject([{ id: 'laptop' }]);
});

it('keeps the last location', async () => {
  const store = await createTestStore({ locations: [room] });

  deleteLocation(store, 'room');

  expect(getOpenGraph(store).locations.size).toBe(1);
});

it('moves several devices to a location as one undo step', async () => {
  const store = await createTestStore({
    locations: [createLocation(), createLocation({ id: 'stage', order: 1 })],
    instances: ['first', 'second', 'third'].map((id) => createInstance(id, 'marshall-cv503')),
  });

  moveToLocation(store, 'stage', ['first', 'third']);

  expect(store.getState().undoStack).toMatchObject([
    [
      { after: { id: 'first', locationId: 'stage' } },
      { after: { id: 'third', locationId: 'stage' } },
    ],
  ]);
});
