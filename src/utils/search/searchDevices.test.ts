import { createCustomDevice } from '../../../dev/factories/devices';
import { createCatalogue } from '../catalogue/createCatalogue';
import {
  countFacetValues,
  EMPTY_DEVICE_QUERY,
  searchDevices,
  sortRecentFirst,
} from './searchDevices';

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

it('sorts recent devices first, in their order of use', () => {
  const headers = ['a', 'b', 'c'].map((id) => ({ id }));

  expect(sortRecentFirst(headers, ['c', 'deleted', 'b']).map(({ id }) => id)).toEqual([
    'c',
    'b',
    'a',
  ]);
});
