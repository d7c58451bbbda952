import { type ReactElement, useState } from 'react';

import { OptionPicker } from './OptionPicker';
import type { PickerOption } from './OptionSheet';
import { Row, type RowProps } from './Row';

interface PickerRowProps<Value> extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens an `OptionPicker`. */
export function PickerRow<Value extends string | number | undefined>({
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={rowProps.title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
