import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme/theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { FONTS } from '../theme/typography';
import { useAutoFocus } from './useAutoFocus';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The themed text input that text and search fields share. */
export function InputBox({
  accessibilityLabel,
  isInvalid = false,
  leading,
  trailing,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const autoFocusProps = useAutoFocus(autoFocus);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        inputProps.readOnly && styles.disabled,
      ]}
    >
      {leading}
      <TextInput
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        {...autoFocusProps}
        aria-label={accessibilityLabel}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    backgroundColor: colors.raised,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 160, textAlignVertical: 'top' },
}));
