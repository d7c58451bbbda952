import { useLocalization } from '../../store/core/storeContext';
import { useLinkState } from '../../store/live/routerLinkContext';
import { formatAge } from '../../utils/live/formatAge';
import { useCurrentTime } from './useCurrentTime';

/** Returns the time since the router last confirmed its table; undefined unless `isEnabled`. */
export function useDataAge(isEnabled = true): string | undefined {
  const localization = useLocalization();
  const receivedAt = useLinkState((state) => (isEnabled ? state.receivedAt : undefined));
  const currentTime = useCurrentTime(receivedAt);
  return receivedAt === undefined ? undefined : formatAge(currentTime - receivedAt, localization);
}
