import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the quantity; the buttons are labelled "Decrease …" and "Increase …". */
  accessibilityLabel: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** Defaults to `value`. */
  valueText?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  accessibilityLabel: label,
  value,
  minimum,
  maximum,
  step = 1,
  valueText = String(value),
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { t: translate } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={translate('common.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <AppText aria-live="polite" variant="monoStrong" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        accessibilityLabel={translate('common.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.raised,
    borderRadius: RADIUS.pill,
  },
  // With `flexGrow`, Yoga would stretch the stepper over the whole row.
  value: { minWidth: 24, textAlign: 'center' },
}));
