import { createGraph } from '../../../dev/factories/graph';
import { createMountedInstance, createRackContent } from '../../../dev/factories/rack';
import {
  createCable,
  createInstance,
  createLocation,
  createRackCase,
  createRackItem,
} from '../../../dev/factories/records';
import { createWiredGraph, getCable, listRuleIds } from '../../../dev/factories/wiring';
import { previewChanges } from '../graph/createSetupGraph';
import { planReplacement } from './planReplacement';

const deviceIds = {
  camera: 'blackmagic-ursa-broadcast-g2',
  spare: 'marshall-cv503',
  router: 'blackmagic-videohub-20x20-12g',
};

function replaceDevice(graph, instanceId, deviceId) {
  const plan = planReplacement(
    graph,
    graph.instances.get(instanceId),
    graph.catalogue.findDevice(deviceId),
  );
  return { ...plan, nextGraph: previewChanges(graph, plan.changes) };
}

it('keeps a cable on the socket with the same number', () => {
  const graph = createWiredGraph(deviceIds, [['camera/sdi-out', 'router/sdi-in-7']]);

  const { nextGraph } = replaceDevice(graph, 'router', 'blackmagic-videohub-10x10-12g');

  expect(getCable(nextGraph, 'V001').toSocketRef.socketId).toBe('sdi-in-7');
});

it("gives a cable without a counterpart a free socket, not another cable's counterpart", () => {
  const graph = createWiredGraph(deviceIds, [
    ['camera/sdi-out', 'router/sdi-in-15'],
    ['spare/sdi-out', 'router/sdi-in-1'],
  ]);

  const { nextGraph } = replaceDevice(graph, 'router', 'blackmagic-videohub-10x10-12g');

  expect([...nextGraph.cables.values()].map(({ toSocketRef }) => toSocketRef.socketId)).toEqual([
    'sdi-in-2',
    'sdi-in-1',
  ]);
});

it('reports a cable for which the new model has no socket', () => {
  const graph = createWiredGraph(deviceIds, [['camera/sdi-out', 'router/sdi-in-1']]);

  const { transfers } = replaceDevice(graph, 'router', 'blackmagic-atem-mini-pro');

  expect(transfers).toMatchObject([{ cable: { cableNumber: 'V001' }, result: undefined }]);
});

it('keeps a cable that fits but breaks a rule, and reports the rule', () => {
  const graph = createWiredGraph(deviceIds, [['camera/sdi-out', 'router/sdi-in-1']]);

  const { transfers } = replaceDevice(graph, 'router', 'blackmagic-smartview-duo');

  expect(listRuleIds(transfers[0].result.check)).toEqual(['rate-exceeded']);
});

it.each([
  ['entered length', { overrideLengthM: 20 }],
  ['accepted rule', { acceptedRuleIds: ['max-run-exceeded'] }],
])('keeps a cable on the socket that its %s makes valid', (_, fields) => {
  const graph = createWiredGraph(deviceIds, [['camera/sdi-out', 'router/sdi-in-1', fields]], {
    locations: [createLocation({ localRunM: 90 })],
  });

  const { nextGraph } = replaceDevice(graph, 'camera', deviceIds.camera);

  expect(getCable(nextGraph, 'V001').fromSocketRef.socketId).toBe('sdi-out');
});

it('moves both ends of a patch cord', () => {
  const graph = createWiredGraph({ panel: 'generic-bnc-patch-panel-24' }, [
    ['panel/front-1', 'panel/front-2'],
  ]);

  const { transfers } = replaceDevice(graph, 'panel', 'generic-bnc-patch-panel-16');

  expect(transfers[0].result.socketLabels).toEqual(transfers[0].oldSocketLabels);
});

describe('a cable whose far end is on an unknown device', () => {
  const graph = createGraph({
    instances: [
      createInstance('future', 'future-model'),
      createInstance('router', deviceIds.router),
    ],
    cables: [createCable('future/out', 'router/sdi-in-15')],
  });

  it('moves to a free socket', () => {
    const { nextGraph } = replaceDevice(graph, 'router', 'blackmagic-videohub-10x10-12g');

    expect(getCable(nextGraph, 'V001').toSocketRef.socketId).toBe('sdi-in-1');
  });

  it('is listed as moved', () => {
    const { transfers } = replaceDevice(graph, 'router', 'blackmagic-videohub-10x10-12g');

    expect(transfers).toMatchObject([{ result: { socketLabels: ['SDI IN 1'] } }]);
  });
});

describe('a router', () => {
  function replaceRouter(fields, deviceId = 'blackmagic-videohub-10x10-12g') {
    const graph = createWiredGraph(
      { camera: deviceIds.camera },
      [['camera/sdi-out', 'router/sdi-in-15']],
      { instances: [createInstance('router', deviceIds.router, fields)] },
    );
    return replaceDevice(graph, 'router', deviceId).nextGraph.instances.get('router');
  }

  it.each([
    ['moves a planned crosspoint with its cable', [[5, 14]], [[5, 0]]],
    ['keeps a planned crosspoint between ports without a cable', [[5, 3]], [[5, 3]]],
    ['drops a planned crosspoint whose output no longer exists', [[19, 3]], undefined],
    ['drops a planned crosspoint whose empty input another cable takes', [[5, 0]], undefined],
  ])('%s', (_, plannedCrosspoints, expectedCrosspoints) => {
    expect(replaceRouter({ plannedCrosspoints }).plannedCrosspoints).toEqual(expectedCrosspoints);
  });

  it("does not pass its protocol and port on to another maker's model", () => {
    const router = replaceRouter(
      { routerProtocol: 'videohub', routerPort: 9990 },
      'lightware-mx16x16dvi-plus',
    );

    expect(router).toMatchObject({ routerProtocol: undefined, routerPort: undefined });
  });
});

describe('in a case', () => {
  const graph = createGraph({
    rackCases: [createRackCase({ id: 'case' })],
    instances: [9, 8, 7].map((rackUnitTop) =>
      createInstance(`unit-${rackUnitTop}`, deviceIds.router, { caseId: 'case', rackUnitTop }),
    ),
  });

  it('keeps the slot for a model of the same height', () => {
    const { nextGraph } = replaceDevice(graph, 'unit-8', 'blackmagic-smart-videohub-20x20');

    expect(nextGraph.instances.get('unit-8').rackUnitTop).toBe(8);
  });

  it('takes a model that would overlap a neighbour out of the case', () => {
    const { nextGraph } = replaceDevice(graph, 'unit-8', 'blackmagic-videohub-80x80-12g');

    expect(nextGraph.instances.get('unit-8').caseId).toBeUndefined();
  });

  function replaceSizedDevice(instances, deviceId) {
    const rackItems = [createRackItem('case', { id: 'shelf', rackUnitTop: 12 })];
    const sizedGraph = createGraph(createRackContent({ instances, rackItems }));
    return replaceDevice(sizedGraph, 'old', deviceId).nextGraph.instances.get('old');
  }

  it('gives a narrower model the column that its neighbour leaves free', () => {
    const instances = [
      createMountedInstance('neighbour', 'half-width', 4, { columnIndex: 0 }),
      createMountedInstance('old', 'half-width', 4, { columnIndex: 1 }),
    ];

    expect(replaceSizedDevice(instances, 'third-width')).toMatchObject({
      rackUnitTop: 4,
      columnIndex: 2,
    });
  });

  it('extends a taller model upward from the lowest unit', () => {
    const instances = [createMountedInstance('old', 'one-unit', 1)];

    expect(replaceSizedDevice(instances, 'two-unit').rackUnitTop).toBe(2);
  });

  it('takes a rack-mounted model off the shelf', () => {
    const instances = [createInstance('old', 'desktop', { shelfId: 'shelf' })];

    expect(replaceSizedDevice(instances, 'two-unit').shelfId).toBeUndefined();
  });
});
