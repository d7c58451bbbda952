import { z } from 'zod';

import { catalogueDeviceSchema } from './catalogue';
import { PANEL_SIDES } from './socket';

export const MAX_NAME_LENGTH = 80;
export const MAX_CASE_HEIGHT_RU = 48;

export const PAPER_SIZES = ['A4', 'A3'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const MAINS_REGIONS = [
  'europe',
  'unitedKingdom',
  'northAmerica',
  'australia',
  'japan',
] as const;
export type MainsRegion = (typeof MAINS_REGIONS)[number];

export const ROUTER_PROTOCOLS = ['videohub', 'lw2'] as const;
export type RouterProtocol = (typeof ROUTER_PROTOCOLS)[number];

export const RACK_SIDES = ['front', 'rear'] as const;
export type RackSide = (typeof RACK_SIDES)[number];

const recordMetaSchema = z.object({
  id: z.string().min(1),
  /** Milliseconds since the epoch. Versions are ordered by (`modifiedAt`, `writerId`). */
  modifiedAt: z.int(),
  writerId: z.string(),
  isDeleted: z.boolean(),
});
export type RecordMeta = z.infer<typeof recordMetaSchema>;

const setupChildSchema = recordMetaSchema.extend({ setupId: z.string() });

const setupSchema = recordMetaSchema.extend({
  name: z.string(),
  createdAt: z.int(),
  defaultPaper: z.enum(PAPER_SIZES),
  mainsRegion: z.enum(MAINS_REGIONS),
  maxSdiRateGbps: z.number().positive().optional(),
  author: z.string().optional(),
  revision: z.string().optional(),
  /** Marks the copy that a restore made, so that restoring the same backup again adds no second. */
  backupKey: z.string().optional(),
});
export type Setup = z.infer<typeof setupSchema>;

/** The settings that sync. `Preferences` holds those that stay on one device. */
const settingsSchema = recordMetaSchema.extend({
  slackPercent: z.number().nonnegative(),
  defaultPaper: z.enum(PAPER_SIZES),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The record's `id` is also the device's catalogue id. */
const customDeviceSchema = catalogueDeviceSchema.extend(recordMetaSchema.shape);
export type CustomDevice = z.infer<typeof customDeviceSchema>;

const panelImageSchema = recordMetaSchema.extend({
  mimeType: z.enum(['image/jpeg', 'image/png']),
  base64: z.string(),
});
export type PanelImage = z.infer<typeof panelImageSchema>;

const stockItemSchema = recordMetaSchema.extend({
  cableTypeId: z.string(),
  lengthM: z.number().positive(),
  quantity: z.int().nonnegative(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

/**
 * A device is on the rails (`caseId`, `rackUnitTop`), on a shelf or in a drawer (`shelfId`), or
 * else in a location.
 */
const instanceSchema = setupChildSchema.extend({
  catalogueDeviceId: z.string(),
  name: z.string(),
  note: z.string().optional(),
  /** The top left corner of the first visible panel on the wiring canvas. */
  canvasXMm: z.number(),
  canvasYMm: z.number(),
  visiblePanelSides: z.array(z.enum(PANEL_SIDES)),
  caseId: z.string().optional(),
  /** The highest occupied unit; unit 1 is the lowest of the case. */
  rackUnitTop: z.int().optional(),
  /** The mounting rail. */
  side: z.enum(RACK_SIDES),
  /** Zero-based, in steps of the device's own width, from the left as seen from the case's front. */
  columnIndex: z.int().nonnegative().optional(),
  shelfId: z.string().optional(),
  locationId: z.string().optional(),
  maxSdiRateGbps: z.number().positive().optional(),
  routerHost: z.string().optional(),
  routerPort: z.int().optional(),
  routerProtocol: z.enum(ROUTER_PROTOCOLS).optional(),
  /** Zero-based [output index, input index] pairs. */
  plannedCrosspoints: z.array(z.tuple([z.int(), z.int()])).optional(),
});
export type DeviceInstance = z.infer<typeof instanceSchema>;

const rackCaseSchema = setupChildSchema.extend({
  name: z.string(),
  heightRU: z.int().min(1).max(MAX_CASE_HEIGHT_RU),
  depthMm: z.int().positive(),
  flipped: z.boolean(),
  order: z.int(),
  /** Millimetres along the row of cases. */
  positionX: z.int(),
});
export type RackCase = z.infer<typeof rackCaseSchema>;

const rackItemSchema = setupChildSchema.extend({
  caseId: z.string(),
  kind: z.enum(['shelf', 'drawer', 'blank']),
  rackUnitTop: z.int(),
  heightRU: z.int().min(1).max(MAX_CASE_HEIGHT_RU),
});
export type RackItem = z.infer<typeof rackItemSchema>;

const locationSchema = setupChildSchema.extend({
  name: z.string(),
  /** The run from this location to the cases. */
  distanceM: z.number().nonnegative(),
  /** The run between two devices in this location. */
  localRunM: z.number().nonnegative(),
  /** False while the two figures are still the defaults that nobody has checked. */
  isConfirmed: z.boolean(),
  /** The location with the lowest order holds every device that has no other placement. */
  order: z.int(),
});
export type Location = z.infer<typeof locationSchema>;

const socketRefSchema = z.object({ instanceId: z.string(), socketId: z.string() });
export type SocketRef = z.infer<typeof socketRefSchema>;

const cableSchema = setupChildSchema.extend({
  /** The source end, where the sockets' directions decide one. */
  fromSocketRef: socketRefSchema,
  toSocketRef: socketRefSchema,
  cableTypeId: z.string(),
  cableNumber: z.string(),
  overrideLengthM: z.number().positive().optional(),
  label: z.string().optional(),
  note: z.string().optional(),
  acceptedRuleIds: z.array(z.string()),
  isInstalled: z.boolean(),
});
export type Cable = z.infer<typeof cableSchema>;

export const RECORD_SCHEMAS = {
  setup: setupSchema,
  settings: settingsSchema,
  customDevice: customDeviceSchema,
  panelImage: panelImageSchema,
  stockItem: stockItemSchema,
  instance: instanceSchema,
  rackCase: rackCaseSchema,
  rackItem: rackItemSchema,
  location: locationSchema,
  cable: cableSchema,
};
export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;

/** The types whose records have a `setupId`. */
export const SETUP_CHILD_TYPES = ['instance', 'rackCase', 'rackItem', 'location', 'cable'] as const;

/** A record's new state. A deletion is a record with `isDeleted` set. */
export type RecordChange<Types extends RecordType = RecordType> = {
  [Type in Types]: { type: Type; record: RecordOf<Type> };
}[Types];

/** Records by id, without tombstones. A table keeps its identity until one of its records changes. */
export type RecordTables = { readonly [Type in RecordType]: ReadonlyMap<string, RecordOf<Type>> };

/** A record as one database row. `payload` is the JSON of all remaining fields. */
export interface StoredRecord extends RecordMeta {
  /** A `RecordType`, or a type that only a newer version of the app knows. */
  type: string;
  setupId: string | null;
  schemaVersion: number;
  payload: string;
}
