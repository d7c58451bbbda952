import type { SignalFamily } from '../../types/cabling';

/** Cables cross dark panels, so the canvas uses these in both appearances. */
export const CABLE_COLORS: Record<SignalFamily, string> = {
  video: '#4CB8FF',
  audio: '#4FD69C',
  data: '#A993FF',
  sync: '#F2D45C',
  control: '#F58BD0',
  power: '#9AA4B2',
};

export const DARK_COLORS = {
  background: '#0E1013',
  canvas: '#0A0B0E',
  surface: '#171A1F',
  raised: '#22262D',
  border: '#2A2F37',
  text: '#F2F4F7',
  textSecondary: '#98A1AE',
  /** Text and icons on a fill of the `text` colour. */
  textInverse: '#12151A',
  scrim: '#000000A6',
  success: '#4FD69C',
  warning: '#FFAE42',
  error: '#FF6B6B',
  ...CABLE_COLORS,
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#F4F5F7',
  canvas: '#E9EBEF',
  surface: '#FFFFFF',
  raised: '#E7E9ED',
  border: '#DCDFE5',
  text: '#12151A',
  textSecondary: '#5A6370',
  textInverse: '#FFFFFF',
  scrim: '#12151A66',
  success: '#0A7547',
  warning: '#9A5400',
  error: '#C22E2E',
  video: '#0A6BC2',
  audio: '#0A7547',
  data: '#6444D6',
  sync: '#7D6400',
  control: '#B02E80',
  power: '#5A6370',
};

/** Colour means a state or a signal family, and nothing else. */
export type Tone = 'neutral' | 'success' | 'warning' | 'error' | SignalFamily;

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

/** `hexColor` has the form #RRGGBB. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
