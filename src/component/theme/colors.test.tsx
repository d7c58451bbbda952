import { SIGNAL_FAMILIES } from '../../types/cabling';
import { DARK_THEME, LIGHT_THEME } from './theme';

const TONES = ['success', 'warning', 'error', ...SIGNAL_FAMILIES];

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...channelLists) {
  const luminances = channelLists.map((channels) => getLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_name, { colors, tintOpacity }) => {
  it.each(['text', 'textSecondary', ...TONES])('has legible %s on screens and cards', (name) => {
    const contrasts = [colors.background, colors.surface].map((fill) =>
      getContrast(parseChannels(colors[name]), parseChannels(fill)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('has legible %s on its own tint', (tone) => {
    const text = parseChannels(colors[tone]);
    const tint = parseChannels(colors.surface).map(
      (value, index) => value * (1 - tintOpacity) + text[index] * tintOpacity,
    );

    expect(getContrast(text, tint)).toBeGreaterThanOrEqual(4.5);
  });
});
