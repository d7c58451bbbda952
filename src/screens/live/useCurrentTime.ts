import { useEffect, useReducer } from 'react';

const RENDER_INTERVAL_MS = 1000;

/**
 * Returns `Date.now()`. While `referenceTime` is set, renders the component again at each whole
 * second from it, so that components that show the same duration change together.
 */
export function useCurrentTime(referenceTime: number | undefined): number {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const currentTime = Date.now();
  useEffect(() => {
    if (referenceTime === undefined) return undefined;
    const intervalCount = Math.floor((currentTime - referenceTime) / RENDER_INTERVAL_MS);
    const nextRenderTime = referenceTime + (intervalCount + 1) * RENDER_INTERVAL_MS;
    const timer = setTimeout(requestRender, nextRenderTime - currentTime);
    return () => clearTimeout(timer);
  });
  return currentTime;
}
