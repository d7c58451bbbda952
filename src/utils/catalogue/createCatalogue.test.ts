import { createCustomDevice } from '../../../dev/factories/devices';
import { createCatalogue } from './createCatalogue';

const PATCH_PANEL_ID = 'generic-bnc-patch-panel-24';

it('expands a bundled device', () => {
  expect(createCatalogue([]).findDevice(PATCH_PANEL_ID).sockets).toHaveLength(48);
});

it('shares one object for a bundled device between catalogues', () => {
  const device = createCatalogue([]).findDevice(PATCH_PANEL_ID);

  expect(createCatalogue([createCustomDevice('custom')]).findDevice(PATCH_PANEL_ID)).toBe(device);
});

it('finds a custom device', () => {
  const device = createCustomDevice('custom');

  expect(createCatalogue([device]).findDevice('custom')).toBe(device);
});

it('returns undefined for an unknown id', () => {
  expect(createCatalogue([]).findDevice('unknown')).toBeUndefined();
});

it('lists custom and bundled devices', () => {
  const headers = createCatalogue([createCustomDevice('custom')]).listDeviceHeaders();

  expect(headers.map((header) => header.id)).toEqual(
    expect.arrayContaining(['custom', PATCH_PANEL_ID]),
  );
});
