import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHandle } from '../../component/controls/SheetHandle';
import { useIsKeyboardVisible } from '../../component/controls/useIsKeyboardVisible';
import { useSheetMotion } from '../../component/controls/useSheetMotion';
import { createThemedStyles } from '../../component/theme/theme';
import {
  EXIT_DURATION_MS,
  FLOATING_SHADOW,
  INSPECTOR_HEIGHT_FRACTION,
  RADIUS,
} from '../../component/theme/tokens';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';

const EXIT_ANIMATION = FadeOut.duration(EXIT_DURATION_MS);

/** A side panel in the wide layout, otherwise a bottom sheet that leaves the view above it usable. */
export function InspectorPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const { translate } = useLocalization();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isExpanded, setIsExpanded] = useState(false);
  const { dragGesture, motionStyle } = useSheetMotion({
    hasEntryAnimation: !isWide,
    onSwipeDown: () => (isExpanded ? setIsExpanded(false) : closeInspector(store)),
    onSwipeUp: () => setIsExpanded(true),
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeInspector(store);
        return true;
      });
      return () => subscription.remove();
    }, [store]),
  );

  const sheetStyle = [styles.bottomSheet, (isExpanded || isKeyboardVisible) && styles.expanded];
  return (
    <Animated.View
      exiting={isWide ? undefined : EXIT_ANIMATION}
      onAccessibilityEscape={() => closeInspector(store)}
      role="complementary"
      aria-label={translate('workspace.inspector')}
      style={[
        styles.panel,
        isWide ? styles.sidePanel : sheetStyle,
        { paddingBottom: isKeyboardVisible ? 0 : insets.bottom },
        motionStyle,
      ]}
    >
      {children}
      {!isWide && <SheetHandle gesture={dragGesture} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.background, borderColor: colors.border },
  sidePanel: { width: 340, borderLeftWidth: 1 },
  bottomSheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: `${INSPECTOR_HEIGHT_FRACTION * 100}%`,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  expanded: { maxHeight: '100%' },
}));
