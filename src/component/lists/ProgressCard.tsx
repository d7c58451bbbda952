import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../controls/ProgressBar';
import type { ColorName } from '../theme/colors';
import { SummaryCard } from './SummaryCard';

interface ProgressCardProps {
  part: number;
  /** At least 1. */
  total: number;
  /** Follows "15 of 18". */
  caption: string;
  remainderColor?: ColorName;
}

export function ProgressCard({
  part,
  total,
  caption,
  remainderColor,
}: ProgressCardProps): ReactElement {
  const { t: translate } = useTranslation();
  return (
    <SummaryCard figure={translate('lists.fraction', { part, total })} caption={caption}>
      <ProgressBar
        accessibilityLabel={caption}
        fraction={part / total}
        remainderColor={remainderColor}
      />
    </SummaryCard>
  );
}
