import { createStockItem } from '../../../dev/factories/records';
import { putRecord } from '../../utils/records/recordChanges';
import { encodeRecord } from '../../utils/records/recordEncoding';
import { createCloudKitStore } from './createCloudKitStore';

const RECORD = encodeRecord(putRecord('stockItem', createStockItem()));

function createRespondingStore(response) {
  const sendResponse = async () => JSON.stringify(response);
  return createCloudKitStore({ pushRecords: sendResponse, pullChanges: sendResponse });
}

afterEach(() => jest.useRealTimers());

it('reads an omitted setupId as null', async () => {
  const records = [{ ...RECORD, setupId: undefined }];
  const store = createRespondingStore({ value: { records, changeToken: 'next', hasMore: false } });

  expect((await store.pullChanges(undefined)).records).toEqual([RECORD]);
});

it('rejects with the failure of a request', async () => {
  const failure = { code: 'quotaExceeded', retryAfterMs: 3000, detail: 'Quota exceeded' };

  await expect(createRespondingStore({ failure }).pushRecords([RECORD])).rejects.toMatchObject({
    failure,
  });
});

it('rejects a push response that lacks the result of a record', async () => {
  await expect(createRespondingStore({ value: [] }).pushRecords([RECORD])).rejects.toThrow(
    'unavailable',
  );
});

it('rejects a request that never completes', async () => {
  jest.useFakeTimers();
  const request = createCloudKitStore({
    getAccountStatus: () => new Promise(() => {}),
  }).getStatus();

  jest.runAllTimers();

  await expect(request).rejects.toThrow('unavailable');
});
