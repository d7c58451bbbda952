import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResultsState({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t: translate } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={translate('common.noResults')}
      message={translate('common.noResultsHint')}
      secondaryAction={{ label: translate('common.showAll'), onPress: onShowAll }}
    />
  );
}
