import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createFloatingSurfaceStyle } from './floatingSurface';
import type { ButtonAction } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** Icon buttons that float in the bottom right corner of their parent. */
export function StageButtons({
  actions,
}: {
  actions: readonly Required<ButtonAction>[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {actions.map(({ label, icon, onPress }) => (
        <IconButton key={label} icon={icon} accessibilityLabel={label} onPress={onPress} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  buttons: {
    ...createFloatingSurfaceStyle(theme),
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
  },
}));
