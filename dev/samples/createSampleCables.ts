import type { SetupGraph, SocketNode } from '../../src/types/graph';
import type { Cable, DeviceInstance } from '../../src/types/records';
import { formatCableNumber } from '../../src/utils/cables/cableNumbers';
import { planConnection } from '../../src/utils/cables/planConnection';
import { getSocketKey, listSocketNodes } from '../../src/utils/graph/socketNodes';
import { checkCable } from '../../src/utils/rules/checkConnection';
import { createGraph, type SetupContent } from '../factories/graph';
import type { Random } from './createRandom';

const NEARBY_FRACTION = 0.7;
const MAX_ATTEMPTS_PER_CABLE = 2000;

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

function createRandomCable(
  { graph, instances, rowCount, random }: SampleGrid,
  usedSocketKeys: ReadonlySet<string>,
  serialNumber: number,
): Cable {
  const listFreeNodes = (instance: DeviceInstance | undefined): SocketNode[] =>
    instance ? listSocketNodes(graph, instance).filter(({ key }) => !usedSocketKeys.has(key)) : [];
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
  do {
    const usedSocketKeys = new Set(createGraph({ ...content, cables }).cablesBySocketKey.keys());
    while (cables.length < cableCount) {
      serialNumber += 1;
      const cable = createRandomCable(grid, usedSocketKeys, serialNumber);
      usedSocketKeys.add(getSocketKey(cable.fromSocketRef)).add(getSocketKey(cable.toSocketRef));
      cables.push(cable);
    }
    const wiredGraph = createGraph({ ...content, cables });
    cables = [...wiredGraph.cables.values()].filter(
      (cable) => checkCable(wiredGraph, cable)?.status === 'ok',
    );
  } while (cables.length < cableCount);
  return cables;
}
