import { createRouterGraph } from '../../../dev/factories/routerGraph';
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
