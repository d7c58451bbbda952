import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { type OptionListProps, OptionSheet } from './OptionSheet';
import { Row } from './Row';
import { useSheetDismissal } from './useSheetDismissal';

interface OptionPickerProps<Value> extends OptionListProps<Value> {
  value?: Value;
  /** Runs after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionPicker<Value extends string | number | undefined>({
  value,
  onSelect,
  ...listProps
}: OptionPickerProps<Value>): ReactElement {
  const { dismissalProps, dismissSheet } = useSheetDismissal(listProps.onClose);
  return (
    <OptionSheet
      {...listProps}
      {...dismissalProps}
      renderOption={(option) => (
        <Row
          role="radio"
          title={option.label}
          subtitle={option.description}
          leading={option.picture}
          icon={option.icon}
          iconColor={option.iconColor}
          isChecked={option.value === value}
          trailing={option.value === value && <Icon icon={Check} />}
          onPress={() => dismissSheet(() => onSelect(option.value))}
        />
      )}
    />
  );
}
