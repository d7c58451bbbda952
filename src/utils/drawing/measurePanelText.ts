const UNITS_PER_EM = 1000;
const FIRST_CHARACTER_CODE = 32;
/** The advance widths of the printable ASCII characters in IBM Plex Sans Medium, in font units. */
const ADVANCE_WIDTHS = [
  236, 299, 451, 678, 599, 947, 706, 253, 336, 336, 514, 600, 288, 401, 288, 416, 600, 600, 600,
  600, 600, 600, 600, 600, 600, 600, 308, 308, 600, 600, 600, 487, 896, 660, 659, 634, 682, 593,
  570, 705, 714, 414, 531, 660, 513, 815, 714, 711, 627, 711, 655, 599, 577, 685, 627, 926, 639,
  617, 592, 324, 416, 324, 600, 561, 600, 549, 592, 509, 592, 555, 340, 538, 580, 265, 265, 548,
  285, 882, 580, 562, 592, 592, 383, 494, 365, 580, 512, 799, 530, 514, 487, 355, 352, 355, 600,
];
const DEFAULT_ADVANCE_WIDTH = 750;

/** Returns the width of one line of panel text, without kerning. */
export function measurePanelTextMm(text: string, fontSizeMm: number): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += ADVANCE_WIDTHS[text.charCodeAt(index) - FIRST_CHARACTER_CODE] ?? DEFAULT_ADVANCE_WIDTH;
  }
  return (width / UNITS_PER_EM) * fontSizeMm;
}
