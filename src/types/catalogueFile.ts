import { z } from 'zod';

import type { LocalizedName } from './cabling';
import { deviceHeaderSchema, panelElementSchema, panelSchema, ROUTE_MODES } from './catalogue';
import { socketSchema, type Socket, type SocketProperties } from './socket';

// The app imports only the types of this module. Tests and tools run the schemas.

const runSchema = z.object({
  xMm: z.number(),
  yMm: z.number(),
  count: z.int().positive().optional(),
  pitchMm: z.number().optional(),
  rowCount: z.int().positive().optional(),
  rowPitchMm: z.number().optional(),
  order: z.enum(['row', 'column']).optional(),
  firstNumber: z.int().optional(),
  numberStep: z.int().optional(),
});
export type Run = z.infer<typeof runSchema>;

const socketEntrySchema = z.strictObject({
  ...socketSchema.omit({ deviceId: true, panel: true, x: true, y: true }).partial().shape,
  ...socketSchema.pick({ id: true, label: true, direction: true }).shape,
  ...runSchema.shape,
  profile: z.string(),
  rowRotationDeg: z.number().optional(),
});
export type SocketEntry = z.infer<typeof socketEntrySchema>;

const panelElementEntrySchema = z.strictObject({ ...panelElementSchema.shape, ...runSchema.shape });
export type PanelElementEntry = z.infer<typeof panelElementEntrySchema>;

const panelEntrySchema = z.strictObject({
  ...panelSchema.omit({ imageId: true, imageFrame: true }).shape,
  sockets: z.array(socketEntrySchema).optional(),
  panelElements: z.array(panelElementEntrySchema).optional(),
});
export type PanelEntry = z.infer<typeof panelEntrySchema>;

const routeEntrySchema = z.strictObject({
  from: z.array(z.string()).min(1),
  to: z.array(z.string()).min(1),
  mode: z.enum(ROUTE_MODES),
  outSignalTypeId: z.string().optional(),
  breaks: z.array(z.string()).optional(),
  isPairwise: z.boolean().optional(),
});
export type RouteEntry = z.infer<typeof routeEntrySchema>;

export const deviceEntrySchema = z.strictObject({
  ...deviceHeaderSchema.omit({ isCustom: true }).partial({ widthFraction: true, isGeneric: true })
    .shape,
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  panels: z.array(panelEntrySchema).min(1),
  routes: z.array(routeEntrySchema).optional(),
});
/** One device of a file in `assets/catalogue/devices`; see `docs/catalogue-format.md`. */
export type DeviceEntry = z.infer<typeof deviceEntrySchema>;

/** A named set of socket fields: a shorthand in device files and a preset in the device editor. */
export interface SocketProfile extends LocalizedName {
  id: string;
  properties: SocketProperties & Pick<Socket, 'passThrough' | 'socketModes'>;
}
