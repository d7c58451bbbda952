import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS, SPACING } from '../../component/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../component/theme/typography';

export function StageHint({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.position}>
      <View style={styles.hint}>
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.canvas,
  },
  text: { textAlign: 'center' },
}));
