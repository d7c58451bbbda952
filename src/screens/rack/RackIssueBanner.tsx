import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { useLocalization } from '../../store/core/storeContext';
import type { RackIssue } from '../../types/rack';
import { joinLastWords } from '../../utils/format/lineBreaks';
import { describeRackIssue } from '../../utils/rack/describeIssue';

export function RackIssueBanner({ issue }: { issue: RackIssue }): ReactElement {
  const { title, detail } = describeRackIssue(issue, useLocalization());
  return <Banner tone="warning" title={title} message={joinLastWords(detail)} />;
}
