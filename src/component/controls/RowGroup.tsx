import { Children, Fragment, isValidElement, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { Section, type SectionProps } from './Section';

/** A card of rows with dividers between them. */
export function RowGroup({ children, ...sectionProps }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
