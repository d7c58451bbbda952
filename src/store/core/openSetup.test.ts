import { findVideoCable } from '../../../dev/factories/persistence';
import { TEST_SETUP_ID } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { createWiredStudio } from '../../../dev/factories/studio';
import { putRecord } from '../../utils/records/recordChanges';
import { applyChangesToMemory } from './applyToMemory';
import { closeSetup, openSetup } from './openSetup';

async function openDuringPull(pulledFields) {
  const store = await createTestStore(createWiredStudio());
  const cable = findVideoCable(store);
  const opening = openSetup(store, TEST_SETUP_ID);
  applyChangesToMemory(store, [
    putRecord('cable', { ...cable, ...pulledFields, modifiedAt: cable.modifiedAt + 1 }),
  ]);
  await opening;
  return store;
}

it('keeps an edit that is pulled while the setup loads', async () => {
  expect(findVideoCable(await openDuringPull({ label: 'Pulled' })).label).toBe('Pulled');
});

it('keeps a deletion that is pulled while the setup loads', async () => {
  expect(findVideoCable(await openDuringPull({ isDeleted: true }))).toBeUndefined();
});

it('loads nothing into memory after the setup was closed', async () => {
  const store = await createTestStore(createWiredStudio());

  const opening = openSetup(store, TEST_SETUP_ID);
  closeSetup(store);
  await opening;

  expect(store.getState().tables.cable.size).toBe(0);
});
