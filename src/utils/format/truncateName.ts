import { MAX_NAME_LENGTH } from '../../types/records';

/** Shortens `name` by whole characters, so that it stays within the limit with `suffix` appended. */
export function truncateName(name: string, suffix = ''): string {
  return [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}
