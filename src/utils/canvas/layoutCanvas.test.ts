import { createCustomDevice } from '../../../dev/factories/devices';
import { createGraph } from '../../../dev/factories/graph';
import { createCable, createInstance } from '../../../dev/factories/records';
import type { DeviceInstance } from '../../types/records';
import { getCurvePoint } from './cableCurves';
import { layoutCanvas } from './layoutCanvas';

const device = createCustomDevice('box', {
  sockets: [
    { id: 'upper', x: 0.5, y: 0.25 },
    { id: 'lower', x: 0.5, y: 0.75 },
  ],
});

function layoutTwoDevices(firstFields: Partial<DeviceInstance> = {}) {
  return layoutCanvas(
    createGraph({
      customDevices: [device],
      instances: [
        createInstance('first', 'box', firstFields),
        createInstance('second', 'box', { canvasYMm: 400 }),
      ],
      cables: [
        createCable('first/upper', 'second/upper', { id: 'upper' }),
        createCable('first/lower', 'second/lower', { id: 'lower' }),
      ],
    }),
  );
}

it('starts a cable at the true position of its socket', () => {
  const { from } = layoutTwoDevices({ canvasXMm: 100, canvasYMm: 50 }).cablesById.get('upper')!;

  expect([from.xMm, from.yMm]).toEqual([100 + 482.6 / 2, 50 + 43.7 / 4]);
});

it('stacks the front and rear of a rack device', () => {
  const { panels } = layoutTwoDevices({ visiblePanelSides: ['rear', 'front'] }).devicesById.get(
    'first',
  )!;

  expect(panels.map(({ panel, rect }) => [panel.side, rect.xMm, rect.yMm])).toEqual([
    ['front', 0, 0],
    ['rear', 0, 43.7 + 30],
  ]);
});

it('anchors a cable to a hidden panel below its device', () => {
  const { from } = layoutTwoDevices({ visiblePanelSides: ['front'] }).cablesById.get('upper')!;

  expect(from.isHidden).toBe(true);
  expect(from.yMm).toBeGreaterThan(43.7);
});

it('shows the first panel when the device has none of the visible sides', () => {
  const { panels } = layoutTwoDevices({ visiblePanelSides: ['top'] }).devicesById.get('first')!;

  expect(panels.map(({ panel }) => panel.side)).toEqual(['front']);
});

it('keeps a device that the catalogue lacks, without its cables', () => {
  const layout = layoutTwoDevices({ catalogueDeviceId: 'missing' });

  expect([layout.devicesById.size, layout.cablesById.size]).toEqual([2, 0]);
});

it('separates two cables whose sockets are in one column', () => {
  const [upper, lower] = [...layoutTwoDevices().cablesById.values()].map(({ curve }) =>
    getCurvePoint(curve, 0.5),
  );

  expect(Math.abs(upper!.xMm - lower!.xMm)).toBeGreaterThan(5);
});
