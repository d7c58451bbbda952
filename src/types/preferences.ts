import { z } from 'zod';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LENGTH_UNITS = ['m', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The settings that stay on this device. */
export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  lengthUnit: z.enum(LENGTH_UNITS),
  appearance: z.enum(APPEARANCES),
  /** Catalogue ids, most recently added first. */
  recentDeviceIds: z.array(z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;
