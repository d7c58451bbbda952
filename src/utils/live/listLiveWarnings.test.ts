import { createLocalization } from '../../../dev/factories/localization';
import { createLiveRows, createRouterGraph } from '../../../dev/factories/routerGraph';
import { describeWarning } from './describeComparison';
import { getCabledPorts } from './getCabledPorts';
import { listLiveWarnings } from './listLiveWarnings';

const WIRES = [
  ['Camera/sdi-out', 'Router/sdi-in-1'],
  ['Recorder/sdi-out-1', 'Router/sdi-in-2'],
  ['Router/sdi-out-1', 'Monitor/sdi-in-1'],
];
const UNROUTED_CAMERA = 'Camera is routed to no output';

function listTitles(wires, inputIndices) {
  const { graph, router } = createRouterGraph(wires);
  const ports = getCabledPorts(graph, router);
  return listLiveWarnings(graph, router, createLiveRows({ graph, router }, inputIndices)).map(
    (warning) => describeWarning(ports, warning, createLocalization()).title,
  );
}

it('has no warning when every crosspoint is cabled and the camera is routed', () => {
  expect(listTitles(WIRES, [0])).toEqual([]);
});

describe('a camera', () => {
  it('is unrouted when no output takes its input', () => {
    expect(listTitles(WIRES, [1])).toEqual([UNROUTED_CAMERA]);
  });

  it('is unrouted when only an output without a cable takes it', () => {
    expect(listTitles(WIRES, [1, 0])).toContain(UNROUTED_CAMERA);
  });

  it('is unrouted when its cable ends at a patch panel', () => {
    expect(listTitles([['Camera/sdi-out', 'Patch/front-1']], [])).toEqual([UNROUTED_CAMERA]);
  });

  it('is unrouted although it shares a network with an encoder', () => {
    const wires = [
      ['Network/port-1', 'PTZ/ethernet'],
      ['Network/port-2', 'Encoder/ethernet'],
    ];

    expect(listTitles(wires, [])).toEqual(['PTZ is routed to no output']);
  });

  it('is routed when it reaches a destination without the router', () => {
    const wires = [
      ['Camera/sdi-out', 'DA/sdi-in'],
      ['DA/sdi-out-1', 'Router/sdi-in-1'],
      ['DA/sdi-out-2', 'Switcher/sdi-in-1'],
    ];

    expect(listTitles(wires, [])).toEqual([]);
  });
});

it('warns of a cabled output that takes an input without a cable', () => {
  expect(listTitles(WIRES, [8])).toContain('Input 9 has no cable in the plan');
});

it('groups the uncabled outputs of one source', () => {
  expect(listTitles(WIRES, [0, 0, 0, 0])).toEqual(['Outputs 2–4 have no cable in the plan']);
});

it('groups all crosspoints without a cable on either port', () => {
  expect(listTitles(WIRES, [0, 7, 8, 9])).toEqual(['3 crosspoints have no cable at either end']);
});

it('warns of two cables on one socket', () => {
  expect(listTitles([...WIRES, ['Switcher/sdi-out-1', 'Router/sdi-in-2']], [0])).toEqual([
    '2 cables on Router · SDI IN 2',
  ]);
});
