import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useLocalization } from '../../store/core/storeContext';
import type { RestoreSummary } from '../../types/files';
import { RecordCounts } from './RecordCounts';

export function RestoreResult({ summary }: { summary: RestoreSummary }): ReactElement {
  const { translate } = useLocalization();
  const { copyNames, hasSettings } = summary;
  const counts = (
    [
      { type: 'setup', count: summary.setupCount },
      { type: 'customDevice', count: summary.customDeviceCount },
      { type: 'stockItem', count: summary.stockItemCount },
    ] as const
  ).filter(({ count }) => count > 0);

  if (counts.length === 0 && copyNames.length === 0 && !hasSettings) {
    return (
      <Banner
        tone="success"
        title={translate('files.restore.nothingMissing')}
        message={translate('files.restore.nothingMissingHint')}
      />
    );
  }
  return (
    <>
      {counts.length > 0 && <RecordCounts counts={counts} />}
      {hasSettings && <Banner tone="success" title={translate('files.restore.settings')} />}
      {copyNames.length > 0 && (
        <RowGroup
          title={translate('files.restore.copies', { count: copyNames.length })}
          footnote={translate('files.restore.copiesHint', { count: copyNames.length })}
        >
          {copyNames.map((name, index) => (
            <Row key={index} icon={Copy} title={name} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
