import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TechnicalDetailsProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** An untranslated error message, collapsed until the user needs it for a support request. */
export function TechnicalDetails({ text, style }: TechnicalDetailsProps): ReactElement {
  const styles = useStyles();
  const { t: translate } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = translate('common.technicalDetails');
  return (
    <View style={style}>
      <Touchable
        accessibilityLabel={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={16} />
      </Touchable>
      {isExpanded && (
        <View style={styles.box}>
          <AppText selectable variant="mono" color="textSecondary">
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  box: {
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
}));
