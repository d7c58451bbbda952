import { z } from 'zod';

import { commitChanges } from '../../src/store/core/commitChanges';
import { createAppStore } from '../../src/store/core/createAppStore';
import { loadLibrary } from '../../src/store/core/loadLibrary';
import type { Services } from '../../src/types/services';
import { createSetupChanges } from '../factories/graph';
import { createSampleSetup } from './createSampleSetup';

const sampleQuerySchema = z.object({
  sample: z.enum(['small', 'medium', 'large']).optional(),
  seed: z.coerce.number().int().default(1),
});

/** Adds the setup that `?sample=large&seed=1` names to the database, unless it is already there. */
export async function saveRequestedSample(services: Services, query: string): Promise<void> {
  const { sample, seed } = sampleQuerySchema.parse(Object.fromEntries(new URLSearchParams(query)));
  if (!sample) return;
  const content = createSampleSetup(sample, seed);
  const store = createAppStore(services);
  await loadLibrary(store);
  if (store.getState().tables.setup.has(content.setup?.id ?? '')) return;
  commitChanges(store, createSetupChanges(content));
  await store.database.flushWrites();
}
