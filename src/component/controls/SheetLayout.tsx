import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetLayoutProps {
  title: string;
  titleVariant?: 'headline' | 'monoHeadline';
  /** Limits the title to two lines. Defaults to true. */
  isTitleClamped?: boolean;
  subtitle?: string;
  /** A chip or an icon button beside the close button. */
  headerAccessory?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls itself, as a FlashList does. It gets all available height and no padding. */
  hasList?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** The header, body and footer that sheets, dialogs and the inspector share. */
export function SheetLayout({
  title,
  titleVariant = 'headline',
  isTitleClamped = true,
  subtitle,
  headerAccessory,
  footer,
  hasList = false,
  onClose,
  children,
}: SheetLayoutProps): ReactElement {
  const styles = useStyles();
  const { t: translate } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [isScrolled, setIsScrolled] = useState(false);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = hasList || contentHeight - bodyHeight > 1;
  return (
    <>
      <View style={[styles.header, isScrolled && styles.divided]}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={titleVariant}
            numberOfLines={isTitleClamped ? 2 : undefined}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {headerAccessory}
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel={translate('common.close')}
          onPress={onClose}
        />
      </View>
      {hasList ? (
        <View style={[styles.list, { height: windowHeight }]}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, isOverflowing && styles.divided]}>{footer}</View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  list: { flexShrink: 1 },
  content: { gap: SPACING.lg, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  divided: { borderColor: colors.border },
}));
