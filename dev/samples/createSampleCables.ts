import type { SetupGraph, SocketNode } from '../../src/types/graph';
import type { Cable, DeviceInstance } from '../../src/types/records';
import { formatCableNumber } from '../../src/utils/cables/cableNumbers';
import { planConnection } from '../../src/utils/cables/planConnection';
import { listSocketNodes } from '../../src/utils/graph/socketNodes';
import { checkCable } from '../../src/utils/rules/checkConnection';
import { createGraph, type SetupContent } from '../factories/graph';
import type { Random } from './createRandom';

const NEARBY_FRACTION = 0.7;
/** Spare cables in each round, so that few rounds are needed. */
const SURPLUS_FACTOR = 1.1;
const MAX_ATTEMPTS_PER_CABLE = 2000;

/** The sockets without a cable, by instance id. */
type FreeNodes = Map<string, SocketNode[]>;

interface SampleGrid {
  /** Without cables. */
  graph: SetupGraph;
  /** In column order. */
  instances: readonly DeviceInstance[];
  rowCount: number;
  random: Random;
}

/** Rules out most pairs before the rule engine sees them. */
function isPlausiblePair({ socket: first }: SocketNode, { socket: second }: SocketNode): boolean {
  return (
    (first.direction !== second.direction || first.direction === 'bidi') &&
    first.signalTypeIds.some((id) => second.signalTypeIds.includes(id))
  );
}

function collectFreeNodes(graph: SetupGraph): FreeNodes {
  return new Map(
    Array.from(graph.instances.values(), (instance) => [
      instance.id,
      listSocketNodes(graph, instance).filter(({ key }) => !graph.cablesBySocketKey.has(key)),
    ]),
  );
}

/** Removes the two sockets of the returned cable from `freeNodesById`. */
function createRandomCable(
  { graph, instances, rowCount, random }: SampleGrid,
  freeNodesById: FreeNodes,
  serialNumber: number,
): Cable {
  const listFreeNodes = (instance: DeviceInstance | undefined): SocketNode[] =>
    freeNodesById.get(instance?.id ?? '') ?? [];
  const nearbyOffsets = [1, 2, rowCount - 1, rowCount, rowCount + 1];
  const isNearby = random.getFraction() < NEARBY_FRACTION;

  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_CABLE; attempt += 1) {
    const index = Math.floor(random.getFraction() * instances.length);
    const nearbyInstances = nearbyOffsets
      .filter((offset) => Math.abs(((index + offset) % rowCount) - (index % rowCount)) <= 2)
      .map((offset) => instances[index + offset]);
    const farNodes = listFreeNodes(random.pickItem(isNearby ? nearbyInstances : instances));
    const node = random.pickItem(listFreeNodes(instances[index]));
    if (!node) continue;
    const farNode = random.pickItem(farNodes.filter((other) => isPlausiblePair(node, other)));
    const plan = farNode && planConnection(graph, node, farNode);
    if (plan?.cable && plan.check.status === 'ok') {
      for (const { instance, key } of [plan.check.fromNode, plan.check.toNode]) {
        freeNodesById.set(
          instance.id,
          listFreeNodes(instance).filter((other) => other.key !== key),
        );
      }
      const cableNumber = formatCableNumber(plan.check.family, serialNumber);
      return { ...plan.cable, id: `${graph.setup.id}-cable-${serialNumber}`, cableNumber };
    }
  }
  throw new Error(`No free pair of sockets for the cable with serialNumber ${serialNumber}`);
}

/** Returns cables that pass every rule. About 70 % lead to a neighbour on the grid. */
export function createSampleCables(
  content: SetupContent & Pick<SampleGrid, 'instances'>,
  { cableCount, rowCount, random }: { cableCount: number; rowCount: number; random: Random },
): Cable[] {
  const grid = { graph: createGraph(content), instances: content.instances, rowCount, random };
  let cables: Cable[] = [];
  let serialNumber = 0;
  // A cable that is valid alone can fail once others feed it, so each round replaces those.
  for (let isComplete = false; !isComplete;) {
    const wiredGraph = createGraph({ ...content, cables });
    cables = [...wiredGraph.cables.values()]
      .filter((cable) => checkCable(wiredGraph, cable)?.status === 'ok')
      .slice(0, cableCount);
    isComplete = cables.length === cableCount && wiredGraph.cables.size === cableCount;
    if (cables.length === cableCount) continue;

    const freeNodesById = collectFreeNodes(createGraph({ ...content, cables }));
    while (cables.length < cableCount * SURPLUS_FACTOR) {
      serialNumber += 1;
      cables.push(createRandomCable(grid, freeNodesById, serialNumber));
    }
  }
  return cables;
}
