import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { RADIUS } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

interface PageTitleProps {
  name: string;
  summary: string;
  onPress: () => void;
}

/** The name and figures of a case or location, as the button that opens its details. */
export function PageTitle({ name, summary, onPress }: PageTitleProps): ReactElement {
  const { t: translate } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={`${translate('rack.edit', { name })}, ${summary}`}
      onPress={onPress}
      style={styles.button}
      highlightStyle={styles.highlight}
    >
      <View style={styles.nameRow}>
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </View>
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {summary}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center' },
  highlight: { borderRadius: RADIUS.small },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
});
