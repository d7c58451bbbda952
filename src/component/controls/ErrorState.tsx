import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STATUS_ICONS } from '../theme/icons';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import { TechnicalDetails } from './TechnicalDetails';

interface ErrorStateProps {
  title: string;
  message: string;
  /** The technical cause, for a support request. */
  detail?: string;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
}

export function ErrorState({ detail, onRetry, ...stateProps }: ErrorStateProps): ReactElement {
  const { t: translate } = useTranslation();
  return (
    <EmptyState
      {...stateProps}
      icon={STATUS_ICONS.error}
      tone="error"
      action={{ label: translate('common.retry'), onPress: onRetry }}
    >
      {detail ? <TechnicalDetails text={detail} style={styles.detail} /> : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  detail: { width: '100%', alignItems: 'center' },
});
