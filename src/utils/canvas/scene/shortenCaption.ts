import { measurePanelTextMm } from '../../drawing/measurePanelText';

/** Captions are semibold, which is wider than the measured weight. */
const WEIGHT_FACTOR = 1.03;

export function measureCaption(text: string, fontSize: number): number {
  return measurePanelTextMm(text, fontSize) * WEIGHT_FACTOR;
}

/**
 * Shortens a numbered name to `maxWidth` points and keeps its number, which is what tells
 * "Power supply 3" from its neighbours. Any other name is left to the text view's own ellipsis.
 */
export function shortenCaption(name: string, maxWidth: number, fontSize: number): string {
  const fitsWidth = (text: string): boolean => measureCaption(text, fontSize) <= maxWidth;
  const [, baseName = '', number] = /^(.+) (\d+)$/.exec(name) ?? [];
  if (number === undefined || fitsWidth(name)) return name;

  let caption = number;
  let prefix = '';
  for (const character of baseName) {
    prefix += character;
    const candidate = `${prefix.trimEnd()}… ${number}`;
    if (!fitsWidth(candidate)) break;
    caption = candidate;
  }
  return caption;
}
