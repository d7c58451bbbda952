import { SIGNAL_FAMILIES } from '../../types/cabling';
import { DARK_THEME, LIGHT_THEME } from './theme';

const STATUS_TONES = ['success', 'warning', 'error'];
const TONES = [...STATUS_TONES, ...SIGNAL_FAMILIES];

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

  function getTint(tone) {
    const toneChannels = parseChannels(colors[tone]);
    return parseChannels(colors.surface).map(
      (value, index) => value * (1 - tintOpacity) + toneChannels[index] * tintOpacity,
    );
  }

  it.each([
    ['text', 'raised'],
    ['textSecondary', 'raised'],
    ['text', 'canvas'],
    ['textSecondary', 'canvas'],
    ['textInverse', 'text'],
    ['textInverse', 'error'],
  ])('has legible %s on the %s fill', (name, fillName) => {
    const contrast = getContrast(parseChannels(colors[name]), parseChannels(colors[fillName]));

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('has a legible label on a %s chip', (tone) => {
    expect(getContrast(parseChannels(colors[tone]), getTint(tone))).toBeGreaterThanOrEqual(4.5);
  });

  it.each(STATUS_TONES)('has a legible message on a %s banner', (tone) => {
    const contrast = getContrast(parseChannels(colors.textSecondary), getTint(tone));

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
