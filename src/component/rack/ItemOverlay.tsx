import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { applyOpacity, DARK_COLORS } from '../theme/colors';
import { STATUS_ICONS } from '../theme/icons';
import { FONTS } from '../theme/typography';

interface ItemOverlayProps {
  caption: string | undefined;
  hasIssue: boolean;
  isHighlighted: boolean;
}

/** The name tag, warning mark and selection outline over an item in a case. */
export function ItemOverlay({ caption, hasIssue, isHighlighted }: ItemOverlayProps): ReactElement {
  const inkColor = hasIssue ? DARK_COLORS.textInverse : DARK_COLORS.text;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {(caption !== undefined || hasIssue) && (
        <View style={[styles.tag, hasIssue && styles.issueTag]}>
          {hasIssue && <STATUS_ICONS.warning color={inkColor} size={9} strokeWidth={2.5} />}
          {/* The tag is part of a drawing to scale. The item's button has the same text as its label. */}
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.caption, { color: inkColor }]}
          >
            {caption}
          </Text>
        </View>
      )}
      {(hasIssue || isHighlighted) && (
        <View
          style={[StyleSheet.absoluteFill, styles.outline, isHighlighted && styles.highlighted]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-start', pointerEvents: 'none' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderBottomRightRadius: 4,
    backgroundColor: applyOpacity(DARK_COLORS.canvas, 0.78),
  },
  issueTag: { backgroundColor: DARK_COLORS.warning },
  caption: { flexShrink: 1, maxWidth: 130, fontFamily: FONTS.medium, fontSize: 9, lineHeight: 11 },
  outline: { borderWidth: 1.5, borderRadius: 2, borderColor: DARK_COLORS.warning },
  highlighted: {
    borderColor: DARK_COLORS.text,
    backgroundColor: applyOpacity(DARK_COLORS.text, 0.1),
  },
});
