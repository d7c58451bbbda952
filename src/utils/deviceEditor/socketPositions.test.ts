import { createDraftWithRows, createRowDraft } from '../../../dev/factories/deviceEditor';
import { getPanel } from '../catalogue/getPanel';
import { validateDevice } from '../catalogue/validateDevice';
import { getSocketCenterMm } from '../drawing/socketGeometry';
import { changeRackSize } from './panelEdits';
import { addSockets, copySocket } from './socketEdits';
import { snapPoint } from './socketPositions';

const device = createDraftWithRows('router', [
  createRowDraft('sdi-12g:in', 2, { origin: { xMm: 100, yMm: 10 }, pitchMm: 25 }),
]);
const panel = getPanel(device, 'rear');

it.each([
  ['the row of a neighbor', { xMm: 300, yMm: 12 }, { xMm: 300, yMm: 10 }],
  ['the column of a neighbor', { xMm: 102, yMm: 35 }, { xMm: 100, yMm: 35 }],
  ['the spacing of a row', { xMm: 148, yMm: 11 }, { xMm: 150, yMm: 10 }],
  ['nothing beyond the tolerance', { xMm: 104, yMm: 35 }, { xMm: 104, yMm: 35 }],
])('snaps to %s', (_name, point, expected) => {
  expect(snapPoint(point, panel, device.sockets, 3)).toMatchObject({
    xMm: expect.closeTo(expected.xMm),
    yMm: expect.closeTo(expected.yMm),
  });
});

it('continues the spacing with a copy of the last socket', () => {
  expect(copySocket(device, device.sockets[1]).x).toBeCloseTo(150 / 482.6, 5);
});

it('continues the numbering with a copy', () => {
  expect(copySocket(device, device.sockets[0]).label).toBe('SDI IN 3');
});

it('puts a copy into free space when the adjacent position is taken', () => {
  expect(validateDevice(addSockets(device, [copySocket(device, device.sockets[0])]))).toEqual([]);
});

it('keeps positions in millimetres when the device is resized', () => {
  const resized = changeRackSize(device, { rackUnits: 3, widthFraction: 'half' });

  expect(getSocketCenterMm(getPanel(resized, 'rear'), resized.sockets[0])).toEqual({
    xMm: expect.closeTo(100),
    yMm: expect.closeTo(10),
  });
});
