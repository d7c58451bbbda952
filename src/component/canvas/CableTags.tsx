import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { CableTag, RenderFrame } from '../../types/scene';
import { MAX_TAG_WIDTH, TAG_HEIGHT } from '../../utils/canvas/scene/cableTags';
import { createThemedStyles } from '../theme/theme';
import { FONTS } from '../theme/typography';
import { getFrameOffset } from './framePosition';

interface CableTagsProps {
  tags: readonly CableTag[];
  frame: RenderFrame;
}

export const CableTags = memo(function CableTags({ tags, frame }: CableTagsProps): ReactElement[] {
  const styles = useStyles();
  return tags.map((tag) => (
    <View key={tag.key} aria-hidden style={[styles.anchor, getFrameOffset(tag, frame)]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.tag, { borderColor: tag.color }]}
      >
        <Text style={styles.cableNumber}>{tag.cableNumber}</Text> {tag.farEndText}
      </Text>
    </View>
  ));
});

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    width: MAX_TAG_WIDTH,
    marginLeft: -MAX_TAG_WIDTH / 2,
    marginTop: -TAG_HEIGHT / 2,
    alignItems: 'center',
  },
  tag: {
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 11,
    lineHeight: TAG_HEIGHT - 2,
    userSelect: 'none',
  },
  cableNumber: { fontFamily: FONTS.monoSemiBold },
}));
