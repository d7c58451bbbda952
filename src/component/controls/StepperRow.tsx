import type { ComponentProps, ReactElement } from 'react';

import { Row, type RowProps } from './Row';
import { Stepper } from './Stepper';

type StepperRowProps = Omit<ComponentProps<typeof Stepper>, 'accessibilityLabel'> &
  Pick<RowProps, 'title' | 'subtitle'>;

export function StepperRow({ title, subtitle, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={<Stepper {...stepperProps} accessibilityLabel={title} />}
    />
  );
}
