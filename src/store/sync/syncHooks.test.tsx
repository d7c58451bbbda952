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

it('pulls at launch and on each return to the foreground', async () => {
  const { tablet, phone } = await createSyncedStores();
  const wrapper = ({ children }) => <AppStoreContext value={phone}>{children}</AppStoreContext>;

  editVideoCable(tablet, { label: 'Before launch' });
  await syncStores(tablet);
  await renderHook(useAutomaticSync, { wrapper });
  await waitFor(() => expect(findVideoCable(phone).label).toBe('Before launch'));

  editVideoCable(tablet, { label: 'In the background' });
  await syncStores(tablet);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await waitFor(() => expect(findVideoCable(phone).label).toBe('In the background'));
});
