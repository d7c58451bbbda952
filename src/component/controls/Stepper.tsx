import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { ButtonPill } from './ButtonPill';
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
  const { t: translate } = useTranslation();
  return (
    <ButtonPill>
      <IconButton
        icon={Minus}
        accessibilityLabel={translate('common.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <AppText
        aria-live="polite"
        variant="monoStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        accessibilityLabel={translate('common.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </ButtonPill>
  );
}

const styles = StyleSheet.create({
  // With `flexGrow`, Yoga would stretch the stepper over the whole row.
  value: { minWidth: 24, textAlign: 'center' },
});
