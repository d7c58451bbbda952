import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useIsLowLayout } from '../theme/useIsLowLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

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
  const isLow = useIsLowLayout();
  // The keyboard leaves a low window just enough height for one field and its list or the footer.
  const isHeaderHidden = useIsKeyboardVisible() && isLow;
  return (
    <>
      <View
        style={[
          styles.header,
          isLow && styles.lowHeader,
          isScrolled && styles.divided,
          isHeaderHidden && styles.hidden,
        ]}
      >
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
      {isHeaderHidden && <View style={styles.topMargin} />}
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
          contentContainerStyle={[styles.content, footer ? styles.contentAboveFooter : undefined]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            isHeaderHidden && (hasList ? styles.hidden : styles.lowFooter),
            isOverflowing && styles.divided,
          ]}
        >
          {footer}
        </View>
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
  lowHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  hidden: { display: 'none' },
  topMargin: { height: SPACING.sm },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  list: { flexShrink: 1 },
  content: { gap: SPACING.lg, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
  contentAboveFooter: { paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  lowFooter: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  divided: { borderColor: colors.border },
}));
