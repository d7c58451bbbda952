import type {
  Cable,
  DeviceInstance,
  Location,
  RackCase,
  RackItem,
  Setup,
  SocketRef,
  StockItem,
} from '../../src/types/records';
import { createDefaultLocation } from '../../src/utils/records/defaultRecords';
import { createRecordMeta } from '../../src/utils/records/recordChanges';

export const TEST_SETUP_ID = 'test-setup';

export function createSetup(fields: Partial<Setup> = {}): Setup {
  return {
    ...createRecordMeta(),
    id: TEST_SETUP_ID,
    name: 'Studio A',
    createdAt: 0,
    defaultPaper: 'A4',
    mainsRegion: 'europe',
    ...fields,
  };
}

/** `id` is also the default name, so a test can write `createCable('camera/out', 'monitor/in')`. */
export function createInstance(
  id: string,
  catalogueDeviceId: string,
  fields: Partial<DeviceInstance> = {},
): DeviceInstance {
  return {
    ...createRecordMeta(),
    id,
    setupId: TEST_SETUP_ID,
    catalogueDeviceId,
    name: id,
    canvasXMm: 0,
    canvasYMm: 0,
    visiblePanelSides: ['rear'],
    side: 'front',
    ...fields,
  };
}

/** Parses `instanceId/socketId`. */
export function parseSocketRef(socketKey: string): SocketRef {
  const [instanceId = '', socketId = ''] = socketKey.split('/');
  return { instanceId, socketId };
}

export function createCable(
  fromSocketKey: string,
  toSocketKey: string,
  fields: Partial<Cable> = {},
): Cable {
  return {
    ...createRecordMeta(),
    setupId: TEST_SETUP_ID,
    fromSocketRef: parseSocketRef(fromSocketKey),
    toSocketRef: parseSocketRef(toSocketKey),
    cableTypeId: 'bnc',
    cableNumber: '',
    acceptedRuleIds: [],
    isInstalled: false,
    ...fields,
  };
}

export function createRackCase(fields: Partial<RackCase> = {}): RackCase {
  return {
    ...createRecordMeta(),
    setupId: TEST_SETUP_ID,
    name: 'Video case',
    heightRU: 12,
    depthMm: 600,
    flipped: false,
    order: 0,
    positionX: 0,
    ...fields,
  };
}

export function createRackItem(caseId: string, fields: Partial<RackItem> = {}): RackItem {
  return {
    ...createRecordMeta(),
    setupId: TEST_SETUP_ID,
    caseId,
    kind: 'shelf',
    rackUnitTop: 1,
    heightRU: 1,
    ...fields,
  };
}

export function createLocation(fields: Partial<Location> = {}): Location {
  return { ...createDefaultLocation(TEST_SETUP_ID, 'Room'), ...fields };
}

export function createStockItem(fields: Partial<StockItem> = {}): StockItem {
  return { ...createRecordMeta(), cableTypeId: 'bnc', lengthM: 2, quantity: 1, ...fields };
}
