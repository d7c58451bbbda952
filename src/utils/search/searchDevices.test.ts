import { createCustomDevice } from '../../../dev/factories/devices';
import { createCatalogue } from '../catalogue/createCatalogue';
import { COMMON_DEVICE_IDS } from './commonDeviceIds';
import { countFacetValues, EMPTY_DEVICE_QUERY, searchDevices } from './searchDevices';

const catalogue = createCatalogue([
  createCustomDevice('tally-box', { category: 'control', sockets: [{ id: 'in' }] }),
  createCustomDevice('cue-light', { category: 'accessory' }),
]);

function searchCatalogue(fields) {
  return searchDevices(catalogue, { ...EMPTY_DEVICE_QUERY, ...fields });
}

it.each([
  ['video hub', /Videohub/],
  ['bmd atem', /^ATEM/],
  ['x 32', /^X32/],
  ['bmd micro sdi to hdmi', /SDI to HDMI/],
  ['videohubs', /Videohub/],
  ['sm-58', /^SM58/],
  ['videohub 40×40', /Videohub 40x40/],
])('ranks the expected model first for "%s"', (text, expectedModel) => {
  expect(searchCatalogue({ text })[0].model).toMatch(expectedModel);
});

it('finds every router by its German category', () => {
  const routers = searchCatalogue({ categories: ['router'] });

  expect(routers).not.toEqual([]);
  expect(searchCatalogue({ text: 'Kreuzschiene' }).slice(0, routers.length)).toEqual(routers);
});

it('finds a custom device by its connector', () => {
  expect(searchCatalogue({ text: 'workshop bnc' })).toMatchObject([{ id: 'tally-box' }]);
});

it('combines filters', () => {
  expect(
    searchCatalogue({ makers: ['Workshop'], categories: ['accessory', 'camera'] }),
  ).toMatchObject([{ id: 'cue-light' }]);
});

it('filters by the connectors that the expanded devices have', () => {
  const expectedHeaders = searchCatalogue().filter(({ id }) =>
    catalogue.findDevice(id).sockets.some(({ connectorTypeId }) => connectorTypeId === 'bnc'),
  );

  expect(searchCatalogue({ connectorTypeIds: ['bnc'] })).toEqual(expectedHeaders);
});

describe('the counts of a facet', () => {
  const query = { ...EMPTY_DEVICE_QUERY, makers: ['Workshop'] };

  it('follow the other filters only', () => {
    const counts = countFacetValues(catalogue, { ...query, categories: ['control'] }, 'categories');

    expect(Object.fromEntries(counts)).toEqual({ control: 1, accessory: 1 });
  });

  it('include a selected value without a match', () => {
    const counts = countFacetValues(catalogue, { ...query, categories: ['camera'] }, 'categories');

    expect(counts.get('camera')).toBe(0);
  });
});

describe('the order of equally good matches', () => {
  function searchIds(text, recentDeviceIds) {
    const query = { ...EMPTY_DEVICE_QUERY, text };
    return searchDevices(catalogue, query, recentDeviceIds).map(({ id }) => id);
  }

  it('is recent, then custom, then common devices', () => {
    const expectedIds = ['shure-sm57', 'aja-3gda', 'cue-light', 'tally-box', ...COMMON_DEVICE_IDS];

    const ids = searchIds('', ['shure-sm57', 'deleted', 'aja-3gda']);

    expect(ids.slice(0, expectedIds.length)).toEqual(expectedIds);
  });

  it('does not rank a recent device above a better match', () => {
    const ids = searchIds('monitor', ['genelec-8030a']);

    expect(ids.indexOf('genelec-8030a')).toBeGreaterThan(ids.indexOf('sony-pvm-1741'));
  });

  it.each(['camera', 'router', 'switcher', 'recorder', 'monitor'])(
    'starts with a 12G-SDI device for "%s"',
    (text) => {
      const { sockets } = catalogue.findDevice(searchIds(text)[0]);

      expect(sockets.flatMap(({ signalTypeIds }) => signalTypeIds)).toContain('sdi-12g');
    },
  );
});
