import { createCustomDevice } from '../../../dev/factories/devices';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createWiredGraph, getCable, listRuleIds } from '../../../dev/factories/wiring';
import { countFreeRangePairs, planCableRange } from './planCableRange';

const routers = { first: 'blackmagic-videohub-20x20-12g', second: 'blackmagic-videohub-10x10-12g' };

function planRange(deviceIds, wires, count) {
  const graph = createWiredGraph(deviceIds, wires);
  return planCableRange(graph, [...graph.cables.values()][0], count);
}

it("continues along both devices' socket order", () => {
  const plans = planRange(routers, [['first/sdi-out-5', 'second/sdi-in-1']], 2);

  expect(
    plans.map(({ cable }) => [cable.fromSocketRef.socketId, cable.toSocketRef.socketId]),
  ).toEqual([
    ['sdi-out-6', 'sdi-in-2'],
    ['sdi-out-7', 'sdi-in-3'],
  ]);
});

it('numbers the new cables consecutively', () => {
  const plans = planRange(routers, [['first/sdi-out-1', 'second/sdi-in-1']], 3);

  expect(plans.map(({ cable }) => cable.cableNumber)).toEqual(['V002', 'V003', 'V004']);
});

it('stops at the last input instead of continuing into the outputs', () => {
  expect(planRange(routers, [['first/sdi-out-1', 'second/sdi-in-8']], 16)).toHaveLength(2);
});

it('copies the entered length', () => {
  const [plan] = planRange(
    routers,
    [['first/sdi-out-1', 'second/sdi-in-1', { overrideLengthM: 7.5 }]],
    1,
  );

  expect(plan.cable.overrideLengthM).toBe(7.5);
});

it('plans no cable for a pair that a rule refuses', () => {
  const signalTypeIds = ['sdi-12g', 'sdi-3g'];
  const monitor = createCustomDevice('monitor', {
    sockets: [
      { id: 'fast', signalTypeIds },
      { id: 'slow', maxRateGbps: 2.97 },
    ],
  });
  const camera = createCustomDevice('camera', {
    sockets: ['a', 'b'].map((id) => ({ id, direction: 'out', signalTypeIds })),
  });
  const graph = createWiredGraph(
    { camera: 'camera', monitor: 'monitor' },
    [['camera/a', 'monitor/fast']],
    { customDevices: [camera, monitor] },
  );

  const [plan] = planCableRange(graph, getCable(graph, 'V001'), 1);

  expect([plan.cable, listRuleIds(plan.check)]).toEqual([undefined, ['rate-exceeded']]);
});

it('counts the free pairs up to the first occupied socket', () => {
  const graph = createWiredGraph(routers, [
    ['first/sdi-out-1', 'second/sdi-in-1'],
    ['first/sdi-out-20', 'second/sdi-in-5'],
  ]);

  expect(countFreeRangePairs(graph, getCable(graph, 'V001'))).toBe(3);
});

it('continues on the next device of the same model after its only output', () => {
  const deviceIds = {
    ...routers,
    'Camera 10': 'marshall-cv503',
    'Camera 1': 'marshall-cv503',
    'Camera 2': 'marshall-cv503',
  };

  const plans = planRange(deviceIds, [['Camera 1/sdi-out', 'first/sdi-in-1']], 8);

  expect(plans.map(({ check }) => [check.fromNode.key, check.toNode.key])).toEqual([
    ['Camera 2/sdi-out', 'first/sdi-in-2'],
    ['Camera 10/sdi-out', 'first/sdi-in-3'],
  ]);
});

it("continues from a primary Dante port to the next device's, not to the secondary", () => {
  const { networkSwitch, danteStageBox } = DEVICE_IDS;

  const [plan] = planRange(
    { Switch: networkSwitch, 'Box 1': danteStageBox, 'Box 2': danteStageBox },
    [['Switch/port-1', 'Box 1/dante-primary']],
    1,
  );

  expect(plan.check.toNode.key).toBe('Box 2/dante-primary');
});

it("stops before a recorder's loop output", () => {
  const deviceIds = { ...routers, recorder: 'blackmagic-hyperdeck-studio-hd-plus' };

  const plans = planRange(deviceIds, [['recorder/sdi-out-1', 'first/sdi-in-1']], 8);

  expect(plans.map(({ check }) => check.fromNode.socket.id)).not.toContain('sdi-loop-out');
});
