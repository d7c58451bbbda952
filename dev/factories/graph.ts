import type { SetupGraph, SocketNode } from '../../src/types/graph';
import type {
  Cable,
  CustomDevice,
  DeviceInstance,
  Location,
  RackCase,
  RackItem,
  RecordChange,
  Setup,
  StockItem,
} from '../../src/types/records';
import { formatCableNumber } from '../../src/utils/cables/cableNumbers';
import { createCatalogue } from '../../src/utils/catalogue/createCatalogue';
import { createSetupGraph } from '../../src/utils/graph/createSetupGraph';
import { findSocketNode } from '../../src/utils/graph/socketNodes';
import { DEFAULT_SETTINGS } from '../../src/utils/records/defaultRecords';
import { applyChanges, EMPTY_TABLES, putRecord } from '../../src/utils/records/recordChanges';
import { createLocation, createSetup, parseSocketRef } from './records';

export interface SetupContent {
  setup?: Partial<Setup>;
  instances?: DeviceInstance[];
  /** A cable without a number gets V001, V002, … by its position. */
  cables?: Cable[];
  rackCases?: RackCase[];
  rackItems?: RackItem[];
  locations?: Location[];
  customDevices?: CustomDevice[];
  stockItems?: StockItem[];
}

export function createSetupChanges(content: SetupContent = {}): RecordChange[] {
  const {
    instances = [],
    cables = [],
    rackCases = [],
    rackItems = [],
    locations = [createLocation()],
    customDevices = [],
    stockItems = [],
  } = content;
  return [
    putRecord('setup', createSetup(content.setup)),
    ...customDevices.map((device) => putRecord('customDevice', device)),
    ...stockItems.map((stockItem) => putRecord('stockItem', stockItem)),
    ...locations.map((location) => putRecord('location', location)),
    ...rackCases.map((rackCase) => putRecord('rackCase', rackCase)),
    ...rackItems.map((rackItem) => putRecord('rackItem', rackItem)),
    ...instances.map((instance) => putRecord('instance', instance)),
    ...cables.map((cable, index) =>
      putRecord('cable', {
        ...cable,
        cableNumber: cable.cableNumber || formatCableNumber('video', index + 1),
      }),
    ),
  ];
}

export function createGraph(content: SetupContent & { slackPercent?: number } = {}): SetupGraph {
  return createSetupGraph({
    setup: createSetup(content.setup),
    tables: applyChanges(EMPTY_TABLES, createSetupChanges(content)),
    catalogue: createCatalogue(content.customDevices ?? []),
    slackPercent: content.slackPercent ?? DEFAULT_SETTINGS.slackPercent,
  });
}

export function getSocketNode(graph: SetupGraph, socketKey: string): SocketNode {
  const node = findSocketNode(graph, parseSocketRef(socketKey));
  if (!node) throw new Error(`No socket with socketKey ${socketKey}`);
  return node;
}
