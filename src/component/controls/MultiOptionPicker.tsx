import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { CheckboxRow } from './CheckboxRow';
import { CloseSheetButton } from './CloseSheetButton';
import { type OptionListProps, OptionSheet } from './OptionSheet';

interface MultiOptionPickerProps<Value> extends Omit<OptionListProps<Value>, 'footer'> {
  values: readonly Value[];
  /** Runs on every toggle. */
  onChange: (values: Value[]) => void;
}

export function MultiOptionPicker<Value extends string | number>({
  values,
  onChange,
  ...listProps
}: MultiOptionPickerProps<Value>): ReactElement {
  const { t: translate } = useTranslation();
  return (
    <OptionSheet
      {...listProps}
      renderOption={(option) => (
        <CheckboxRow
          title={option.label}
          subtitle={option.description}
          leading={option.picture}
          icon={option.icon}
          iconColor={option.iconColor}
          isChecked={values.includes(option.value)}
          onChange={(isChecked) =>
            onChange(
              isChecked
                ? [...values, option.value]
                : values.filter((value) => value !== option.value),
            )
          }
        />
      )}
      footer={
        <View style={styles.buttons}>
          <Button
            label={translate('common.clear')}
            variant="secondary"
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
            style={styles.button}
          />
          <CloseSheetButton label={translate('common.done')} style={styles.button} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
