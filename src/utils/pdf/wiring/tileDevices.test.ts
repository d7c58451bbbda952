import fc from 'fast-check';

import { getBounds } from '../../canvas/rects';
import { tileDevices } from './tileDevices';

const MAX_SIZE = { widthMm: 600, heightMm: 400 };
const coordinate = fc.integer({ min: -2000, max: 2000 });
const size = fc.integer({ min: 10, max: 400 });
const deviceLists = fc.array(
  fc.record({
    bounds: fc.record({ xMm: coordinate, yMm: coordinate, widthMm: size, heightMm: size }),
  }),
  { maxLength: 40 },
);

it('puts every device on exactly one tile', () => {
  const property = fc.property(deviceLists, (devices) => {
    const tiledDevices = tileDevices(devices, MAX_SIZE).flat();
    return tiledDevices.length === devices.length && new Set(tiledDevices).size === devices.length;
  });

  fc.assert(property, { seed: 1 });
});

it('keeps every tile within the maximum size', () => {
  const property = fc.property(deviceLists, (devices) =>
    tileDevices(devices, MAX_SIZE)
      .map((tile) => getBounds(tile.map(({ bounds }) => bounds)))
      .every(({ widthMm, heightMm }) => widthMm <= 600 && heightMm <= 400),
  );

  fc.assert(property, { seed: 1 });
});

it('keeps an oversized device whole', () => {
  const device = { bounds: { xMm: 0, yMm: 0, widthMm: 1500, heightMm: 900 } };

  expect(tileDevices([device], MAX_SIZE)).toEqual([[device]]);
});
