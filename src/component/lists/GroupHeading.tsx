import type { ReactElement } from 'react';

import { AppText } from '../controls/AppText';
import { SectionHeading } from '../controls/SectionHeading';

interface GroupHeadingProps {
  /** Without a title, `summary` takes its position. */
  title: string | undefined;
  summary: string;
}

export function GroupHeading({ title, summary }: GroupHeadingProps): ReactElement {
  if (title === undefined) return <SectionHeading title={summary} />;
  return (
    <SectionHeading title={title} trailing={<AppText variant="secondary">{summary}</AppText>} />
  );
}
