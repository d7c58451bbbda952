import { createInstance, TEST_SETUP_ID } from '../../../dev/factories/records';
import { createLoadedStore, createTestStore } from '../../../dev/factories/store';
import { closeSetup } from '../core/openSetup';
import { readSetupChildren, readSetupGraph } from '../core/readRecords';
import { getOpenGraph } from '../core/selectors';
import { updateSettings } from '../core/settingsCommands';
import {
  createSetup,
  deleteSetup,
  duplicateSetup,
  openSetupWithDevice,
  updateSetup,
} from './setupCommands';

const DEVICE_ID = 'generic-bnc-patch-panel-24';

async function createClosedSetup() {
  const store = await createTestStore({ instances: [createInstance('panel', DEVICE_ID)] });
  const { setup } = getOpenGraph(store);
  closeSetup(store);
  return { store, setup };
}

function corruptInstances(store) {
  return store.services.sqlDriver.executeTransaction([
    { sql: "UPDATE record SET payload = '{}' WHERE type = 'instance'" },
  ]);
}

describe('createSetup', () => {
  it('adds the default location', async () => {
    const store = await createLoadedStore();

    const graph = await readSetupGraph(store, createSetup(store, 'Studio A'));

    expect([...graph.locations.values()]).toMatchObject([{ name: 'Room', distanceM: 3 }]);
  });

  it("takes the mains region from the system's country", async () => {
    const store = await createLoadedStore({
      locale: { getLanguage: () => 'en', getCountryCode: () => 'US' },
    });

    expect(createSetup(store, 'Studio A').mainsRegion).toBe('northAmerica');
  });

  it('takes the paper size from the settings', async () => {
    const store = await createLoadedStore();
    updateSettings(store, { defaultPaper: 'A3' });

    expect(createSetup(store, 'Studio A').defaultPaper).toBe('A3');
  });
});

describe('duplicateSetup', () => {
  it('creates a copy that survives the deletion of its original', async () => {
    const { store, setup } = await createClosedSetup();

    const copy = await duplicateSetup(store, setup);
    await deleteSetup(store, setup);

    expect((await readSetupGraph(store, copy)).instances.size).toBe(1);
  });

  it('creates no partial copy of a damaged setup', async () => {
    const { store, setup } = await createClosedSetup();
    await corruptInstances(store);

    await expect(duplicateSetup(store, setup)).rejects.toThrow('Invalid payload');
    expect(store.getState().tables.setup.size).toBe(1);
  });
});

describe('deleteSetup', () => {
  it('hides the child records', async () => {
    const { store, setup } = await createClosedSetup();

    await deleteSetup(store, setup);

    expect(await readSetupChildren(store, setup.id)).toEqual([]);
  });

  it('deletes a damaged setup', async () => {
    const { store, setup } = await createClosedSetup();
    await corruptInstances(store);

    await deleteSetup(store, setup);

    expect(store.getState().tables.setup.size).toBe(0);
  });
});

it('does not restore a deleted setup on update', async () => {
  const { store, setup } = await createClosedSetup();
  await deleteSetup(store, setup);

  updateSetup(store, setup.id, { name: 'Studio B' });

  expect(store.getState().tables.setup.size).toBe(0);
});

it('opens a setup with one more device', async () => {
  const { store } = await createClosedSetup();

  await openSetupWithDevice(store, TEST_SETUP_ID, DEVICE_ID);

  expect(getOpenGraph(store).instances.size).toBe(2);
});
