const NO_BREAK_SPACE = '\u00a0';

/** In characters. A longer label can be wider than its line, and would then break inside a word. */
const MAX_JOINED_LABEL_LENGTH = 16;

/** Replaces the last space with a no-break space, so that a length and its unit share a line. */
export function joinLastWords(text: string): string {
  return text.replace(/ (\S+)$/, `${NO_BREAK_SPACE}$1`);
}

/** Keeps a short `label`, such as "SDI IN 1", on one line. */
export function joinLabelWords(label: string): string {
  return label.length <= MAX_JOINED_LABEL_LENGTH ? label.replace(/ /g, NO_BREAK_SPACE) : label;
}
