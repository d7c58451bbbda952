import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/theme';
import { Row, type RowProps } from './Row';

interface ActionRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'onPress'> {
  isBusy: boolean;
}

/** A row that starts a task, and shows a spinner while the task runs. */
export function ActionRow({ isBusy, ...rowProps }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      iconColor="text"
      hasChevron={false}
      isDisabled={isBusy}
      isBusy={isBusy}
      trailing={isBusy && <ActivityIndicator color={colors.text} />}
    />
  );
}
