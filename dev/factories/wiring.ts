import type { SetupGraph } from '../../src/types/graph';
import type { Cable } from '../../src/types/records';
import type { ConnectionCheck, ConnectionOptions, RuleId } from '../../src/types/rules';
import { checkConnection } from '../../src/utils/rules/checkConnection';
import { createGraph, getSocketNode, type SetupContent } from './graph';
import { createCable, createInstance } from './records';

/** Two `instanceId/socketId` keys, and fields of the cable between them. */
export type Wire = readonly [string, string, Partial<Cable>?];

/** Each cable gets the type that the app would choose, but is created even if a rule refuses it. */
export function createWiredContent(
  deviceIdsByName: Record<string, string>,
  wires: readonly Wire[] = [],
  content: SetupContent = {},
): SetupContent {
  const instances = [
    ...Object.entries(deviceIdsByName).map(([name, deviceId], index) =>
      createInstance(name, deviceId, { canvasYMm: index * 400 }),
    ),
    ...(content.instances ?? []),
  ];
  const cables: Cable[] = [];
  for (const [fromKey, toKey, fields] of wires) {
    const graph = createGraph({ ...content, instances, cables });
    const cableTypeId = checkWire(graph, fromKey, toKey, fields).cableType?.id ?? 'bnc';
    cables.push(createCable(fromKey, toKey, { cableTypeId, ...fields }));
  }
  return { ...content, instances, cables };
}

export function createWiredGraph(...parameters: Parameters<typeof createWiredContent>): SetupGraph {
  return createGraph(createWiredContent(...parameters));
}

export function checkWire(
  graph: SetupGraph,
  firstKey: string,
  secondKey: string,
  options?: ConnectionOptions,
): ConnectionCheck {
  return checkConnection(
    graph,
    getSocketNode(graph, firstKey),
    getSocketNode(graph, secondKey),
    options,
  );
}

export function listRuleIds(
  check: Pick<ConnectionCheck, 'violations'> | undefined,
): RuleId[] | undefined {
  return check?.violations.map(({ ruleId }) => ruleId);
}

export function getCable(graph: SetupGraph, cableNumber: string): Cable {
  const cable = [...graph.cables.values()].find((record) => record.cableNumber === cableNumber);
  if (!cable) throw new Error(`No cable with cableNumber ${cableNumber}`);
  return cable;
}
