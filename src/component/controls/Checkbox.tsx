import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../theme/tokens';
import { CheckboxIndicator } from './CheckboxIndicator';
import { Touchable } from './Touchable';

interface CheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ isChecked, onChange, ...touchableProps }: CheckboxProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckboxIndicator isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
