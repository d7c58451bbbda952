import { createCustomDevice } from '../../../dev/factories/devices';
import { createGraph } from '../../../dev/factories/graph';
import { createCable, createInstance } from '../../../dev/factories/records';
import { getCurvePoint } from './cableCurves';
import { layoutCanvas } from './layoutCanvas';
import { resolveTap } from './resolveTap';

const ROW_Y_MM = 43.7 / 2;
const layout = layoutCanvas(
  createGraph({
    customDevices: [
      createCustomDevice('box', {
        sockets: [
          { id: 'xlr', connectorTypeId: 'xlr3-f', x: 100 / 482.6 },
          { id: 'usb', connectorTypeId: 'usb-c', x: 118 / 482.6 },
        ],
      }),
    ],
    instances: [createInstance('upper', 'box'), createInstance('lower', 'box', { canvasYMm: 400 })],
    cables: [createCable('upper/xlr', 'lower/xlr', { id: 'cable' })],
  }),
);
const cable = layout.cablesById.get('cable')!;

function tapAt(xMm: number, yMm: number, pointsPerMm = 2) {
  return resolveTap(layout, [cable], { xMm, yMm }, pointsPerMm);
}

it('selects the nearest socket within 22 points', () => {
  expect(tapAt(118 + 10.5, ROW_Y_MM)).toMatchObject({ socketRef: { socketId: 'usb' } });
});

it('selects the device beyond 22 points from its sockets', () => {
  expect(tapAt(118 + 11.5, ROW_Y_MM)).toEqual({ kind: 'device', instanceId: 'upper' });
});

it('prefers the socket under the finger to a nearer centre', () => {
  expect(tapAt(110, ROW_Y_MM)).toMatchObject({ socketRef: { socketId: 'xlr' } });
});

it('prefers a socket to the cable in it', () => {
  expect(tapAt(100, ROW_Y_MM).kind).toBe('socket');
});

it('zooms where sockets are too small to hit', () => {
  expect(tapAt(100, ROW_Y_MM, 0.5).kind).toBe('zoom');
});

it('selects a cable along its curve', () => {
  const { xMm, yMm } = getCurvePoint(cable.curve, 0.5);

  expect(tapAt(xMm + 8, yMm)).toEqual({ kind: 'cable', cableId: 'cable' });
});

it('reports the background away from every item', () => {
  expect(tapAt(300, 200).kind).toBe('background');
});
