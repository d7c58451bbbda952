import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/tokens';
import { emitPressIn } from './pressEvents';

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress' | 'onPressIn'
> {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shapes the highlight of a control that is drawn smaller than its touch target. */
  highlightStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a 44-point target with pressed, hovered, focused and disabled states. */
export function Touchable({
  accessibilityLabel,
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  highlightStyle,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPressIn={emitPressIn}
      onPress={() => {
        // A pointer press also focuses the control; only keyboard focus stays highlighted.
        setIsFocused(false);
        onPress();
      }}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.target, style, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {!isDisabled && (pressed || isHovered || isFocused) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.highlight,
                pressed && styles.pressed,
                highlightStyle,
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  // Mid grey is visible on both light and dark fills.
  highlight: { backgroundColor: '#808894', opacity: 0.12, pointerEvents: 'none' },
  pressed: { opacity: 0.28 },
});
