import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getToneColorName } from '../theme/colors';
import { type IconComponent, STATUS_ICONS, type StatusTone } from '../theme/icons';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { BannerButton } from './BannerButton';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TintedView } from './TintedView';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: StatusTone;
  title: string;
  message?: string;
  /** Defaults to the icon of `tone`. */
  icon?: IconComponent;
  action?: ButtonAction;
  onDismiss?: () => void;
  /** Limits text scaling in a banner that does not scroll, and would displace the content. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  message,
  icon = STATUS_ICONS[tone],
  action,
  onDismiss,
  isPinned = false,
  style,
}: BannerProps): ReactElement {
  const { t: translate } = useTranslation();
  useAnnouncement(tone === 'error' ? title : undefined);
  const maxFontScale = isPinned ? MAX_BAR_FONT_SCALE : undefined;
  return (
    <TintedView
      tone={tone}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, style]}
    >
      <Icon icon={icon} color={getToneColorName(tone)} />
      <View style={styles.content}>
        <View style={[styles.texts, message ? styles.longTexts : undefined]}>
          <AppText variant="bodyMedium" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <BannerButton {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel={translate('common.close')}
          onPress={onDismiss}
        />
      )}
    </TintedView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  // The action moves below the texts before it squeezes them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  // With `flexShrink`, Yoga would ignore the basis and never wrap.
  texts: { flexGrow: 1, flexBasis: 116, maxWidth: '100%', paddingVertical: SPACING.sm },
  longTexts: { flexBasis: 176 },
});
