import { type ReactElement, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createFloatingSurfaceStyle } from '../canvas/floatingSurface';
import { getToneColorName } from '../theme/colors';
import { STATUS_ICONS } from '../theme/icons';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING, TRANSITION_DURATION_MS } from '../theme/tokens';
import { useIsLowLayout } from '../theme/useIsLowLayout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useToastViewportState } from './toastContext';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Clears the tab bar, the floating toolbars and a sheet's footer. */
const BOTTOM_OFFSET = 88;
const LOW_BOTTOM_OFFSET = 72;

/** Draws the current toast. A modal covers the app's own viewport, so each sheet has one too. */
export function ToastViewport(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomOffset = useIsLowLayout() ? LOW_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const viewportId = useId();
  const { toast, hideToast, activeViewportId, registerViewport } = useToastViewportState();
  // A toast from before a sheet opened would cover that sheet's content.
  const [earlierToast] = useState(toast);

  useEffect(() => registerViewport(viewportId), [registerViewport, viewportId]);

  if (!toast || toast === earlierToast || viewportId !== activeViewportId) return null;
  const { message, tone, action } = toast;
  const position = isKeyboardVisible
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + bottomOffset };
  return (
    <View style={[styles.viewport, position, !action && styles.inert]}>
      <Animated.View
        role="status"
        style={styles.frame}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      >
        <View style={styles.toast}>
          {tone && <Icon icon={STATUS_ICONS[tone]} color={getToneColorName(tone)} />}
          <AppText variant="bodyMedium" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button
              {...action}
              variant="plain"
              size="compact"
              style={styles.action}
              onPress={() => {
                hideToast(toast);
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  viewport: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  frame: { maxWidth: '100%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    ...createFloatingSurfaceStyle(theme),
    borderRadius: RADIUS.card,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { marginRight: -SPACING.md },
}));
