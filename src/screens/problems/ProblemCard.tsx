import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { Divider } from '../../component/controls/Divider';
import { Icon } from '../../component/controls/Icon';
import { Touchable } from '../../component/controls/Touchable';
import { STATUS_ICONS } from '../../component/theme/icons';
import { SPACING } from '../../component/theme/tokens';
import { useLineHeight } from '../../component/theme/useLineHeight';
import { showProblemTarget } from '../../store/core/showProblemTarget';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { Problem } from '../../types/problems';
import { describeProblem } from '../../utils/problems/describeProblem';
import { ProblemFixes } from './ProblemFixes';

interface ProblemCardProps {
  problem: Problem;
  /** Fixes are searched for only while the card is expanded. */
  isExpanded: boolean;
  onToggle: () => void;
}

export function ProblemCard({ problem, isExpanded, onToggle }: ProblemCardProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const titleHeight = useLineHeight('bodyStrong');
  const { title, reasons, subject } = describeProblem(useSetupGraph(), problem, localization);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={[title, subject, ...reasons].join(', ')}
        onPress={() => showProblemTarget(store, problem.target)}
        style={styles.summary}
      >
        <View style={[styles.icon, { height: titleHeight }]}>
          <Icon icon={STATUS_ICONS[problem.severity]} color={problem.severity} />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color="text">
            {reasons.join('\n')}
          </AppText>
          <AppText variant="secondary">{subject}</AppText>
        </View>
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </View>
      </Touchable>
      {problem.kind === 'rule' && (
        <>
          <Divider />
          <Touchable
            accessibilityLabel={`${translate('problems.showFixes')}, ${subject}`}
            aria-expanded={isExpanded}
            onPress={onToggle}
            style={styles.toggle}
          >
            <Icon icon={Wrench} color="textSecondary" />
            <AppText variant="label" style={styles.texts}>
              {translate('problems.showFixes')}
            </AppText>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
          </Touchable>
          {isExpanded && <ProblemFixes problem={problem} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  summary: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  icon: { justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  chevron: { alignSelf: 'center' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
