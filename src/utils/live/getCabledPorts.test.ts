import { createCustomDevice } from '../../../dev/factories/devices';
import { createRouterGraph } from '../../../dev/factories/routerGraph';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createWiredGraph } from '../../../dev/factories/wiring';
import { getCabledPorts } from './getCabledPorts';

function getPorts(wires) {
  const { graph, router } = createRouterGraph(wires);
  return getCabledPorts(graph, router);
}

it('names an input after the source behind a patch panel and a distribution amplifier', () => {
  const ports = getPorts([
    ['Camera/sdi-out', 'DA/sdi-in'],
    ['DA/sdi-out-2', 'Patch/front-1'],
    ['Patch/rear-1', 'Router/sdi-in-2'],
  ]);

  expect(ports.input.get(1).endNames).toEqual(['Camera']);
});

it.each([
  [
    'the destination behind a converter',
    [
      ['Router/sdi-out-1', 'Converter/sdi-in'],
      ['Converter/hdmi-out', 'Recorder/hdmi-in'],
    ],
    ['Recorder'],
  ],
  [
    'every destination of a distribution amplifier',
    [
      ['Router/sdi-out-1', 'DA/sdi-in'],
      ['DA/sdi-out-1', 'Monitor/sdi-in-1'],
      ['DA/sdi-out-2', 'Recorder/sdi-in'],
    ],
    ['Monitor', 'Recorder'],
  ],
  [
    'a monitor, not the device on its loop output',
    [
      ['Router/sdi-out-1', 'Monitor/sdi-in-1'],
      ['Monitor/sdi-out-1', 'Recorder/sdi-in'],
    ],
    ['Monitor'],
  ],
  ['a converter that leads nowhere', [['Router/sdi-out-1', 'Converter/sdi-in']], ['Converter']],
  [
    'the socket of a device on several outputs',
    [
      ['Router/sdi-out-1', 'Switcher/sdi-in-3'],
      ['Router/sdi-out-2', 'Switcher/sdi-in-4'],
    ],
    ['Switcher · SDI IN 3'],
  ],
])('names an output after %s', (_, wires, expectedNames) => {
  expect(getPorts(wires).output.get(0).endNames).toEqual(expectedNames);
});

it('omits ports without a cable', () => {
  expect([...getPorts([['Router/sdi-out-6', 'Monitor/sdi-in-1']]).output.keys()]).toEqual([5]);
});

it('names a mirrored output after the destinations of both its sockets', () => {
  const device = createCustomDevice('mirrored-router', {
    category: 'router',
    sockets: [
      { id: 'in', routerPortIndex: 0 },
      { id: 'out-a', direction: 'out', routerPortIndex: 0 },
      { id: 'out-b', direction: 'out', routerPortIndex: 0 },
    ],
    routes: [{ mode: 'matrix', fromSocketIds: ['in'], toSocketIds: ['out-a', 'out-b'] }],
  });
  const graph = createWiredGraph(
    { Router: device.id, Stage: DEVICE_IDS.monitor3g, Lobby: DEVICE_IDS.monitor3g },
    [
      ['Router/out-a', 'Stage/sdi-in-1'],
      ['Router/out-b', 'Lobby/sdi-in-1'],
    ],
    { customDevices: [device] },
  );

  const ports = getCabledPorts(graph, graph.instances.get('Router'));

  expect(ports.output.get(0).endNames).toEqual(['Stage', 'Lobby']);
});
