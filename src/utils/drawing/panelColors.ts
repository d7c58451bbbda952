/** The colours of the hardware. They are the same in the light and the dark appearance. */
export const MATERIAL_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  recess: '#08090B',
  housing: '#131519',
  plastic: '#41464F',
  darkMetal: '#7D848F',
  brightMetal: '#D3D8DF',
  gold: '#E0B85C',
} as const;

const LIGHT_TEXT_COLOR = '#E6E9EE';
const DARK_TEXT_COLOR = '#14171B';
const MIN_CONTRAST_RATIO = 4.5;

type Channels = [red: number, green: number, blue: number];

function parseColor(hexColor: string): Channels {
  const parseChannel = (offset: number): number => parseInt(hexColor.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** Returns the relative luminance as WCAG 2 defines it. */
function measureLuminance(hexColor: string): number {
  const [red, green, blue] = parseColor(hexColor);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

function measureContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (measureLuminance(firstColor) + 0.05) / (measureLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns a text colour with a contrast ratio of at least 4.5 on `backgroundColor`. */
export function selectContrastColor(backgroundColor: string): string {
  return (
    [LIGHT_TEXT_COLOR, DARK_TEXT_COLOR, MATERIAL_COLORS.white].find(
      (textColor) => measureContrastRatio(textColor, backgroundColor) >= MIN_CONTRAST_RATIO,
    ) ?? MATERIAL_COLORS.black
  );
}

/** Mixes `hexColor` with white for an `amount` from 0 to 1, and with black from 0 to −1. */
export function adjustLightness(hexColor: string, amount: number): string {
  const target = amount > 0 ? 255 : 0;
  const channels = parseColor(hexColor).map((channel) =>
    Math.round(channel + (target - channel) * Math.abs(amount)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
