import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import type { Drawing, TextShape } from '../../types/drawing';
import { isLegible } from '../../utils/drawing/legibility';

const LINE_HEIGHT_RATIO = 1.3;

interface DrawingTextsProps {
  drawing: Pick<Drawing, 'texts'>;
  pointsPerMm: number;
}

function createTextStyle(text: TextShape, pointsPerMm: number): TextStyle {
  const fontSize = text.fontSizeMm * pointsPerMm;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  // Platforms round small font sizes up; the spare width prevents an ellipsis.
  const width = text.maxWidthMm * pointsPerMm * 1.2 + fontSize;
  return {
    left: text.xMm * pointsPerMm - width / 2,
    top: text.yMm * pointsPerMm - lineHeight / 2,
    width,
    maxWidth: width,
    fontSize,
    lineHeight,
    color: text.color,
  };
}

/** The legible texts of a drawing, positioned from the top left corner of the parent view. */
export const DrawingTexts = memo(function DrawingTexts({
  drawing,
  pointsPerMm,
}: DrawingTextsProps): ReactElement {
  return (
    <>
      {drawing.texts.map(
        (text, index) =>
          isLegible(text.fontSizeMm, pointsPerMm) && (
            <Text
              key={index}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.text, createTextStyle(text, pointsPerMm)]}
            >
              {text.text}
            </Text>
          ),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    fontFamily: 'IBMPlexSans-Medium',
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
});
