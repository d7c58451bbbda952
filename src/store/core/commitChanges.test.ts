import { createCustomDevice } from '../../../dev/factories/devices';
import {
  createFaultyDriver,
  editVideoCable,
  findVideoCable,
  restartStore,
} from '../../../dev/factories/persistence';
import {
  createCable,
  createInstance,
  createStockItem,
  TEST_SETUP_ID,
} from '../../../dev/factories/records';
import {
  createLoadedStore,
  createTestServices,
  createTestStore,
} from '../../../dev/factories/store';
import { createWiredStudio } from '../../../dev/factories/studio';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges, redoEdit, undoEdit } from './commitChanges';
import { createAppStore } from './createAppStore';
import { openSetup } from './openSetup';

let sqlDriver;
let store;

beforeEach(async () => {
  sqlDriver = createFaultyDriver();
  store = await createTestStore(createWiredStudio(), { sqlDriver });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function commitExternalEdit(fields) {
  commitChanges(store, [putRecord('cable', { ...findVideoCable(store), ...fields })], {
    isUndoable: false,
  });
}

describe('commitChanges', () => {
  it('keeps an edit across a restart', async () => {
    editVideoCable(store, { label: 'Stage left' });

    expect(findVideoCable(await restartStore(store)).label).toBe('Stage left');
  });

  it('keeps a deletion across a restart', async () => {
    editVideoCable(store, { isDeleted: true });

    expect(findVideoCable(await restartStore(store))).toBeUndefined();
  });

  it('saves an edit after the clock was set back', async () => {
    jest.setSystemTime(1000);

    editVideoCable(store, { label: 'Later' });

    expect(findVideoCable(await restartStore(store)).label).toBe('Later');
  });

  it('keeps the version of an unchanged record', () => {
    const cable = findVideoCable(store);

    editVideoCable(store, {});

    expect(findVideoCable(store)).toBe(cable);
  });

  it('keeps records of different types that share an id', async () => {
    commitChanges(store, [
      putRecord('customDevice', createCustomDevice('box')),
      putRecord('instance', createInstance('box', 'box')),
    ]);

    const { tables } = (await restartStore(store)).getState();
    expect([tables.customDevice.has('box'), tables.instance.has('box')]).toEqual([true, true]);
  });

  it('writes nothing when one record could not be read back', async () => {
    const changes = [
      deleteRecord('cable', findVideoCable(store)),
      putRecord('instance', createInstance('box', 'box', { canvasXMm: NaN })),
    ];

    expect(() => commitChanges(store, changes)).toThrow('canvasXMm');
    expect(findVideoCable(await restartStore(store))).toBeDefined();
  });

  it('refuses a change before the library has loaded', () => {
    const changes = [putRecord('stockItem', createStockItem())];

    expect(() => commitChanges(createAppStore(createTestServices()), changes)).toThrow('loading');
  });
});

describe('undo and redo', () => {
  it('reverts all changes of a command in one step', () => {
    commitChanges(store, [
      deleteRecord('cable', findVideoCable(store)),
      putRecord('cable', createCable('Camera/sdi-out', 'Router/sdi-in-2')),
    ]);

    undoEdit(store);

    expect([...store.getState().tables.cable.keys()].sort()).toEqual(['D001', 'V001']);
  });

  it('saves the undo of a deletion in the same millisecond', async () => {
    editVideoCable(store, { isDeleted: true });

    undoEdit(store);

    expect(findVideoCable(await restartStore(store))).toBeDefined();
  });

  it('redoes an undone edit', () => {
    editVideoCable(store, { label: 'Stage left' });
    undoEdit(store);

    redoEdit(store);

    expect(findVideoCable(store).label).toBe('Stage left');
  });

  it('clears the redo stack at a new edit', () => {
    editVideoCable(store, { label: 'First' });
    undoEdit(store);

    editVideoCable(store, { label: 'Second' });

    expect(store.getState().redoStack).toEqual([]);
  });

  it('keeps a later change to another field', () => {
    editVideoCable(store, { label: 'Stage left' });
    commitExternalEdit({ isInstalled: true });

    undoEdit(store);

    expect(findVideoCable(store)).toMatchObject({ label: undefined, isInstalled: true });
  });

  it('keeps a later change that another device has made to the same field', () => {
    editVideoCable(store, { label: 'Stage left' });
    commitExternalEdit({ label: 'Stage right' });

    undoEdit(store);

    expect(findVideoCable(store).label).toBe('Stage right');
  });

  it('does not restore an instance of a custom device that has since been deleted', () => {
    const device = createCustomDevice('box');
    const instance = createInstance('Box', device.id);
    commitChanges(store, [putRecord('customDevice', device), putRecord('instance', instance)]);
    commitChanges(store, [deleteRecord('instance', instance)]);
    commitChanges(store, [deleteRecord('customDevice', device)]);

    undoEdit(store);

    expect(store.getState().tables.instance.has('Box')).toBe(false);
  });

  it('keeps its steps when a custom device is added', () => {
    editVideoCable(store, { label: 'Stage left' });

    commitChanges(store, [putRecord('customDevice', createCustomDevice('box'))]);

    expect(store.getState().undoStack).toHaveLength(1);
  });

  it('drops a step whose record was deleted elsewhere', () => {
    editVideoCable(store, { label: 'Stage left' });
    commitExternalEdit({ isDeleted: true });

    undoEdit(store);

    expect(findVideoCable(store)).toBeUndefined();
    expect(store.getState()).toMatchObject({ undoStack: [], redoStack: [] });
  });

  it('records no step for a change outside the open setup', () => {
    commitChanges(store, [putRecord('stockItem', createStockItem())]);

    expect(store.getState().undoStack).toEqual([]);
  });

  it('keeps the last 200 steps', () => {
    for (let index = 0; index <= 200; index += 1) editVideoCable(store, { label: String(index) });

    for (let index = 0; index <= 200; index += 1) undoEdit(store);

    expect(findVideoCable(store).label).toBe('0');
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    sqlDriver.isStorageFull = true;
    editVideoCable(store, { label: 'Unsaved' });
    await store.database.flushWrites();
  });

  it('is reported', () => {
    expect(store.getState().hasSaveFailed).toBe(true);
  });

  it('stays visible when the setup is opened again', async () => {
    await openSetup(store, TEST_SETUP_ID);

    expect(findVideoCable(store).label).toBe('Unsaved');
  });

  it('is retried until it succeeds', async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    sqlDriver.isStorageFull = false;
    await jest.advanceTimersByTimeAsync(3000);

    const restartedStore = await createLoadedStore(store.services);
    await openSetup(restartedStore, TEST_SETUP_ID);
    expect(findVideoCable(restartedStore).label).toBe('Unsaved');
    expect(store.getState().hasSaveFailed).toBe(false);
  });

  it('does not overwrite a later edit', async () => {
    sqlDriver.isStorageFull = false;

    editVideoCable(store, { label: 'Later' });

    expect(findVideoCable(await restartStore(store)).label).toBe('Later');
  });
});
