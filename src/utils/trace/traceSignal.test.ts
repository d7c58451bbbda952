import { createCustomDevice } from '../../../dev/factories/devices';
import { createGraph, getSocketNode } from '../../../dev/factories/graph';
import {
  createCrossConnectedRouters,
  createGraphFromWires,
  type Wire,
} from '../../../dev/factories/wiring';
import type { FlowDirection, TraceBranch } from '../../types/trace';
import { checkHop } from './checkHop';
import { traceSignal } from './traceSignal';

/** Returns the whole tree, a line a hop, indented by depth and followed by the hop's violations. */
function listHops(wires: Wire[], startKey: string, direction: FlowDirection = 'downstream') {
  const graph = createGraphFromWires(wires);
  const formatBranch = (branch: TraceBranch, indent: string): string[] =>
    branch.children.flatMap((hop) => {
      const { violations } = checkHop(graph, hop, direction);
      const suffix = violations.map(({ ruleId, variant }) => ` [${variant ?? ruleId}]`).join('');
      return [
        `${indent}${hop.nearNode.key} > ${hop.node.key}${suffix}`,
        ...formatBranch(hop, `${indent}  `),
      ];
    });
  return formatBranch(traceSignal(graph, getSocketNode(graph, startKey), direction).root, '');
}

it('follows every branch of a distribution amplifier, and a loop output', () => {
  const wires: Wire[] = [
    ['camera3g/sdi-out', 'distributionAmplifier/sdi-in'],
    ['distributionAmplifier/sdi-out-1', 'monitor3g/sdi-in-1'],
    ['distributionAmplifier/sdi-out-2', 'monitor12g/sdi-in-1'],
    ['distributionAmplifier/sdi-out-8', 'router/sdi-in-1'],
    ['monitor3g/sdi-out-1', 'monitor3g-2/sdi-in-1'],
  ];

  expect(listHops(wires, 'camera3g/sdi-out')).toEqual([
    'camera3g/sdi-out > distributionAmplifier/sdi-in',
    '  distributionAmplifier/sdi-out-1 > monitor3g/sdi-in-1',
    '    monitor3g/sdi-out-1 > monitor3g-2/sdi-in-1',
    '  distributionAmplifier/sdi-out-2 > monitor12g/sdi-in-1',
    '  distributionAmplifier/sdi-out-8 > router/sdi-in-1',
  ]);
});

it('stops at a one-way converter that is entered backwards', () => {
  const wires: Wire[] = [
    ['camera3g/sdi-out', 'hdmiToSdi/sdi-out-1'],
    ['hdmiToSdi/hdmi-in', 'display/hdmi-in-1'],
  ];

  expect(listHops(wires, 'camera3g/sdi-out')).toEqual([
    'camera3g/sdi-out > hdmiToSdi/sdi-out-1 [converter]',
  ]);
});

it('follows audio over a radio link and through an embedder', () => {
  const wires: Wire[] = [
    ['boss-ds-1/out', 'shure-ulxd1/in'],
    ['shure-ulxd1/radio', 'shure-ulxd4/radio'],
    ['shure-ulxd4/out', 'embedder/audio-in-1'],
    ['embedder/sdi-out', 'monitor3g/sdi-in-1'],
  ];

  expect(listHops(wires, 'boss-ds-1/out')).toEqual([
    'boss-ds-1/out > shure-ulxd1/in',
    '  shure-ulxd1/radio > shure-ulxd4/radio',
    '    shure-ulxd4/out > embedder/audio-in-1',
    '      embedder/sdi-out > monitor3g/sdi-in-1',
  ]);
});

it('starts a new signal at a loop output that cannot carry the arriving one', () => {
  const monitor = createCustomDevice('monitor', {
    sockets: [
      { id: 'in', connectorTypeId: 'hdmi', signalTypeIds: ['hdmi-hd'] },
      { id: 'loop', direction: 'out', passThrough: 'active' },
    ],
    routes: [{ fromSocketIds: ['in'], toSocketIds: ['loop'], mode: 'fixed' }],
  });
  const wires: Wire[] = [
    ['laptop/hdmi-out', 'monitor/in'],
    ['monitor/loop', 'router/sdi-in-1'],
  ];
  const graph = createGraphFromWires(wires, [], { customDevices: [monitor] });

  const { hops } = traceSignal(graph, getSocketNode(graph, 'laptop/hdmi-out'), 'downstream');

  expect(hops.map(({ originNode }) => originNode.key)).toEqual(['laptop/hdmi-out', 'monitor/loop']);
});

it('forwards Dante only to the ports that list it', () => {
  const wires: Wire[] = [
    ['networkSwitch/port-1', 'danteStageBox/dante-primary'],
    ['networkSwitch/port-2', 'router/ethernet'],
    ['networkSwitch/port-3', 'danteStageBox-2/dante-primary'],
  ];

  expect(listHops(wires, 'danteStageBox/dante-primary')).toEqual([
    'danteStageBox/dante-primary > networkSwitch/port-1',
    '  networkSwitch/port-3 > danteStageBox-2/dante-primary',
  ]);
});

describe('a patch panel', () => {
  const wires: Wire[] = [
    ['camera3g/sdi-out', 'bncPanel/rear-1'],
    ['bncPanel/front-2', 'bncPanel/front-1'],
    ['bncPanel/rear-2', 'monitor3g/sdi-in-1'],
    ['bncPanel/rear-3', 'monitor12g/sdi-in-1'],
  ];

  it('is crossed by its patch cord, touching no other port', () => {
    expect(listHops(wires, 'camera3g/sdi-out')).toEqual([
      'camera3g/sdi-out > bncPanel/rear-1',
      '  bncPanel/front-1 > bncPanel/front-2',
      '    bncPanel/rear-2 > monitor3g/sdi-in-1',
    ]);
  });

  it('is crossed in reverse', () => {
    expect(listHops(wires, 'monitor3g/sdi-in-1', 'upstream')).toEqual([
      'monitor3g/sdi-in-1 > bncPanel/rear-2',
      '  bncPanel/front-2 > bncPanel/front-1',
      '    bncPanel/rear-1 > camera3g/sdi-out',
    ]);
  });

  it('breaks 12G where it joins 50 m and 30 m', () => {
    const longWires: Wire[] = [
      ['camera12g/sdi-out', 'bncPanel/rear-1', { overrideLengthM: 50 }],
      ['bncPanel/front-1', 'monitor12g/sdi-in-1', { overrideLengthM: 30 }],
    ];

    expect(listHops(longWires, 'camera12g/sdi-out')).toEqual([
      'camera12g/sdi-out > bncPanel/rear-1',
      '  bncPanel/front-1 > monitor12g/sdi-in-1 [max-run-exceeded]',
    ]);
  });
});

describe('a half-normalled patchbay', () => {
  const wires: Wire[] = [
    ['preamplifier/out-1', 'patchbay/rear-upper-1'],
    ['patchbay/rear-lower-1', 'compressor/in-1'],
  ];
  const breakingWire: Wire = ['danteStageBox/out-1', 'patchbay/front-lower-1'];

  it('keeps its normal when the upper jack is tapped', () => {
    expect(
      listHops([...wires, ['patchbay/front-upper-1', 'compressor/in-2']], 'preamplifier/out-1'),
    ).toEqual([
      'preamplifier/out-1 > patchbay/rear-upper-1',
      '  patchbay/front-upper-1 > compressor/in-2',
      '  patchbay/rear-lower-1 > compressor/in-1',
    ]);
  });

  it('ends the path at a broken normal', () => {
    expect(listHops([...wires, breakingWire], 'preamplifier/out-1')).toEqual([
      'preamplifier/out-1 > patchbay/rear-upper-1',
    ]);
  });

  it('is fed only by the cable that breaks its normal', () => {
    expect(listHops([...wires, breakingWire], 'compressor/in-1', 'upstream')).toEqual([
      'compressor/in-1 > patchbay/rear-lower-1',
      '  patchbay/front-lower-1 > danteStageBox/out-1',
    ]);
  });
});

describe('a router', () => {
  const wires: Wire[] = [
    ['camera3g/sdi-out', 'router/sdi-in-1'],
    ['camera12g/sdi-out', 'router/sdi-in-2'],
    ['router/sdi-out-1', 'monitor12g/sdi-in-1'],
    ['router/sdi-out-2', 'switcher3g/sdi-in-1'],
  ];

  it('is followed through a switcher and back once', () => {
    expect(
      listHops([...wires, ['switcher3g/sdi-out-1', 'router/sdi-in-3']], 'camera3g/sdi-out'),
    ).toEqual([
      'camera3g/sdi-out > router/sdi-in-1',
      '  router/sdi-out-1 > monitor12g/sdi-in-1',
      '  router/sdi-out-2 > switcher3g/sdi-in-1',
      '    switcher3g/sdi-out-1 > router/sdi-in-3',
    ]);
  });

  it('breaks the hop where 12G arrives at a 3G input, and lists what lies behind it', () => {
    expect(
      listHops([...wires, ['switcher3g/sdi-out-1', 'monitor3g/sdi-in-1']], 'camera12g/sdi-out'),
    ).toEqual([
      'camera12g/sdi-out > router/sdi-in-2',
      '  router/sdi-out-1 > monitor12g/sdi-in-1',
      '  router/sdi-out-2 > switcher3g/sdi-in-1 [rate-exceeded]',
      '    switcher3g/sdi-out-1 > monitor3g/sdi-in-1',
    ]);
  });

  it('can feed an input from any of its sources', () => {
    expect(listHops(wires, 'monitor12g/sdi-in-1', 'upstream')).toEqual([
      'monitor12g/sdi-in-1 > router/sdi-out-1',
      '  router/sdi-in-1 > camera3g/sdi-out',
      '  router/sdi-in-2 > camera12g/sdi-out',
    ]);
  });

  it('lists each cable between two cross-connected 80 × 80 routers once', () => {
    const graph = createGraph(createCrossConnectedRouters());

    const { hops } = traceSignal(graph, getSocketNode(graph, 'Camera/sdi-out'), 'downstream');

    expect(hops.map(({ cable }) => cable.id).sort()).toEqual([...graph.cables.keys()].sort());
  });
});
