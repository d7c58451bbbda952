import type { Paint, TextStyle } from '../../../types/pdf';

/** Dark enough to stay legible when a monochrome printer halftones it. */
const SECONDARY_GRAY = 0.25;

export const TEXT_STYLES = {
  heading: { fontName: 'sansBold', sizeMm: 5 },
  subheading: { fontName: 'sansBold', sizeMm: 3.2 },
  body: { fontName: 'sans', sizeMm: 2.8 },
  strong: { fontName: 'sansBold', sizeMm: 2.8 },
  code: { fontName: 'monoBold', sizeMm: 2.8 },
  number: { fontName: 'mono', sizeMm: 2.8 },
  columnTitle: { fontName: 'sansBold', sizeMm: 2.4 },
  detail: { fontName: 'sans', sizeMm: 2.3, gray: SECONDARY_GRAY },
  fieldTitle: { fontName: 'sans', sizeMm: 2, gray: SECONDARY_GRAY },
} as const satisfies Record<string, TextStyle>;

export const PAINTS = {
  thickLine: { lineWidthMm: 0.5 },
  line: { lineWidthMm: 0.25 },
  thinLine: { lineWidthMm: 0.13 },
  hairline: { lineWidthMm: 0.1, lineGray: 0.45 },
  white: { fillGray: 1 },
  shade: { fillGray: 0.92 },
} as const satisfies Record<string, Paint>;
