import Split from 'lucide-react-native/icons/split';
import Unplug from 'lucide-react-native/icons/unplug';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import type { IconComponent } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { CabledPorts, LiveWarning } from '../../types/live';
import { describeWarning } from '../../utils/live/describeComparison';

const WARNING_ICONS: Record<LiveWarning['kind'], IconComponent> = {
  unroutedCamera: VideoOff,
  doublePatch: Split,
  uncabledInput: Unplug,
  uncabledOutputs: Unplug,
  uncabledCrosspoints: Unplug,
};

interface WarningBannerProps {
  warning: LiveWarning;
  ports: CabledPorts;
}

export function WarningBanner({ warning, ports }: WarningBannerProps): ReactElement {
  const isReceiving = useLinkState(selectIsReceiving);
  const { title, detail } = describeWarning(ports, warning, useLocalization());
  return (
    <Banner
      tone={isReceiving ? 'warning' : 'neutral'}
      icon={WARNING_ICONS[warning.kind]}
      title={title}
      message={detail}
    />
  );
}
