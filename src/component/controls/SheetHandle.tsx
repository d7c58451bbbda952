import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';

/** Overlays the centre of a sheet's header, so it must be the sheet's last child. */
export function SheetHandle({ gesture }: { gesture: PanGesture }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.target}>
          <View style={styles.bar} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, left: '30%', right: '30%' },
  target: { height: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: 6 },
  bar: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.5,
  },
}));
