import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { applyOpacity, LIGHT_COLORS } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Row, type RowProps } from './Row';

const OFF_TRACK_OPACITY = 0.5;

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
            thumbColor={LIGHT_COLORS.surface}
            trackColor={{
              false: applyOpacity(colors.textSecondary, OFF_TRACK_OPACITY),
              true: colors.success,
            }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
