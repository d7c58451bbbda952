import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;
const SEGMENT_RADIUS = RADIUS.control - SEGMENT_INSET;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  segmentRole?: 'radio' | 'tab';
  /** For a control that is sized by its labels instead of its parent. */
  hasWideSegments?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls when large text makes the segments wider than the control. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  segmentRole = 'radio',
  hasWideSegments = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={[styles.track, style]}
    >
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role={segmentRole}
              accessibilityLabel={option.label}
              aria-selected={isTabList ? isSelected : undefined}
              aria-checked={isTabList ? undefined : isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.target, hasWideSegments && styles.wideTarget]}
              highlightStyle={styles.highlight}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'textInverse' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  scrollView: { flexGrow: 0 },
  segments: { flexGrow: 1, paddingHorizontal: SEGMENT_INSET },
  target: { flexGrow: 1, paddingVertical: SEGMENT_INSET },
  wideTarget: { minWidth: 58 },
  highlight: { top: SEGMENT_INSET, bottom: SEGMENT_INSET, borderRadius: SEGMENT_RADIUS },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: SEGMENT_RADIUS,
  },
  selected: { backgroundColor: colors.text },
}));
