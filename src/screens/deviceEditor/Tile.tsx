import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { Touchable } from '../../component/controls/Touchable';
import { SPACING } from '../../component/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../component/theme/typography';

interface TileProps {
  label: string;
  /** When set, the tile is one of a group of radio buttons. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** The picture above the label. */
  children: ReactNode;
}

/** Three tiles fill one line of a wrapping row. */
export function Tile({ label, isSelected, children, ...touchableProps }: TileProps): ReactElement {
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable
        {...touchableProps}
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        accessibilityLabel={label}
        style={styles.target}
      >
        <View style={styles.picture}>{children}</View>
        <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '30%' },
  target: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  picture: { minHeight: 48, justifyContent: 'center' },
  label: { textAlign: 'center' },
});
