import Split from 'lucide-react-native/icons/split';
import Unplug from 'lucide-react-native/icons/unplug';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../component/controls/Banner';
import type { IconComponent } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { CabledPorts, LiveWarning } from '../../types/live';
import { describeCrosspoint, describeWarning } from '../../utils/live/describeComparison';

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
  const localization = useLocalization();
  const isReceiving = useLinkState(selectIsReceiving);
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, detail } = describeWarning(ports, warning, localization);
  const isExpandable = warning.kind === 'uncabledCrosspoints';
  const toggleAction = {
    label: localization.translate(isExpanded ? 'live.warning.collapse' : 'live.warning.expand'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Banner
      tone={isReceiving ? 'warning' : 'neutral'}
      icon={WARNING_ICONS[warning.kind]}
      title={title}
      message={
        isExpandable && isExpanded
          ? warning.rows.map((row) => describeCrosspoint(ports, row, localization)).join('\n')
          : detail
      }
      action={isExpandable ? toggleAction : undefined}
    />
  );
}
