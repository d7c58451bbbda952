import Cable from 'lucide-react-native/icons/cable';
import Monitor from 'lucide-react-native/icons/monitor';
import Package from 'lucide-react-native/icons/package';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useLocalization } from '../../store/core/storeContext';

const ICONS = {
  setup: Cable,
  instance: Monitor,
  cable: Cable,
  rackCase: Server,
  customDevice: PencilRuler,
  stockItem: Package,
};

interface RecordCountsProps {
  counts: readonly { type: keyof typeof ICONS; count: number }[];
  footnote?: string;
}

export function RecordCounts({ counts, footnote }: RecordCountsProps): ReactElement {
  const { translate } = useLocalization();
  return (
    <RowGroup footnote={footnote}>
      {counts.map(({ type, count }) => (
        <Row
          key={type}
          icon={ICONS[type]}
          title={translate(`files.recordTypes.${type}`)}
          value={String(count)}
        />
      ))}
    </RowGroup>
  );
}
