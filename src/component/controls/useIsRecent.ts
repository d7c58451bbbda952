import { useEffect, useState } from 'react';

/** Returns true until `durationMs` after `timestamp`, and then renders the component again. */
export function useIsRecent(timestamp: number | undefined, durationMs: number): boolean {
  const [expiredTimestamp, setExpiredTimestamp] = useState<number>();
  const isRecent =
    timestamp !== undefined &&
    timestamp !== expiredTimestamp &&
    Date.now() < timestamp + durationMs;
  useEffect(() => {
    if (!isRecent) return undefined;
    const timer = setTimeout(
      () => setExpiredTimestamp(timestamp),
      timestamp + durationMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [isRecent, timestamp, durationMs]);
  return isRecent;
}
