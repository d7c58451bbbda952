import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../component/controls/EmptyState';
import { STATUS_ICONS } from '../../component/theme/icons';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { listSetupProblems } from '../../utils/problems/listSetupProblems';
import { InspectorPage } from '../workspace/InspectorPage';
import { ProblemCard } from './ProblemCard';

export function ProblemsInspector(): ReactElement {
  const { translate } = useLocalization();
  const problems = listSetupProblems(useSetupGraph());
  const [expandedId, setExpandedId] = useState<string>();

  if (problems.length === 0) {
    return (
      <InspectorPage title={translate('problems.title')}>
        <EmptyState
          icon={STATUS_ICONS.success}
          tone="success"
          title={translate('problems.emptyTitle')}
          message={translate('problems.emptyMessage')}
        />
      </InspectorPage>
    );
  }
  return (
    <InspectorPage title={translate('common.warningCount', { count: problems.length })} hasList>
      <FlashList
        data={problems}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProblemCard
            problem={item}
            isExpanded={item.id === expandedId}
            onToggle={() => setExpandedId(item.id === expandedId ? undefined : item.id)}
          />
        )}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </InspectorPage>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
