import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the control; the platform's switch only displays its state. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isChecked}
            trackColor={{ false: colors.textSecondary, true: colors.success }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
