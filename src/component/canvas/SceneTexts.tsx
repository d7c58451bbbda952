import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RenderFrame, SceneText } from '../../types/scene';
import { getSocketKey } from '../../utils/graph/socketNodes';
import { DrawingTexts } from '../panel/DrawingTexts';
import { applyOpacity } from '../theme/colors';

const DIMMED_OPACITY = 0.35;

interface SceneTextsProps {
  texts: readonly SceneText[];
  frame: RenderFrame;
  /** Undefined while nothing is dimmed. */
  litKeys: ReadonlySet<string> | undefined;
}

export const SceneTexts = memo(function SceneTexts({
  texts,
  frame: { region, pointsPerMm },
  litKeys,
}: SceneTextsProps): ReactElement {
  const isLit = ({ instanceId, socketId = '' }: SceneText): boolean =>
    !litKeys || litKeys.has(instanceId) || litKeys.has(getSocketKey({ instanceId, socketId }));
  const frameTexts = texts.map((text) => ({
    ...text,
    xMm: text.xMm - region.xMm,
    yMm: text.yMm - region.yMm,
    color: isLit(text) ? text.color : applyOpacity(text.color, DIMMED_OPACITY),
  }));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <DrawingTexts drawing={{ texts: frameTexts }} pointsPerMm={pointsPerMm} />
    </View>
  );
});
