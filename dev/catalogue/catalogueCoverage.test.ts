import { listConnectorTypes, listSignalTypes } from '../../src/utils/catalogue/cablingTypes';
import { readDeviceEntries } from './deviceDirectory';
import { isMeasured } from './isMeasured';

const entries = readDeviceEntries();
const products = entries.filter((entry) => !entry.isGeneric);

it.each([
  [360, 'products', products],
  [250, 'measured products', products.filter(isMeasured)],
  [506, 'product panels', products.flatMap((product) => product.panels)],
  [128, 'connector types', listConnectorTypes()],
  [89, 'signal types', listSignalTypes()],
])('has at least %i %s', (minimumCount, _description, items) => {
  expect(items.length).toBeGreaterThanOrEqual(minimumCount);
});

it.each([
  [25, 'camera'],
  [15, 'monitor'],
  [15, 'router'],
  [6, 'distributionAmplifier'],
  [3, 'sync'],
  [10, 'microphone'],
  [6, 'loudspeaker'],
])('has at least %i products in the category %s', (minimumCount, category) => {
  const categoryProducts = products.filter((product) => product.category === category);

  expect(categoryProducts.length).toBeGreaterThanOrEqual(minimumCount);
});

it.each([
  'videohub-10x10',
  'videohub-12x12',
  'videohub-20x20',
  'videohub-40x40',
  'videohub-80x80',
  'atem-mini',
  'atem-sdi',
  'atem-television-studio',
  'atem-constellation',
  'hyperdeck',
  'micro-converter',
  'mini-converter',
  'web-presenter',
  'aja-kumo',
  'lightware-mx',
  'decimator',
  'teradek',
  'behringer-x32',
  'behringer-wing',
  'xr18',
  'allen-heath-sq',
  'yamaha-tf',
  'yamaha-ql',
  'yamaha-rio',
  'focusrite-scarlett',
  'rme-fireface',
  'motu',
  'mac-mini',
  'mac-studio',
])('has a product of the family %s', (family) => {
  expect(products.some((product) => product.id.includes(family))).toBe(true);
});

it.each([
  'bnc-patch-panel',
  'xlr-patch-panel',
  'rj45-patch-panel',
  'fibre-patch-panel',
  'patchbay',
  'wall-plate',
  'power-strip',
  'power-supply',
  'coupler',
  'adapter',
  'di-box',
  'db25-breakout',
  'laptop',
  'display',
  'headphones',
])('has a generic item of the kind %s', (kind) => {
  expect(entries.some((entry) => entry.isGeneric && entry.id.includes(kind))).toBe(true);
});
