import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { SheetHandle } from './SheetHandle';
import { SheetLayout, type SheetLayoutProps } from './SheetLayout';
import { ToastViewport } from './ToastViewport';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSheetMotion } from './useSheetMotion';
import { createSheetQueue, SheetQueueContext, useSheetQueue } from './useSheetQueue';

interface SheetProps extends SheetLayoutProps {
  /** Centres the sheet on a phone too. */
  isDialog?: boolean;
  /** Hides the sheet while it stays mounted; iOS then calls `onHidden`. */
  isHidden?: boolean;
  onHidden?: () => void;
}

/**
 * A modal bottom sheet, or a centred dialog in the wide layout. It is open while it is mounted.
 * To stack sheets, render the upper among the children of the lower: on iOS a sibling waits.
 */
export function Sheet({
  isDialog = false,
  isHidden = false,
  onHidden,
  ...layoutProps
}: SheetProps): ReactElement {
  const { title, onClose } = layoutProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useIsWideLayout() || isDialog;
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const { dragGesture, motionStyle } = useSheetMotion({ onSwipeDown: onClose });
  const isPresentable = useSheetQueue();
  const [childQueue] = useState(createSheetQueue);
  const safeAreaStyle = {
    marginTop: insets.top + SPACING.md,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isPresentable && !isHidden}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onHidden}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
          <View
            style={[
              styles.overlay,
              safeAreaStyle,
              isCentered ? styles.centered : styles.bottomAligned,
            ]}
          >
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[
                styles.surface,
                isCentered ? styles.dialog : [styles.bottomSheet, { paddingBottom: bottomInset }],
                motionStyle,
              ]}
            >
              <SheetQueueContext value={childQueue}>
                <SheetLayout {...layoutProps} />
              </SheetQueueContext>
              {!isCentered && <SheetHandle gesture={dragGesture} />}
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
        <ToastViewport edge="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  bottomAligned: { justifyContent: 'flex-end' },
  surface: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  dialog: {
    width: '100%',
    maxWidth: 480,
    maxHeight: 720,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  bottomSheet: {
    maxHeight: '96%',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
}));
