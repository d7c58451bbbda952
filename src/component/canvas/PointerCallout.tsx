import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { ScreenPoint, ScreenSize } from '../../types/canvas';
import { clampValue } from '../../utils/canvas/viewport';
import { AppText } from '../controls/AppText';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

const MARGIN = SPACING.sm;
const FINGER_CLEARANCE = 60;

interface PointerCalloutProps {
  pointer: SharedValue<ScreenPoint>;
  canvasWidth: number;
  /** Names what the finger covers. */
  caption: string | undefined;
  children: ReactNode;
}

/** Floats above the finger and inside the canvas; at the top edge it moves below the finger. */
export function PointerCallout({
  pointer,
  canvasWidth,
  caption,
  children,
}: PointerCalloutProps): ReactElement {
  const styles = useStyles();
  const size = useSharedValue<ScreenSize>({ width: 0, height: 0 });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const { width, height } = size.get();
    const top = y - FINGER_CLEARANCE - height;
    return {
      opacity: width > 0 ? 1 : 0,
      transform: [
        { translateX: clampValue(x - width / 2, MARGIN, canvasWidth - width - MARGIN) },
        { translateY: top >= MARGIN ? top : y + FINGER_CLEARANCE },
      ],
    };
  });
  return (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) =>
        size.set({ width: layout.width, height: layout.height })
      }
      style={[styles.callout, { maxWidth: canvasWidth - 2 * MARGIN }, positionStyle]}
    >
      {caption ? (
        <View style={styles.caption}>
          <AppText
            variant="label"
            color="textInverse"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {caption}
          </AppText>
        </View>
      ) : null}
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  callout: { position: 'absolute', left: 0, top: 0, gap: SPACING.xs, pointerEvents: 'none' },
  caption: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
