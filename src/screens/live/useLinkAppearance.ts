import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';

import type { IconComponent, StatusTone } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import { useLinkState } from '../../store/live/routerLinkContext';
import type { LinkStatus } from '../../types/live';

interface StatusStyle {
  tone: StatusTone;
  icon: IconComponent;
}

interface LinkAppearance extends StatusStyle {
  label: string;
  accessibilityLabel: string;
}

const STATUS_STYLES: Record<LinkStatus, StatusStyle> = {
  idle: { tone: 'neutral', icon: Unplug },
  connecting: { tone: 'neutral', icon: RefreshCw },
  live: { tone: 'success', icon: Radio },
  stale: { tone: 'warning', icon: Clock },
  error: { tone: 'error', icon: CircleX },
};

/** Between the close of the socket and the stale timeout, the chip must not look healthy. */
const CLOSED_STYLE: StatusStyle = { tone: 'warning', icon: Unplug };

/** Returns the props of the link's state chip. */
export function useLinkAppearance(): LinkAppearance {
  const { translate } = useLocalization();
  const status = useLinkState((state) => state.status);
  const hasFailure = useLinkState((state) => state.failure !== undefined);
  const label = translate(`live.status.${status}`);
  return {
    ...(status === 'live' && hasFailure ? CLOSED_STYLE : STATUS_STYLES[status]),
    label,
    accessibilityLabel: translate('live.status.label', { status: label }),
  };
}
