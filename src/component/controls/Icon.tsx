import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { useTheme } from '../theme/theme';
import { ICON_STROKE_WIDTH } from '../theme/tokens';

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
