import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { CloseSheetContext } from './CloseSheetButton';
import { SheetHandle } from './SheetHandle';
import { SheetLayout, type SheetLayoutProps } from './SheetLayout';
import { ToastViewport } from './ToastViewport';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSheetFade } from './useSheetFade';
import { useSheetMotion } from './useSheetMotion';
import { createSheetQueue, SheetQueueContext, useSheetQueue } from './useSheetQueue';

export interface SheetProps extends SheetLayoutProps {
  /** Centres the sheet on a phone too. */
  isDialog?: boolean;
  /** `onClose` asks a question instead of unmounting the sheet, which therefore stays in view. */
  isCloseGuarded?: boolean;
  /** Hides the sheet while it stays mounted, and then calls `onHidden`. See `useSheetDismissal`. */
  isHidden?: boolean;
  onHidden?: () => void;
}

/**
 * A modal bottom sheet, or a centred dialog in the wide layout. It is open while it is mounted, and
 * calls `onClose` after its closing transition. Its content therefore closes it with a
 * `CloseSheetButton` or `useSheetDismissal`, never by calling `onClose`.
 *
 * To stack sheets, render the upper among the children of the lower: on iOS a sibling waits.
 */
export function Sheet({
  isDialog = false,
  isCloseGuarded = false,
  isHidden = false,
  onHidden,
  onClose,
  ...layoutProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useIsWideLayout() || isDialog;
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const [isModalVisible, setIsModalVisible] = useState(true);
  const isClosing = isCloseRequested || isHidden;
  const requestClose = isCloseGuarded ? onClose : () => setIsCloseRequested(true);

  function finishClosing(): void {
    setIsCloseRequested(false);
    if (!isHidden) onClose();
    // iOS reports the end of its own dismissal through `onDismiss`.
    else if (Platform.OS === 'ios') setIsModalVisible(false);
    else onHidden?.();
  }

  const fadeStyle = useSheetFade(isClosing, finishClosing);
  const { dragGesture, motionStyle } = useSheetMotion({ isClosing, onSwipeDown: requestClose });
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
      aria-label={layoutProps.title}
      visible={isPresentable && isModalVisible}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={requestClose}
      onDismiss={onHidden}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View aria-hidden={isClosing} style={[styles.fill, fadeStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
            <View
              style={[
                styles.overlay,
                safeAreaStyle,
                isCentered
                  ? [styles.centered, { paddingBottom: Math.max(bottomInset, SPACING.md) }]
                  : styles.bottomAligned,
              ]}
            >
              <Animated.View
                onAccessibilityEscape={requestClose}
                style={[
                  styles.surface,
                  isCentered ? styles.dialog : [styles.bottomSheet, { paddingBottom: bottomInset }],
                  isDialog && styles.narrowDialog,
                  motionStyle,
                ]}
              >
                <SheetQueueContext value={childQueue}>
                  <CloseSheetContext value={requestClose}>
                    <SheetLayout {...layoutProps} onClose={requestClose} />
                  </CloseSheetContext>
                </SheetQueueContext>
                {!isCentered && <SheetHandle gesture={dragGesture} />}
              </Animated.View>
            </View>
          </KeyboardAvoidingView>
          {/* Takes the touches, so that a closing sheet runs no second action. */}
          {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </Animated.View>
        {!isClosing && <ToastViewport />}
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
  // Narrower than the centred sheet that it may lie on.
  narrowDialog: { maxWidth: 432 },
  bottomSheet: {
    maxHeight: '96%',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
}));
