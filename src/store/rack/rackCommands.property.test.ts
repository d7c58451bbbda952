import fc from 'fast-check';

import { createRackContent, SIZED_DEVICE_IDS } from '../../../dev/factories/rack';
import { createInstance, createRackCase } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import type { SetupGraph } from '../../types/graph';
import type { SlotTarget } from '../../types/rack';
import { RACK_SIDES, type RackSide } from '../../types/records';
import { redoEdit, undoEdit } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import { duplicateInstance } from '../devices/deviceCommands';
import { addCase, deleteCase, flipCase, moveCase, updateCase } from './caseCommands';
import {
  deleteRackItem,
  placeSubject,
  removeFromCase,
  resizeRackItem,
  setMountingSide,
} from './placementCommands';

const parametersArbitrary = fc.record({
  caseIndex: fc.nat(),
  instanceIndex: fc.nat(),
  rackItemIndex: fc.nat(),
  rackUnitTop: fc.integer({ min: 0, max: 5 }),
  columnIndex: fc.nat(2),
  side: fc.constantFrom(...RACK_SIDES),
  isMountedBehind: fc.boolean(),
  heightRU: fc.integer({ min: 1, max: 5 }),
  depthMm: fc.constantFrom(300, 400, 700),
  itemKind: fc.constantFrom('shelf', 'drawer', 'blank'),
});
type CommandParameters =
  typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function selectId(table: ReadonlyMap<string, unknown>, index: number) {
  return [...table.keys()][index % table.size] ?? 'missing';
}

function bindCommands(store: AppStore, parameters: CommandParameters) {
  const { rackUnitTop, columnIndex, side, isMountedBehind, heightRU, depthMm, itemKind } =
    parameters;
  const graph = getOpenGraph(store);
  const caseId = selectId(graph.rackCases, parameters.caseIndex);
  const instanceId = selectId(graph.instances, parameters.instanceIndex);
  const rackItemId = selectId(graph.rackItems, parameters.rackItemIndex);
  const slot: SlotTarget = {
    kind: 'slot',
    caseId,
    rackUnitTop,
    columnIndex,
    side,
    isMountedBehind,
  };
  return {
    placeDevice: () => placeSubject(store, { kind: 'device', instanceId }, slot),
    shelveDevice: () =>
      placeSubject(store, { kind: 'device', instanceId }, { kind: 'shelf', shelfId: rackItemId }),
    setMountingSide: () => setMountingSide(store, instanceId, side),
    removeFromCase: () => removeFromCase(store, instanceId),
    duplicateInstance: () => duplicateInstance(store, instanceId),
    addRackItem: () => placeSubject(store, { kind: 'newRackItem', itemKind }, slot),
    moveRackItem: () => placeSubject(store, { kind: 'rackItem', rackItemId }, slot),
    resizeRackItem: () => resizeRackItem(store, rackItemId, heightRU),
    deleteRackItem: () => deleteRackItem(store, rackItemId),
    addCase: () => addCase(store, { name: 'Case', heightRU, depthMm }),
    setCaseHeight: () => updateCase(store, caseId, { heightRU }),
    setCaseDepth: () => updateCase(store, caseId, { depthMm }),
    flipCase: () => flipCase(store, caseId),
    moveCase: () => moveCase(store, caseId, 1),
    deleteCase: () => deleteCase(store, caseId),
    undoEdit: () => undoEdit(store),
    redoEdit: () => redoEdit(store),
  };
}

/** Every other step places a device, so that the small cases fill up. */
const stepArbitrary = fc.record({
  isPlacement: fc.boolean(),
  commandIndex: fc.nat(),
  parameters: parametersArbitrary,
});

const WIDTHS_IN_SIXTHS = { full: 6, half: 3, third: 2 };

interface Block {
  id: string;
  caseId?: string;
  rackUnitTop?: number;
  heightRU: number;
  widthInSixths: number;
  columnIndex?: number;
  side: RackSide;
  depthMm?: number;
}

function listBlocks(graph: SetupGraph): Block[] {
  const devices = [...graph.instances.values()].map((instance) => {
    const { rackUnits, widthFraction, depthMm } = graph.catalogue.findDevice(
      instance.catalogueDeviceId,
    )!;
    return {
      ...instance,
      heightRU: rackUnits,
      widthInSixths: WIDTHS_IN_SIXTHS[widthFraction],
      depthMm,
    };
  });
  const rackItems = [...graph.rackItems.values()].map((item): Block => ({
    ...item,
    widthInSixths: 6,
    side: 'front',
    depthMm: item.kind === 'blank' ? 0 : undefined,
  }));
  return [...devices, ...rackItems].filter(({ caseId }) => caseId !== undefined);
}

/** An oracle that shares no code with the collision check: it fills a grid of sixths of a unit. */
function listViolations(graph: SetupGraph) {
  const violations = new Set<string>();
  const blocksByCell = new Map<string, Block[]>();
  for (const block of listBlocks(graph)) {
    const { id, caseId = '', rackUnitTop = 0, columnIndex = 0, widthInSixths } = block;
    const { heightRU = 0, depthMm = 0 } = graph.rackCases.get(caseId) ?? {};
    for (let unit = rackUnitTop; unit > rackUnitTop - block.heightRU; unit -= 1) {
      for (let offset = 0; offset < widthInSixths; offset += 1) {
        const sixth = columnIndex * widthInSixths + offset;
        if (unit < 1 || unit > heightRU || sixth >= 6) violations.add(`${id} is outside its case`);
        const cellKey = `${caseId}/${unit}/${sixth}`;
        const others = blocksByCell.get(cellKey) ?? [];
        for (const other of others) {
          const combinedDepthMm = (block.depthMm ?? Infinity) + (other.depthMm ?? Infinity);
          if (other.side === block.side || combinedDepthMm > depthMm) {
            violations.add(`${id} overlaps ${other.id}`);
          }
        }
        blocksByCell.set(cellKey, [...others, block]);
      }
    }
  }
  return [...violations];
}

it('no sequence of rack commands yields an overlap or an item outside its case', async () => {
  const content = createRackContent({
    rackCases: [0, 1].map((order) => createRackCase({ id: `case-${order}`, heightRU: 4, order })),
    instances: [...SIZED_DEVICE_IDS, ...SIZED_DEVICE_IDS].map((deviceId, index) =>
      createInstance(`${deviceId}-${index}`, deviceId),
    ),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 120, size: 'max' }), async (steps) => {
      const store = await createTestStore(content);
      for (const { isPlacement, commandIndex, parameters } of steps) {
        const commands = bindCommands(store, parameters);
        const allCommands = Object.values(commands);
        const runCommand = isPlacement
          ? commands.placeDevice
          : allCommands[commandIndex % allCommands.length]!;

        runCommand();

        expect(listViolations(getOpenGraph(store))).toEqual([]);
      }
      await store.database.flushWrites();
    }),
    { seed: 4, numRuns: 100 },
  );
}, 60_000);
