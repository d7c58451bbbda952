import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'secondary' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = variant === 'primary' ? 'textInverse' : 'text',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.button, variant !== 'plain' && styles[variant]]}>
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  secondary: { backgroundColor: colors.raised },
  primary: { backgroundColor: colors.text },
}));
