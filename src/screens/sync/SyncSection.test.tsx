import { screen } from '@testing-library/react-native';

import { pressControl, renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { FakeSyncStore } from '../../../dev/sync/FakeSyncStore';
import { SyncSection } from './SyncSection';

it.each([
  ['Not signed in to iCloud', { account: { status: 'noAccount' } }],
  ['iCloud is restricted', { account: { status: 'restricted' } }],
  ['iCloud is not available right now', { requestFailure: { code: 'unavailable' } }],
  ['Your iCloud storage is full', { findRecordFailure: () => ({ code: 'quotaExceeded' }) }],
])('names the cause "%s"', async (expectedText, cloudState) => {
  const syncStore = Object.assign(new FakeSyncStore(), cloudState);
  await renderWithProviders(<SyncSection />, await createTestStore({}, { syncStore }));

  await pressControl('Sync now');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says that setups stay on a device without iCloud', async () => {
  await renderWithProviders(<SyncSection />, await createTestStore());

  expect(screen.getByText('Setups stay on this device')).toBeOnTheScreen();
});
