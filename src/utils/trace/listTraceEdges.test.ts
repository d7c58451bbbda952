import { createCustomDevice } from '../../../dev/factories/devices';
import { getSocketNode } from '../../../dev/factories/graph';
import { createWiredGraph } from '../../../dev/factories/wiring';
import { traceSignal } from './traceSignal';

const SERIAL = { connectorTypeId: 'de9-f', signalTypeIds: ['rs232'], level: 'n/a' };
const INFRARED = { connectorTypeId: 'jack-35', signalTypeIds: ['ir'], level: 'n/a' };
const HDBASET = { connectorTypeId: 'rj45', signalTypeIds: ['hdbaset-hd'] };
const USB = { connectorTypeId: 'usb-c', signalTypeIds: ['usb-2'], direction: 'bidi' };

const COMMON_SOCKETS = [
  { id: 'video-in' },
  { id: 'video-out', direction: 'out' },
  { id: 'serial', ...SERIAL, direction: 'bidi' },
  { id: 'ir-in', ...INFRARED },
  { id: 'ir-out', ...INFRARED, direction: 'out' },
  { id: 'usb', ...USB },
];

function createConversion(fromSocketIds, toSocketIds) {
  return { mode: 'oneWayConvert', fromSocketIds, toSocketIds };
}

function createExtender(id, direction, videoRoute) {
  return createCustomDevice(id, {
    sockets: [...COMMON_SOCKETS, { id: 'link', ...HDBASET, direction }],
    routes: [
      videoRoute,
      createConversion(['serial', 'ir-in'], ['link']),
      createConversion(['link', 'usb'], ['serial', 'ir-out']),
    ],
  });
}

const graph = createWiredGraph(
  {
    Source: 'endpoint',
    Transmitter: 'transmitter',
    Patch: 'generic-rj45-patch-panel-24',
    Receiver: 'receiver',
    Display: 'endpoint',
  },
  [
    ['Source/video-out', 'Transmitter/video-in'],
    ['Source/serial', 'Transmitter/serial'],
    ['Transmitter/ir-out', 'Source/ir-in'],
    ['Transmitter/link', 'Patch/front-1'],
    ['Patch/rear-1', 'Receiver/link'],
    ['Receiver/video-out', 'Display/video-in'],
    ['Receiver/serial', 'Display/serial'],
    ['Receiver/ir-out', 'Display/ir-in'],
    ['Display/ir-out', 'Receiver/ir-in'],
    ['Source/usb', 'Receiver/usb'],
  ],
  {
    customDevices: [
      createCustomDevice('endpoint', { sockets: COMMON_SOCKETS }),
      createExtender('transmitter', 'out', createConversion(['video-in'], ['link'])),
      createExtender('receiver', 'in', createConversion(['link'], ['video-out'])),
    ],
  },
);

function listEndKeys(startKey, direction = 'downstream') {
  const { hops } = traceSignal(graph, getSocketNode(graph, startKey), direction);
  return hops.filter(({ children }) => children.length === 0).map(({ node }) => node.key);
}

it('follows RS-232 over HDBaseT to the far RS-232 socket alone', () => {
  expect(listEndKeys('Source/serial')).toEqual(['Display/serial']);
});

it('follows infrared against the direction of the picture', () => {
  expect(listEndKeys('Display/ir-out')).toEqual(['Source/ir-in']);
});

it('finds the source of tunnelled control data', () => {
  expect(listEndKeys('Source/ir-in', 'upstream')).toEqual(['Display/ir-out']);
});

it('keeps the picture out of the control sockets', () => {
  expect(listEndKeys('Source/video-out')).toEqual(['Display/video-in']);
});

it('lets a computer reach control sockets over a data link', () => {
  expect(listEndKeys('Source/usb')).toEqual(['Display/serial', 'Display/ir-in']);
});
