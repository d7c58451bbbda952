import { createLoadedStore } from '../../../dev/factories/store';
import { updatePreferences } from './preferences';

const germanLocale = { getLanguage: () => 'de', getCountryCode: () => 'DE' };

it('follows the system language at first launch', async () => {
  const store = await createLoadedStore({ locale: germanLocale });

  expect(store.i18n.t('common.cancel')).toBe('Abbrechen');
});

it('keeps a chosen language over the system language after a restart', async () => {
  const store = await createLoadedStore({ locale: germanLocale });
  updatePreferences(store, { language: 'en' });
  await store.database.flushWrites();

  const restartedStore = await createLoadedStore(store.services);

  expect(restartedStore.i18n.t('common.cancel')).toBe('Cancel');
});
