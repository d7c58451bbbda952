import type { ReactElement } from 'react';

import { CheckboxIndicator } from './CheckboxIndicator';
import { Row, type RowProps } from './Row';

interface CheckboxRowProps extends Omit<RowProps, 'role' | 'onPress' | 'hasChevron'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  isChecked,
  onChange,
  leading,
  ...rowProps
}: CheckboxRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={
        <>
          <CheckboxIndicator isChecked={isChecked} />
          {leading}
        </>
      }
    />
  );
}
