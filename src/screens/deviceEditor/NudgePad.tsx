import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { ButtonPill } from '../../component/controls/ButtonPill';
import { IconButton } from '../../component/controls/IconButton';
import { useLocalization } from '../../store/core/storeContext';
import type { PointMm } from '../../types/drawing';

const NUDGES = [
  { direction: 'left', icon: ChevronLeft, xMm: -1, yMm: 0 },
  { direction: 'up', icon: ChevronUp, xMm: 0, yMm: -1 },
  { direction: 'down', icon: ChevronDown, xMm: 0, yMm: 1 },
  { direction: 'right', icon: ChevronRight, xMm: 1, yMm: 0 },
] as const;

interface NudgePadProps {
  point: PointMm;
  onChange: (point: PointMm) => void;
}

export function NudgePad({ point, onChange }: NudgePadProps): ReactElement {
  const { translate } = useLocalization();
  return (
    <ButtonPill>
      {NUDGES.map(({ direction, icon, xMm, yMm }) => (
        <IconButton
          key={direction}
          icon={icon}
          accessibilityLabel={translate(`editor.nudge.${direction}`)}
          onPress={() => onChange({ xMm: point.xMm + xMm, yMm: point.yMm + yMm })}
        />
      ))}
    </ButtonPill>
  );
}
