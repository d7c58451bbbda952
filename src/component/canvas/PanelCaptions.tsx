import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';

import type { PanelCaption, RenderFrame } from '../../types/scene';
import { CAPTION_FONT_SIZE, CAPTION_HEIGHT } from '../../utils/canvas/scene/sceneLabels';
import { measureCaption, shortenCaption } from '../../utils/canvas/scene/shortenCaption';
import { applyOpacity } from '../theme/colors';
import { createThemedStyles } from '../theme/theme';
import { FONTS } from '../theme/typography';
import { createFrameRectStyle } from './framePosition';

const MIN_LARGE_CAPTION_POINTS_PER_MM = 0.6;
const LARGE_FONT_SIZE = 12;

interface PanelCaptionsProps {
  captions: readonly PanelCaption[];
  frame: RenderFrame;
  /** Runs for a screen reader or a keyboard. Touches go to the canvas's gesture detector. */
  onActivate: (instanceId: string) => void;
}

/** The device name above each panel, and the panel's element for assistive technology. */
export const PanelCaptions = memo(function PanelCaptions({
  captions,
  frame,
  onActivate,
}: PanelCaptionsProps): ReactElement[] {
  const { t: translate } = useTranslation();
  const styles = useStyles();
  const isLarge = frame.pointsPerMm >= MIN_LARGE_CAPTION_POINTS_PER_MM;
  return captions.map(({ scenePanel: { key, deviceLayout, panel, rect }, maxWidthMm }) => {
    const { id, name } = deviceLayout.instance;
    const sideName = translate(`common.panelSide.${panel.side}`);
    const width = maxWidthMm * frame.pointsPerMm;
    const sideSuffix = `\u2002${sideName}`;
    const hasSide = isLarge && measureCaption(name + sideSuffix, LARGE_FONT_SIZE) <= width;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={`${name}, ${sideName}`}
        onPress={() => onActivate(id)}
        onAccessibilityTap={() => onActivate(id)}
        style={createFrameRectStyle(rect, frame)}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.name, isLarge && styles.large, { width, maxWidth: width }]}
        >
          <Text style={styles.backing}>
            {shortenCaption(name, width, isLarge ? LARGE_FONT_SIZE : CAPTION_FONT_SIZE)}
            {hasSide && <Text style={styles.side}>{sideSuffix}</Text>}
          </Text>
        </Text>
      </Pressable>
    );
  });
});

const useStyles = createThemedStyles(({ colors }) => ({
  name: {
    position: 'absolute',
    top: -CAPTION_HEIGHT,
    lineHeight: CAPTION_HEIGHT,
    fontFamily: FONTS.semiBold,
    fontSize: CAPTION_FONT_SIZE,
    textAlign: 'left',
    color: colors.text,
    userSelect: 'none',
  },
  backing: { backgroundColor: applyOpacity(colors.canvas, 0.7) },
  large: { fontSize: LARGE_FONT_SIZE },
  side: { fontFamily: FONTS.regular, color: colors.textSecondary },
}));
