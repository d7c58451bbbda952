import { z } from 'zod';

import { PANEL_SIDES, socketSchema } from './socket';

export const DEVICE_CATEGORIES = [
  'camera',
  'monitor',
  'router',
  'switcher',
  'recorder',
  'converter',
  'distributionAmplifier',
  'videoProcessor',
  'streaming',
  'sync',
  'microphone',
  'wireless',
  'audioMixer',
  'stageBox',
  'audioInterface',
  'audioProcessor',
  'audioMonitor',
  'amplifier',
  'loudspeaker',
  'intercom',
  'network',
  'computer',
  'storage',
  'control',
  'patchPanel',
  'power',
  'accessory',
] as const;
export type DeviceCategory = (typeof DEVICE_CATEGORIES)[number];

export const WIDTH_FRACTIONS = ['full', 'half', 'third'] as const;
export type WidthFraction = (typeof WIDTH_FRACTIONS)[number];

export const ROUTE_MODES = ['fixed', 'matrix', 'oneWayConvert'] as const;
export type RouteMode = (typeof ROUTE_MODES)[number];

export const MAX_DEVICE_RACK_UNITS = 20;

const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

/** A feature of a panel that takes no cable. `xMm` and `yMm` are its centre. */
export const panelElementSchema = z.object({
  kind: z.enum([
    'display',
    'button',
    'knob',
    'fader',
    'vent',
    'fan',
    'slot',
    'led',
    'plate',
    'lens',
    'speaker',
    'text',
  ]),
  xMm: z.number(),
  yMm: z.number(),
  widthMm: z.number().positive(),
  heightMm: z.number().positive(),
  color: hexColorSchema.optional(),
  text: z.string().optional(),
});
export type PanelElement = z.infer<typeof panelElementSchema>;

export const panelSchema = z.object({
  side: z.enum(PANEL_SIDES),
  widthMm: z.number().positive(),
  heightMm: z.number().positive(),
  faceplateColor: hexColorSchema,
  panelElements: z.array(panelElementSchema),
  layoutAccuracy: z.enum(['measured', 'approximate']),
  referenceUrl: z.string().optional(),
  /** The `PanelImage` record of a custom device's picture. */
  imageId: z.string().optional(),
  /** The picture's rectangle relative to the panel's top left corner; the panel clips it. */
  imageFrame: z
    .object({ xMm: z.number(), yMm: z.number(), widthMm: z.number(), heightMm: z.number() })
    .optional(),
});
export type Panel = z.infer<typeof panelSchema>;

const internalRouteSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  fromSocketIds: z.array(z.string()),
  toSocketIds: z.array(z.string()),
  mode: z.enum(ROUTE_MODES),
  outSignalTypeId: z.string().optional(),
  /** A cable in one of these sockets disables the route (normalled patchbays). */
  breakSocketIds: z.array(z.string()).optional(),
});
export type InternalRoute = z.infer<typeof internalRouteSchema>;

/** What lists and search know of a device without expanding its panels. */
export const deviceHeaderSchema = z.object({
  id: z.string().min(1),
  maker: z.string(),
  model: z.string().min(1),
  /** The German name of a generic item. Product names are not translated. */
  modelDe: z.string().optional(),
  category: z.enum(DEVICE_CATEGORIES),
  /** 0 means not rack-mounted. */
  rackUnits: z.int().min(0).max(MAX_DEVICE_RACK_UNITS),
  widthFraction: z.enum(WIDTH_FRACTIONS),
  isCustom: z.boolean(),
  isGeneric: z.boolean(),
  depthMm: z.number().positive().optional(),
  weightKg: z.number().positive().optional(),
  powerW: z.number().nonnegative().optional(),
  searchAliases: z.array(z.string()).optional(),
});
export type DeviceHeader = z.infer<typeof deviceHeaderSchema>;

export const catalogueDeviceSchema = deviceHeaderSchema.extend({
  panels: z.array(panelSchema).min(1),
  sockets: z.array(socketSchema),
  routes: z.array(internalRouteSchema),
});
export type CatalogueDevice = z.infer<typeof catalogueDeviceSchema>;

/** The one lookup for bundled and custom devices. */
export interface Catalogue {
  /** Returns the same object until the device changes, or undefined for an unknown `deviceId`. */
  findDevice(deviceId: string): CatalogueDevice | undefined;
  listDeviceHeaders(): readonly DeviceHeader[];
}
