import { createCustomDevice } from '../../../dev/factories/devices';
import { createGraph, getSocketNode } from '../../../dev/factories/graph';
import {
  createInstance,
  createLocation,
  createRackCase,
  createRackItem,
} from '../../../dev/factories/records';
import { estimateCableLength } from './estimateCableLength';

const device = createCustomDevice('device', {
  sockets: [{ id: 'rear' }, { id: 'front', panel: 'front' }, { id: 'left', panel: 'left' }],
});
const rackCases = [
  createRackCase({ id: 'first' }),
  createRackCase({ id: 'second', positionX: 600, depthMm: 450 }),
  createRackCase({ id: 'flipped', positionX: 600, flipped: true }),
];
const locations = [
  createLocation({ id: 'room' }),
  createLocation({ id: 'stage', distanceM: 25, localRunM: 8, order: 1 }),
];
const rackItems = [createRackItem('first', { id: 'shelf', rackUnitTop: 11 })];

function estimateLength(
  fromPlacement,
  toPlacement,
  { toSocketId = 'rear', slackPercent = 10 } = {},
) {
  const instances = [
    createInstance('from', device.id, fromPlacement),
    createInstance('to', device.id, toPlacement),
  ];
  const graph = createGraph({
    customDevices: [device],
    rackCases,
    rackItems,
    locations,
    instances,
    slackPercent,
  });
  return estimateCableLength(
    graph,
    getSocketNode(graph, 'from/rear'),
    getSocketNode(graph, `to/${toSocketId}`),
  );
}

describe('within one case', () => {
  const upperUnit = { caseId: 'first', rackUnitTop: 11 };
  const lowerUnit = { caseId: 'first', rackUnitTop: 1 };

  it('adds the vertical distance, a service loop and slack', () => {
    expect(estimateLength(upperUnit, lowerUnit).lengthM).toBeCloseTo(0.819, 3);
  });

  it('adds nothing at 0 % slack', () => {
    expect(estimateLength(upperUnit, lowerUnit, { slackPercent: 0 }).lengthM).toBeCloseTo(
      0.7445,
      4,
    );
  });

  it('adds the case depth between a rear and a front socket', () => {
    expect(estimateLength(upperUnit, lowerUnit, { toSocketId: 'front' }).lengthM).toBeCloseTo(
      1.479,
      3,
    );
  });

  it('adds the case depth to the rear panel of a rear-mounted device', () => {
    expect(estimateLength(upperUnit, { ...lowerUnit, side: 'rear' }).lengthM).toBeCloseTo(1.479, 3);
  });

  it('counts a side panel as rear', () => {
    expect(estimateLength(upperUnit, lowerUnit, { toSocketId: 'left' }).lengthM).toBeCloseTo(
      0.819,
      3,
    );
  });

  it('measures a device on a shelf from the unit of that shelf', () => {
    expect(estimateLength({ shelfId: 'shelf' }, lowerUnit).lengthM).toBeCloseTo(0.819, 3);
  });
});

describe('between two cases', () => {
  const source = { caseId: 'first', rackUnitTop: 10 };

  it('routes over the top of both cases', () => {
    expect(estimateLength(source, { caseId: 'second', rackUnitTop: 4 }).lengthM).toBeCloseTo(
      1.809,
      3,
    );
  });

  it('adds the greater depth when the sockets face opposite sides', () => {
    expect(
      estimateLength(source, { caseId: 'second', rackUnitTop: 4 }, { toSocketId: 'front' }).lengthM,
    ).toBeCloseTo(2.469, 3);
  });

  it('turns the sockets of a flipped case around', () => {
    expect(estimateLength(source, { caseId: 'flipped', rackUnitTop: 4 }).lengthM).toBeCloseTo(
      2.469,
      3,
    );
  });
});

describe('outside the cases', () => {
  it('adds the distance of a location to the way into a case', () => {
    expect(
      estimateLength({ locationId: 'stage' }, { caseId: 'first', rackUnitTop: 10 }).lengthM,
    ).toBeCloseTo(28.258, 3);
  });

  it('uses the local run within one location', () => {
    expect(estimateLength({ locationId: 'stage' }, { locationId: 'stage' }).lengthM).toBeCloseTo(
      8.8,
      3,
    );
  });

  it('adds both distances between two locations', () => {
    expect(estimateLength({ locationId: 'stage' }, { locationId: 'room' }).lengthM).toBeCloseTo(
      30.8,
      3,
    );
  });

  it('puts a device whose case no longer exists in the default location', () => {
    expect(estimateLength({ caseId: 'deleted', rackUnitTop: 3 }, {}).locations).toEqual([
      locations[0],
    ]);
  });
});
