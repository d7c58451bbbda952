import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useIsLowLayout } from '../theme/useIsLowLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** A pushed screen has a back button and a small title; a tab has a large title. */
  onBack?: () => void;
  /** Aligns the header with a centred column of this width. */
  maxWidth?: number;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  maxWidth,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t: translate } = useTranslation();
  const isLow = useIsLowLayout();
  const tabTitleVariant = isLow ? 'headline' : 'title';
  return (
    <View
      style={[
        styles.header,
        onBack ? styles.pushed : [styles.tab, isLow && styles.lowTab],
        { maxWidth },
      ]}
    >
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={translate('common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'heading' : tabTitleVariant}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'center', width: '100%', flexDirection: 'row', alignItems: 'center' },
  tab: { minHeight: 72, paddingHorizontal: SCREEN_MARGIN },
  pushed: { minHeight: 56, paddingRight: SPACING.sm },
  lowTab: { minHeight: 64 },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.sm },
});
