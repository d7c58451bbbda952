import fc from 'fast-check';

import { captureBackup } from '../../../dev/factories/files';
import {
  createPeerStore,
  createSyncedStores,
  deleteOpenSetup,
  editVideoCable,
  syncStores,
} from '../../../dev/factories/persistence';
import { TEST_SETUP_ID } from '../../../dev/factories/records';
import { setClock } from '../../../dev/jest/setClock';
import { selectGraph } from '../core/selectors';
import { restoreBackup } from '../files/backupCommands';
import { updateSetup } from '../setups/setupCommands';

const stepArbitrary = fc.record({
  clientIndex: fc.nat(2),
  action: fc.constantFrom('edit', 'rename', 'delete', 'backUp', 'restore', 'sync', 'sync', 'sync'),
});

/** Runs `steps` on three clients, which then sync until none has anything left to upload. */
async function runSteps(steps) {
  setClock({ minutes: 0 });
  const { cloud, tablet, phone } = await createSyncedStores();
  const stores = [tablet, phone, await createPeerStore(cloud)];
  stores.forEach((store, index) => store.setState({ writerId: `client-${index}` }));
  let backup = await captureBackup(tablet);

  for (const [index, { clientIndex, action }] of steps.entries()) {
    setClock({ minutes: index + 1 });
    const store = stores[clientIndex];
    const hasSetup = selectGraph(store.getState()) !== undefined;
    const actions = {
      edit: () => hasSetup && editVideoCable(store, { label: `step ${index}` }),
      rename: () => updateSetup(store, TEST_SETUP_ID, { name: `step ${index}` }),
      delete: () => hasSetup && deleteOpenSetup(store),
      backUp: async () => (backup = await captureBackup(store)),
      restore: () => restoreBackup(store, backup),
      sync: () => syncStores(store),
    };
    await actions[action]();
  }
  await syncStores(...stores, ...stores, ...stores);
  return { cloud, stores };
}

function assertAfterRandomSteps(checkOutcome) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
    async (steps) => checkOutcome(await runSteps(steps)),
  );
  return fc.assert(property, { seed: 9, numRuns: 25 });
}

afterEach(() => jest.restoreAllMocks());

describe('a setup that three clients edit, delete and restore', () => {
  it('has the same records on every client', () =>
    assertAfterRandomSteps(async ({ cloud, stores }) => {
      for (const store of stores) {
        expect(new Set(await store.database.readAllRecords())).toEqual(
          new Set(cloud.listRecords()),
        );
      }
    }));

  it('is either deleted or complete', () =>
    assertAfterRandomSteps(({ cloud }) => {
      const deletionFlags = new Set(cloud.listRecords().map(({ isDeleted }) => isDeleted));

      expect(deletionFlags.size).toBe(1);
    }));
});
