const NUMBERED_LABEL_PATTERN = /^(.*?)(\d+)(\D*)$/;

interface LabelRange {
  prefix: string;
  suffix: string;
  /** Digits as printed; empty for a label without a number. */
  firstNumber: string;
  lastNumber: string;
}

/** Joins labels, collapsing consecutive numbers: "IN 1", "IN 2", "IN 3" becomes "IN 1–3". */
export function formatLabelRanges(labels: readonly string[]): string {
  const ranges: LabelRange[] = [];
  for (const label of labels) {
    const [, prefix = label, number = '', suffix = ''] = NUMBERED_LABEL_PATTERN.exec(label) ?? [];
    const range = ranges.at(-1);
    const isContinuation =
      range?.lastNumber &&
      range.prefix === prefix &&
      range.suffix === suffix &&
      Number(number) === Number(range.lastNumber) + 1;
    if (isContinuation) range.lastNumber = number;
    else ranges.push({ prefix, suffix, firstNumber: number, lastNumber: number });
  }
  return ranges
    .map(({ prefix, suffix, firstNumber, lastNumber }) => {
      const numbers = firstNumber === lastNumber ? firstNumber : `${firstNumber}–${lastNumber}`;
      return prefix + numbers + suffix;
    })
    .join(', ');
}
