import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { getToneColorName } from '../theme/colors';
import { type IconComponent, STATUS_ICONS, type StatusTone } from '../theme/icons';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { createFloatingSurfaceStyle } from './floatingSurface';

export interface NoticeContent {
  tone: StatusTone;
  title: string;
  message?: string;
  /** Defaults to the icon of `tone`. */
  icon?: IconComponent;
}

interface CanvasNoticeProps extends NoticeContent {
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** An opaque message that stays legible above panels and cables. */
export function CanvasNotice({
  tone,
  title,
  message,
  icon = STATUS_ICONS[tone],
  children,
}: CanvasNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View
        role={tone === 'error' ? 'alert' : 'status'}
        style={[styles.notice, tone === 'error' && styles.error]}
      >
        <Icon icon={icon} color={getToneColorName(tone)} />
        <View style={styles.texts}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
          {message ? (
            <AppText
              variant="secondary"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // Without this limit, Yoga lets a long notice reach its own `maxWidth` on a narrower screen.
  frame: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  notice: {
    ...createFloatingSurfaceStyle(theme),
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    maxWidth: 520,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  error: { borderColor: theme.colors.error },
  texts: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
}));
