import type { CatalogueDevice } from '../../src/types/catalogue';
import type { Socket } from '../../src/types/socket';
import { expandDevice } from '../../src/utils/catalogue/expandDevice';
import { findMainSignal, isEthernetSocket } from '../../src/utils/graph/socketSignals';
import { checkCandidate } from '../factories/wiring';
import { readDeviceEntries } from './deviceDirectory';

const devices = readDeviceEntries().map(expandDevice);

function listSocketKeys(predicate: (socket: Socket, device: CatalogueDevice) => boolean) {
  return devices.flatMap((device) =>
    device.sockets
      .filter((socket) => predicate(socket, device))
      .map(({ id }) => `${device.id}/${id}`),
  );
}

function isOriginatingOutput(socket: Socket, standards: string[]) {
  const signal = findMainSignal(socket.signalTypeIds);
  return (
    socket.direction === 'out' &&
    !socket.passThrough &&
    standards.includes(signal.standard ?? signal.id)
  );
}

it('repeats the input at every video output of a monitor or distribution amplifier', () => {
  const invalidKeys = listSocketKeys(
    (socket, { category }) =>
      ['monitor', 'distributionAmplifier'].includes(category) &&
      isOriginatingOutput(socket, ['sdi', 'hdmi']),
  );

  expect(invalidKeys).toEqual([]);
});

it('repeats the input at every HDBaseT and HDMI fibre output, except on a scaling switcher', () => {
  const invalidKeys = listSocketKeys(
    (socket, { category }) =>
      category !== 'switcher' && isOriginatingOutput(socket, ['hdbaset', 'hdmi-fibre']),
  );

  expect(invalidKeys).toEqual([]);
});

it.each([
  ['camera3g', 'sdi-3g'],
  ['camera12g', 'sdi-12g'],
])('keeps the rate of %s over a radio link', (cameraName, expectedSignalId) => {
  const check = checkCandidate(
    ['teradek-bolt-4k-rx/sdi-out-1', 'monitor12g/sdi-in-1'],
    [
      [`${cameraName}/sdi-out`, 'teradek-bolt-4k-tx/sdi-in'],
      ['teradek-bolt-4k-tx/radio', 'teradek-bolt-4k-rx/radio'],
    ],
  );

  expect(check.signal.id).toBe(expectedSignalId);
});

it('states the voltage of every mains supply but the NEMA outlet, which has 100 V in Japan', () => {
  const socketKeys = listSocketKeys(
    (socket) => isOriginatingOutput(socket, ['mains']) && !socket.voltageRangeV,
  );

  expect(socketKeys).toEqual(['generic-mains-outlet-nema/out']);
});

it('supplies no general DC power from a lamp socket', () => {
  expect(
    listSocketKeys(
      ({ label, signalTypeIds }) => /lamp/i.test(label) && signalTypeIds.includes('dc'),
    ),
  ).toEqual([]);
});

it.each(['dante', 'ndi'])('lists %s on the network port of every computer', (signalTypeId) => {
  const invalidKeys = listSocketKeys(
    (socket, { category }) =>
      category === 'computer' &&
      isEthernetSocket(socket) &&
      !socket.signalTypeIds.includes(signalTypeId),
  );

  expect(invalidKeys).toEqual([]);
});
