import fc from 'fast-check';

import type { SetupGraph } from '../../src/types/graph';
import type { RecordChange } from '../../src/types/records';
import { previewChanges } from '../../src/utils/graph/createSetupGraph';
import { findSocketNode } from '../../src/utils/graph/socketNodes';
import { deleteRecord, putRecord } from '../../src/utils/records/recordChanges';
import { createCable, createLocation, parseSocketRef } from './records';
import { checkWire, createGraphFromWires } from './wiring';

/** Each group is small enough that random cables form runs, rings and shared supplies. */
const SOCKET_GROUPS: readonly Record<string, readonly string[]>[] = [
  {
    camera12g: ['sdi-out'],
    camera3g: ['sdi-out'],
    router: ['sdi-in-1', 'sdi-in-2', 'sdi-out-1', 'sdi-out-2'],
    distributionAmplifier: ['sdi-in', 'sdi-out-1', 'sdi-out-2'],
    bncPanel: ['front-1', 'rear-1', 'front-2', 'rear-2'],
    monitor3g: ['sdi-in-1', 'sdi-out-1'],
  },
  {
    microphone: ['out'],
    preamplifier: ['mic-in-1', 'out-1'],
    compressor: ['in-1', 'out-1'],
    patchbay: ['front-upper-1', 'front-lower-1', 'rear-upper-1', 'rear-lower-1'],
    'generic-db25-breakout-inputs': ['in-1', 'in-2', 'db25'],
  },
  {
    networkSwitch: ['port-1', 'port-2', 'port-3'],
    'networkSwitch-2': ['port-1', 'port-9', 'port-10'],
    danteStageBox: ['dante-primary', 'dante-secondary'],
    poeCamera: ['ethernet', 'dc-in'],
    'generic-power-supply-12v': ['out'],
    'generic-rj45-coupler': ['a', 'b'],
  },
  {
    ups: ['in', 'out-1', 'out-2'],
    powerStrip: ['in', 'out-1', 'out-2'],
    amplifier: ['power'],
    'crown-dci-4-300': ['power'],
  },
];

const SETUP_RATE_CAPS_GBPS = [undefined, 1.485, 2.97, 5.94];

const editArbitrary = fc.record({
  kind: fc.oneof(
    { arbitrary: fc.constant('connectValid' as const), weight: 3 },
    {
      arbitrary: fc.constantFrom(
        'connectAny',
        'deleteCable',
        'setLength',
        'capRate',
        'capSetupRate',
        'relocate',
        'setDistance',
      ),
      weight: 4,
    },
  ),
  index: fc.noBias(fc.nat(9999)),
  isDeviceDeleted: fc.noBias(fc.nat(40)).map((value) => value === 0),
});
type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function selectItem<Item>(items: Iterable<Item>, index: number): Item | undefined {
  const list = [...items];
  return list[index % list.length];
}

function planCable(
  graph: SetupGraph,
  socketKeys: readonly string[],
  { kind, index }: Edit,
): RecordChange | undefined {
  const keys = socketKeys.filter((key) => findSocketNode(graph, parseSocketRef(key)));
  const fromKey = selectItem(keys, index) ?? '';
  const toKeys = keys.filter(
    (key) => kind === 'connectAny' || checkWire(graph, fromKey, key).status === 'ok',
  );
  const toKey = selectItem(toKeys, Math.floor(index / keys.length));
  if (!toKey) return undefined;
  const cableTypeId = checkWire(graph, fromKey, toKey).cableType?.id ?? 'bnc';
  return putRecord('cable', createCable(fromKey, toKey, { cableTypeId }));
}

function planEdit(
  graph: SetupGraph,
  socketKeys: readonly string[],
  edit: Edit,
): RecordChange | undefined {
  const cable = selectItem(graph.cables.values(), edit.index);
  const instance = selectItem(graph.instances.values(), edit.index);
  const location = selectItem(graph.locations.values(), edit.index);
  if (edit.isDeviceDeleted) return instance && deleteRecord('instance', instance);
  switch (edit.kind) {
    case 'deleteCable':
      return cable && deleteRecord('cable', cable);
    case 'setLength':
      return cable && putRecord('cable', { ...cable, overrideLengthM: 1 + (edit.index % 100) });
    case 'capRate':
      return (
        instance &&
        putRecord('instance', {
          ...instance,
          maxSdiRateGbps: instance.maxSdiRateGbps ? undefined : 1.485,
        })
      );
    case 'capSetupRate':
      return putRecord('setup', {
        ...graph.setup,
        maxSdiRateGbps: selectItem(SETUP_RATE_CAPS_GBPS, edit.index),
      });
    case 'relocate':
      return (
        instance &&
        putRecord('instance', {
          ...instance,
          locationId: instance.locationId ? undefined : 'stage',
        })
      );
    case 'setDistance':
      return (
        location &&
        putRecord('location', {
          ...location,
          distanceM: edit.index % 100,
          localRunM: 1 + (edit.index % 70),
        })
      );
    default:
      return planCable(graph, socketKeys, edit);
  }
}

/** The graphs of a small setup after each of a series of random edits, valid and invalid. */
export const graphHistoryArbitrary: fc.Arbitrary<SetupGraph[]> = fc
  .tuple(
    fc.constantFrom(...SOCKET_GROUPS),
    fc.array(editArbitrary, { minLength: 25, maxLength: 40 }),
  )
  .map(([group, edits]) => {
    const socketKeys = Object.entries(group).flatMap(([name, socketIds]) =>
      socketIds.map((id) => `${name}/${id}`),
    );
    const locations = [createLocation(), createLocation({ id: 'stage', distanceM: 60, order: 1 })];
    let graph = createGraphFromWires([], socketKeys, { locations });
    return edits.map((edit) => {
      const change = planEdit(graph, socketKeys, edit);
      graph = previewChanges(graph, change ? [change] : []);
      return graph;
    });
  });
