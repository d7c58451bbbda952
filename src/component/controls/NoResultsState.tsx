import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  message?: string;
  action?: ButtonAction;
  onShowAll: () => void;
}

export function NoResultsState({ message, action, onShowAll }: NoResultsStateProps): ReactElement {
  const { t: translate } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={translate('common.noResults')}
      message={message ?? translate('common.noResultsHint')}
      action={action}
      secondaryAction={{ label: translate('common.showAll'), onPress: onShowAll }}
    />
  );
}
