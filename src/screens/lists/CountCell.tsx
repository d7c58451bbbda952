import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import type { ColorName } from '../../component/theme/colors';
import { MAX_BAR_FONT_SCALE, type TextVariant } from '../../component/theme/typography';

const COLUMN_WIDTH = 52;

interface CountCellProps {
  text: string;
  variant: TextVariant;
  color: ColorName;
}

/** A figure or its title. The width follows the text size, so that the two stay aligned. */
export function CountCell({ text, ...textProps }: CountCellProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  return (
    <AppText
      {...textProps}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.cell, { minWidth: COLUMN_WIDTH * fontScale }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ cell: { textAlign: 'right' } });
