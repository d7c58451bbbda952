import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createSyncedStores,
  editVideoCable,
  findVideoCable,
  syncStores,
} from '../../../dev/factories/persistence';
import { AppStoreContext } from '../core/storeContext';
import { useAutomaticSync } from './syncHooks';

let tablet;
let phone;

function launchPhone() {
  const wrapper = ({ children }) => <AppStoreContext value={phone}>{children}</AppStoreContext>;
  return renderHook(useAutomaticSync, { wrapper });
}

function uploadLabel(label) {
  editVideoCable(tablet, { label });
  return syncStores(tablet);
}

function expectPulledLabel(label) {
  return waitFor(() => expect(findVideoCable(phone).label).toBe(label));
}

beforeEach(async () => {
  ({ tablet, phone } = await createSyncedStores());
  await uploadLabel('Before launch');
});

it('pulls at launch', async () => {
  await launchPhone();

  await expectPulledLabel('Before launch');
});

it('pulls on a return to the foreground', async () => {
  await launchPhone();
  await expectPulledLabel('Before launch');
  await uploadLabel('In the background');
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  await expectPulledLabel('In the background');
});
