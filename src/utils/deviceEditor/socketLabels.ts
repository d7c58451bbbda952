import type { Localization } from '../../types/localization';
import type { Socket } from '../../types/socket';
import { parseName, type ParseResult, rejectInput } from '../format/parseInput';

const NUMBER_SUFFIX_PATTERN = /(^| )\d{1,4}$/;

export function getLabelPrefix(label: string): string {
  return label.replace(NUMBER_SUFFIX_PATTERN, '');
}

export function formatLabel(prefix: string, number: number): string {
  return `${prefix.trim()} ${number}`.trim();
}

/** Returns the number after the highest in use with `prefix`. A label without a number counts as 1. */
export function getNextLabelNumber(sockets: readonly Socket[], prefix: string): number {
  const numbers = sockets
    .filter(({ label }) => getLabelPrefix(label) === prefix.trim())
    .map(({ label }) => Number(NUMBER_SUFFIX_PATTERN.exec(label)?.[0] ?? 1));
  return Math.max(0, ...numbers) + 1;
}

export function createNextLabel(sockets: readonly Socket[], prefix: string): string {
  return formatLabel(prefix, getNextLabelNumber(sockets, prefix));
}

export function parseSocketLabel(
  text: string,
  otherSockets: readonly Socket[],
  localization: Localization,
): ParseResult<string> {
  const result = parseName(text, localization);
  if (!result.isValid || otherSockets.every(({ label }) => label !== result.value)) return result;
  return rejectInput(localization.translate('editor.socket.labelTaken'));
}
