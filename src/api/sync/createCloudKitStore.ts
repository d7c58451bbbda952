import { z } from 'zod';

import { CLOUD_ERROR_CODES, type SyncStore } from '../../types/sync';
import { CloudError } from './CloudError';

/** Exceeds the native timeout of a database request; the account requests have no native one. */
const REQUEST_TIMEOUT_MS = 330_000;

/** Each method resolves with the JSON of `{ value }` or `{ failure }`. */
interface CloudKitModule {
  getAccountStatus(): Promise<string>;
  createZone(): Promise<string>;
  pushRecords(recordsJson: string): Promise<string>;
  pullChanges(changeToken: string | null): Promise<string>;
}

const failureSchema = z.object({
  code: z.enum(CLOUD_ERROR_CODES),
  retryAfterMs: z.number().optional(),
  detail: z.string().optional(),
});

const responseSchema = z.object({
  value: z.unknown().optional(),
  failure: failureSchema.optional(),
});

const accountStatusSchema = z.union([
  z.object({ status: z.literal('available'), accountId: z.string() }),
  z.object({ status: z.enum(['noAccount', 'restricted', 'unavailable']) }),
]);

const pushResultSchema = z.union([
  z.object({ status: z.enum(['saved', 'superseded']) }),
  z.object({ status: z.literal('failed'), failure: failureSchema }),
]);

const changePageSchema = z.object({
  records: z.array(
    z.object({
      type: z.string(),
      id: z.string(),
      modifiedAt: z.int(),
      writerId: z.string(),
      isDeleted: z.boolean(),
      schemaVersion: z.int(),
      // Swift's JSONEncoder omits nil.
      setupId: z.string().nullable().default(null),
      payload: z.string(),
    }),
  ),
  changeToken: z.string(),
  hasMore: z.boolean(),
});

function applyTimeout(request: Promise<string>): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function readResponse<Value>(
  request: Promise<string>,
  valueSchema: z.ZodType<Value>,
): Promise<Value> {
  try {
    const { value, failure } = responseSchema.parse(JSON.parse(await applyTimeout(request)));
    if (failure) throw new CloudError(failure);
    return valueSchema.parse(value);
  } catch (error) {
    if (error instanceof CloudError) throw error;
    throw new CloudError({ code: 'unavailable', detail: String(error) });
  }
}

export function createCloudKitStore(cloudKit: CloudKitModule): SyncStore {
  return {
    getStatus: () => readResponse(cloudKit.getAccountStatus(), accountStatusSchema),
    async createZone(): Promise<void> {
      await readResponse(cloudKit.createZone(), z.literal(true));
    },
    pushRecords: (records) =>
      readResponse(
        cloudKit.pushRecords(JSON.stringify(records)),
        z.array(pushResultSchema).length(records.length),
      ),
    pullChanges: (since) => readResponse(cloudKit.pullChanges(since ?? null), changePageSchema),
  };
}
