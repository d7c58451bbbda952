import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { LinkState } from '../../types/live';
import type { RouterLink } from './RouterLink';

export const RouterLinkContext = createContext<RouterLink | undefined>(undefined);

export function useRouterLink(): RouterLink {
  const link = useContext(RouterLinkContext);
  if (!link) throw new Error('useRouterLink requires a RouterLinkContext provider');
  return link;
}

/** `selector` must return an identical value for an unchanged state. */
export function useLinkState<Value>(selector: (state: LinkState) => Value): Value {
  return useStore(useRouterLink().stateStore, selector);
}

/** False as soon as the socket closes, although the status is `live` until the stale timeout. */
export function selectIsReceiving({ status, failure }: LinkState): boolean {
  return status === 'live' && !failure;
}
