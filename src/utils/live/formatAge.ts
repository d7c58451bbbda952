import type { Localization } from '../../types/localization';

/** Returns "12 s ago", "3 min ago" or "2 h ago", rounded down. */
export function formatAge(ageMs: number, { translate }: Localization): string {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  if (seconds < 60) return translate('live.age.seconds', { seconds });
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return translate('live.age.minutes', { minutes });
  return translate('live.age.hours', { hours: Math.floor(minutes / 60) });
}
