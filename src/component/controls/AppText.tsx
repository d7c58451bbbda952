import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` variant, otherwise to `text`. */
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}
