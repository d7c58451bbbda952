import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<
  InputBoxProps,
  'accessibilityLabel' | 'isInvalid' | 'trailing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** A unit, shown inside the field. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
}

/** A controlled field for forms. `CommitTextField` edits a stored value directly. */
export function TextField({
  label,
  errorMessage,
  hint,
  suffix,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  useAnnouncement(errorMessage);
  const isInvalid = errorMessage !== undefined;
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <InputBox
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? hint ?? suffix}
        isInvalid={isInvalid}
        trailing={
          suffix !== undefined && (
            <AppText
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.suffix}
            >
              {suffix}
            </AppText>
          )
        }
      />
      {isInvalid && (
        <AppText role="alert" variant="secondary" color="error">
          {errorMessage}
        </AppText>
      )}
      {!isInvalid && hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  // The input's own padding would leave a narrow field no room for its digits.
  suffix: { marginLeft: -SPACING.lg, paddingRight: SPACING.md },
});
