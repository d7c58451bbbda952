import { z } from 'zod';

export const PANEL_SIDES = ['front', 'rear', 'left', 'right', 'top', 'bottom'] as const;
export type PanelSide = (typeof PANEL_SIDES)[number];

export const SOCKET_DIRECTIONS = ['in', 'out', 'bidi'] as const;
export type SocketDirection = (typeof SOCKET_DIRECTIONS)[number];

export const SIGNAL_LEVELS = ['mic', 'line', 'instrument', 'speaker', 'digital', 'n/a'] as const;
export type SignalLevel = (typeof SIGNAL_LEVELS)[number];

/** The fields that the compatibility rules read. An unset optional field never fires a rule. */
export const socketPropertiesSchema = z.object({
  connectorTypeId: z.string(),
  direction: z.enum(SOCKET_DIRECTIONS),
  signalTypeIds: z.array(z.string()).min(1),
  level: z.enum(SIGNAL_LEVELS),
  maxRateGbps: z.number().positive().optional(),
  /** Nominal [minimum, maximum]. Unset on a mains outlet, the setup's mains region applies. */
  voltageRangeV: z.tuple([z.number(), z.number()]).optional(),
  polarity: z.enum(['centrePositive', 'centreNegative']).optional(),
  portRole: z.enum(['host', 'device', 'dual']).optional(),
  sdi3gLevels: z.array(z.enum(['A', 'B'])).optional(),
  sampleRatesKhz: z.array(z.number()).optional(),
  fibreMode: z.enum(['single', 'multi']).optional(),
  pinout: z.string().optional(),
  loadW: z.number().nonnegative().optional(),
  capacityW: z.number().positive().optional(),
  /** Sockets of one device with the same group share one `capacityW`. */
  supplyGroup: z.string().optional(),
  phantomDemand: z.enum(['required', 'tolerated', 'forbidden']).optional(),
  phantomSupply: z.enum(['none', 'switched', 'grouped', 'always']).optional(),
  networkRole: z.enum(['primary', 'secondary']).optional(),
  /** IEEE 802.3 class 1 to 8. IEEE class 0 is stored as 3. */
  poeSupplyClass: z.union([z.literal('none'), z.int().min(1).max(8)]).optional(),
  poeDemandClass: z.int().min(1).max(8).optional(),
  impedanceOhm: z.literal([50, 75, 110]).optional(),
  hdcp: z.enum(['required', 'supported', 'none']).optional(),
  channelCount: z.int().positive().optional(),
  isBalanced: z.boolean().optional(),
});
export type SocketProperties = z.infer<typeof socketPropertiesSchema>;

/** Overrides for one way of using a socket. `connectorTypeId` names the plug that selects it. */
export type SocketMode = Partial<SocketProperties>;

export const socketSchema = socketPropertiesSchema.extend({
  /** Unique within the device, and permanent: cables refer to it. */
  id: z.string().min(1),
  deviceId: z.string(),
  label: z.string(),
  panel: z.enum(PANEL_SIDES),
  /** The socket's centre as a fraction of the panel, from its top left corner. */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  /** Clockwise. */
  rotationDeg: z.number().optional(),
  /** `passive`: a patch point, coupler or power strip. `active`: an output that repeats its input. */
  passThrough: z.enum(['passive', 'active']).optional(),
  /** When set, the socket is always in exactly one of these modes. */
  socketModes: z.array(socketPropertiesSchema.partial()).optional(),
  /** Zero-based port number in the router's protocol; inputs and outputs count separately. */
  routerPortIndex: z.int().nonnegative().optional(),
});
export type Socket = z.infer<typeof socketSchema>;
