import { type ReactElement, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createFloatingSurfaceStyle } from '../canvas/floatingSurface';
import { getToneColorName } from '../theme/colors';
import { STATUS_ICONS } from '../theme/icons';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING, TRANSITION_DURATION_MS } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useToastViewportState } from './toastContext';

/** Clears the tab bar and the floating toolbars. */
const BOTTOM_OFFSET = 88;

/** Draws the current toast. A modal covers the app's own viewport, so each sheet has one too. */
export function ToastViewport({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const viewportId = useId();
  const { toast, hideToast, activeViewportId, registerViewport } = useToastViewportState();
  // A toast from before a sheet opened would move onto that sheet's title.
  const [earlierToast] = useState(toast);

  useEffect(() => registerViewport(viewportId), [registerViewport, viewportId]);

  if (!toast || toast === earlierToast || viewportId !== activeViewportId) return null;
  const { message, tone, action } = toast;
  const position =
    edge === 'top' ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View style={[styles.viewport, position]}>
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
