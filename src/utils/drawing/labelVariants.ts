/** The lines of a label, from top to bottom. */
export type LabelLines = readonly string[];

/** Matches a channel number or letter, such as `12`, `1/2`, `9-16`, `A1`, `CH1` or `L`. */
const CHANNEL_PATTERN = /^((CH|[A-Z])?\d+([-–/]\d+)?[A-Z]?|[A-Z])$/;
const DIRECTION_PATTERN = /^((in|out)(puts?)?|i\/o)$/i;

function splitWords(label: string): string[] {
  return label.split(/\s+/).filter((word) => word !== '');
}

/** Breaks `words` where the longer of the two lines is shortest. */
function wrapWords(words: readonly string[]): LabelLines {
  const measureLength = (lines: LabelLines): number =>
    Math.max(...lines.map((line) => line.length));
  return words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')])
    .reduce(
      (best, lines) => (measureLength(lines) < measureLength(best) ? lines : best),
      [words.join(' ')],
    );
}

/** Returns `label` without its channel, which is the part that a run of sockets shares. */
export function getLabelStem(label: string): string {
  return splitWords(label)
    .map((word) => (CHANNEL_PATTERN.test(word) ? '#' : word))
    .join(' ');
}

/**
 * Returns the ways to print `label`, the most complete first. Labels with one stem have the same
 * number of variants: "SDI IN 3", "SDI" above "IN 3", "IN 3" and "3".
 */
export function listLabelVariants(label: string): LabelLines[] {
  const words = splitWords(label);
  if (words.length <= 1) {
    return words.map((word) => [word]);
  }
  const channels = words.filter((word) => CHANNEL_PATTERN.test(word));
  const lastTwoWords = words.length > 2 ? [[words.slice(-2).join(' ')]] : [];
  const names = words.filter((word, index) => index === 0 || !DIRECTION_PATTERN.test(word));
  const shortest = (channels.length > 0 ? channels : names).slice(-1);
  return [[words.join(' ')], wrapWords(words), ...lastTwoWords, shortest];
}
