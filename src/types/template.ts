import { z } from 'zod';

import { RECORD_SCHEMAS } from './records';

export const TEMPLATE_IDS = ['flypack', 'podcastStudio', 'conferenceRoom'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** `key` is unique within the template and is replaced by a new record id. */
const namedEntrySchema = z.object({
  key: z.string(),
  name: z.string(),
  nameDe: z.string().optional(),
});

export const templateSchema = z.object({
  maxSdiRateGbps: z.number().optional(),
  locations: z.array(namedEntrySchema.extend({ distanceM: z.number(), localRunM: z.number() })),
  cases: z.array(
    namedEntrySchema.extend({ heightRU: z.int(), depthMm: z.int(), positionX: z.int() }),
  ),
  rackItems: z.array(
    RECORD_SCHEMAS.rackItem
      .pick({ kind: true, rackUnitTop: true, heightRU: true })
      .extend({ key: z.string(), caseKey: z.string() }),
  ),
  devices: z.array(
    namedEntrySchema.extend({
      /** A catalogue id, or `mains-outlet` for the wall outlet of the setup's mains region. */
      deviceId: z.string(),
      /** A location, a shelf, or with `rackUnitTop` a case. */
      containerKey: z.string(),
      rackUnitTop: z.int().optional(),
      /** [x, y] on the wiring canvas. The signal flows downward, and each name fits on a phone. */
      canvasMm: z.tuple([z.number(), z.number()]),
    }),
  ),
  /** Each end is `<device key>/<socket id>`. The rules choose the cable type and number. */
  cables: z.array(z.object({ from: z.string(), to: z.string() })),
});
export type Template = z.infer<typeof templateSchema>;
