import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface DisclosureNoteProps {
  title: string;
  /** Undefined while the note is collapsed. */
  detail: string | undefined;
  onToggle: () => void;
}

/** An expandable row of minor information, drawn fainter than the cards around it. */
export function DisclosureNote({ title, detail, onToggle }: DisclosureNoteProps): ReactElement {
  const styles = useStyles();
  const isExpanded = detail !== undefined;
  return (
    <Touchable
      accessibilityLabel={isExpanded ? `${title}, ${detail}` : title}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="secondary">{title}</AppText>
        {isExpanded && (
          <AppText variant="secondary" color="text">
            {detail}
          </AppText>
        )}
      </View>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: SPACING.xs },
}));
