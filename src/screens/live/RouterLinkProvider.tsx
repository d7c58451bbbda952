import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAppState, useAppStore } from '../../store/core/storeContext';
import { RouterLink } from '../../store/live/RouterLink';
import { RouterLinkContext } from '../../store/live/routerLinkContext';

/** Owns the router link, which lasts across the views for as long as the workspace is open. */
export function RouterLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const { services } = useAppStore();
  const [link] = useState(() => new RouterLink(services.openSocket));
  const routerId = useStore(link.stateStore, ({ target }) => target?.instanceId);
  const hasSnapshot = useStore(link.stateStore, ({ snapshot }) => snapshot !== undefined);
  const isRouterDeleted = useAppState(
    ({ tables }) => routerId !== undefined && !tables.instance.has(routerId),
  );

  useEffect(() => {
    const unsubscribeNetwork = services.network.subscribe((isOnline) => link.setIsOnline(isOnline));
    // The iOS permission prompt makes the app `inactive`, which must not end the attempt.
    const appStateSubscription = AppState.addEventListener('change', (status) =>
      link.setIsSuspended(status === 'background'),
    );
    return () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
      link.disconnect();
    };
  }, [services, link]);

  useEffect(() => {
    if (isRouterDeleted) link.disconnect();
  }, [link, isRouterDeleted]);

  // The display stays on after a live link fails too, so that the operator sees the failure.
  useEffect(() => {
    if (!hasSnapshot) return undefined;
    services.setKeepAwake(true);
    return () => services.setKeepAwake(false);
  }, [services, hasSnapshot]);

  return <RouterLinkContext value={link}>{children}</RouterLinkContext>;
}
