import type { SetupGraph } from '../../src/types/graph';
import type { Cable } from '../../src/types/records';
import type { ConnectionCheck, ConnectionOptions, RuleId } from '../../src/types/rules';
import { checkConnection } from '../../src/utils/rules/checkConnection';
import { createGraph, getSocketNode, type SetupContent } from './graph';
import { createCable, createInstance, parseSocketRef } from './records';
import { DEVICE_IDS } from './testDeviceIds';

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

/** An instance name is a catalogue id, or a key of `DEVICE_IDS` with an optional suffix such as `-2`. */
function inferDevices(socketKeys: readonly string[]): Record<string, string> {
  const deviceIdsByType: Record<string, string> = DEVICE_IDS;
  const names = socketKeys.map((key) => parseSocketRef(key).instanceId);
  return Object.fromEntries(
    names.map((name) => [name, deviceIdsByType[name.replace(/-\d+$/, '')] ?? name]),
  );
}

/** Creates the devices of `wires` and of `uncabledKeys`; see `inferDevices`. */
export function createGraphFromWires(
  wires: readonly Wire[],
  uncabledKeys: readonly string[] = [],
  content?: SetupContent,
): SetupGraph {
  const socketKeys = [...wires.flatMap(([fromKey, toKey]) => [fromKey, toKey]), ...uncabledKeys];
  return createWiredGraph(inferDevices(socketKeys), wires, content);
}

/** Checks `candidate` as a new cable in a setup that already has `wires`. */
export function checkCandidate(
  [firstKey, secondKey, options]: Wire,
  wires: readonly Wire[] = [],
  content?: SetupContent,
): ConnectionCheck {
  return checkWire(
    createGraphFromWires(wires, [firstKey, secondKey], content),
    firstKey,
    secondKey,
    options,
  );
}

/** Two 80 × 80 routers with every port cabled: to the other router, a camera or a monitor. */
export function createCrossConnectedRouters(): SetupContent {
  const content = createWiredContent(
    {
      Camera: DEVICE_IDS.camera12g,
      'Router A': DEVICE_IDS.largeRouter,
      'Router B': DEVICE_IDS.largeRouter,
      Monitor: DEVICE_IDS.monitor12g,
    },
    [
      ['Camera/sdi-out', 'Router A/sdi-in-80'],
      ['Router A/sdi-out-80', 'Router B/sdi-in-80'],
      ['Router B/sdi-out-80', 'Monitor/sdi-in-1'],
    ],
  );
  const tieLines = Array.from({ length: 79 }, (_, index) => [
    createCable(`Router A/sdi-out-${index + 1}`, `Router B/sdi-in-${index + 1}`),
    createCable(`Router B/sdi-out-${index + 1}`, `Router A/sdi-in-${index + 1}`),
  ]);
  return { ...content, cables: [...(content.cables ?? []), ...tieLines.flat()] };
}

/** A 12G and a 3G camera feed a router, which feeds a 12G and a 3G monitor. */
export function createGalleryContent(): SetupContent {
  return createWiredContent(
    {
      'Camera 1': DEVICE_IDS.camera12g,
      'Camera 2': DEVICE_IDS.camera3g,
      Router: DEVICE_IDS.router,
      'Gallery monitor': DEVICE_IDS.monitor12g,
      'Floor monitor': DEVICE_IDS.monitor3g,
    },
    [
      ['Camera 1/sdi-out', 'Router/sdi-in-1'],
      ['Camera 2/sdi-out', 'Router/sdi-in-2'],
      ['Router/sdi-out-6', 'Gallery monitor/sdi-in-1'],
      ['Router/sdi-out-7', 'Floor monitor/sdi-in-1'],
    ],
  );
}
