import fc from 'fast-check';

import {
  createPeerStore,
  createSyncedStores,
  syncStores,
} from '../../../dev/factories/persistence';
import { createCable } from '../../../dev/factories/records';
import { queryOutboxCount } from '../../api/database/outboxRepository';
import { CloudError } from '../../api/sync/CloudError';
import { putRecord } from '../../utils/records/recordChanges';
import { commitChanges, redoEdit, undoEdit } from '../core/commitChanges';

const START_TIME = Date.UTC(2030, 0, 1);
const CABLE_IDS = ['a', 'b', 'c'];

const stepArbitrary = fc.record({
  clientIndex: fc.nat(2),
  action: fc.constantFrom(
    'edit',
    'edit',
    'delete',
    'undo',
    'redo',
    'sync',
    'failRecord',
    'failRequest',
    'loseResponse',
    'expireTokens',
  ),
  cableId: fc.constantFrom(...CABLE_IDS),
  elapsedMs: fc.constantFrom(0, 1, 1000),
});
const skewsArbitrary = fc.array(fc.constantFrom(-3_600_000, -1, 0, 1, 3_600_000), {
  minLength: 3,
  maxLength: 3,
});

function editCable(store, cableId, fields) {
  const cable = store.getState().tables.cable.get(cableId);
  if (cable) commitChanges(store, [putRecord('cable', { ...cable, ...fields })]);
}

/** Syncs while `faults` replaces members of the cloud. */
async function syncWithFaults(store, faults) {
  const cloud = store.services.syncStore;
  Object.assign(cloud, faults);
  await syncStores(store).catch((error) => expect(error).toBeInstanceOf(CloudError));
  for (const name of Object.keys(faults)) delete cloud[name];
}

function runStep(store, { action, cableId }, label) {
  const cloud = store.services.syncStore;
  const failure = { code: 'unavailable' };
  const rejectRequest = () => Promise.reject(new CloudError(failure));
  const actions = {
    edit: () => editCable(store, cableId, { label }),
    delete: () => editCable(store, cableId, { isDeleted: true }),
    undo: () => undoEdit(store),
    redo: () => redoEdit(store),
    sync: () => syncStores(store),
    failRecord: () =>
      syncWithFaults(store, {
        findRecordFailure: ({ id }) => (id === cableId ? failure : undefined),
      }),
    failRequest: () => syncWithFaults(store, { pushRecords: rejectRequest }),
    loseResponse: () =>
      syncWithFaults(store, {
        pushRecords: (records) => {
          records.forEach((record) => cloud.saveRecord(record));
          return rejectRequest();
        },
      }),
    expireTokens: () => cloud.expireTokens(),
  };
  return actions[action]();
}

/** Sorts by text, independently of the comparison under test. */
function selectLatestCables(records) {
  const getSortKey = ({ modifiedAt, writerId }) => `${modifiedAt} ${writerId}`;
  return CABLE_IDS.map((cableId) =>
    records
      .filter(({ id }) => id === cableId)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
      .at(-1),
  );
}

async function checkConvergence(skewsMs, steps) {
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(START_TIME);
  const cables = CABLE_IDS.map((id) => createCable('camera/out', 'monitor/in', { id }));
  const { cloud, tablet, phone } = await createSyncedStores({ cables });
  const stores = [tablet, phone, await createPeerStore(cloud)];
  stores.forEach((store, index) => store.setState({ writerId: `client-${index}` }));
  const writeSpies = stores.map((store) => jest.spyOn(store.database, 'enqueueRecords'));
  const initialRecords = cloud.listRecords();
  cloud.pageRecordCount = 2;

  let time = START_TIME;
  for (const [index, step] of steps.entries()) {
    time += step.elapsedMs;
    getTime.mockReturnValue(time + skewsMs[step.clientIndex]);
    await runStep(stores[step.clientIndex], step, `step ${index}`);
  }
  await syncStores(...stores, ...stores);

  const writtenRecords = writeSpies.flatMap((spy) => spy.mock.calls.flat(2));
  const expectedRecords = selectLatestCables([...initialRecords, ...writtenRecords]);
  expect(selectLatestCables(cloud.listRecords())).toEqual(expectedRecords);
  for (const store of stores) {
    expect(selectLatestCables(await store.database.readAllRecords())).toEqual(expectedRecords);
    expect(CABLE_IDS.map((id) => store.getState().tables.cable.get(id))).toMatchObject(
      expectedRecords.map(({ isDeleted, modifiedAt, payload }) =>
        isDeleted ? undefined : { ...JSON.parse(payload), modifiedAt },
      ),
    );
    expect(await store.database.runExclusive(queryOutboxCount)).toBe(0);
  }
}

it('converges on the latest version of each record, on three clients with skewed clocks', async () => {
  const property = fc
    .asyncProperty(
      skewsArbitrary,
      fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }),
      checkConvergence,
    )
    .afterEach(() => jest.restoreAllMocks());

  await fc.assert(property, { seed: 9, numRuns: 60 });
});
