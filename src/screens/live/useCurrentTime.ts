import { useEffect, useReducer } from 'react';

const RENDER_INTERVAL_MS = 1000;

/** Returns `Date.now()`, and renders the component again every second while `isEnabled`. */
export function useCurrentTime(isEnabled: boolean): number {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(requestRender, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
  return Date.now();
}
