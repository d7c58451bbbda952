import { type ReactElement, useState } from 'react';

import { Banner } from '../../component/controls/Banner';
import { CloseSheetButton } from '../../component/controls/CloseSheetButton';
import { Sheet } from '../../component/controls/Sheet';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { restoreBackup } from '../../store/files/backupCommands';
import type { BackupFile, RestoreSummary } from '../../types/files';
import { listRecordsOfType } from '../../utils/records/recordChanges';
import { formatEditTime } from '../../utils/setups/formatEditTime';
import { ConfirmButtons } from './ConfirmButtons';
import { RecordCounts } from './RecordCounts';
import { RestoreResult } from './RestoreResult';

interface RestoreDialogProps {
  backup: BackupFile;
  onClose: () => void;
}

/** One sheet shows the question and then the result, because iOS cannot swap two at once. */
export function RestoreDialog({ backup, onClose }: RestoreDialogProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const [summary, setSummary] = useState<RestoreSummary>();
  const counts = (['setup', 'customDevice', 'stockItem'] as const).map((type) => ({
    type,
    count: listRecordsOfType(backup.changes, type).length,
  }));
  const time = formatEditTime(new Date(backup.createdAt), new Date(), localization);

  const footer = summary ? (
    <CloseSheetButton label={translate('common.done')} />
  ) : (
    <ConfirmButtons
      label={translate('files.restore.confirm')}
      onConfirm={() => restoreBackup(store, backup).then(setSummary)}
    />
  );
  return (
    <Sheet
      isDialog
      title={translate(summary ? 'files.restore.doneTitle' : 'files.restore.title')}
      subtitle={translate('files.restore.createdAt', { time })}
      onClose={onClose}
      footer={footer}
    >
      {backup.unreadableRecordCount > 0 && (
        <Banner
          tone="warning"
          title={translate('files.restore.unreadable', { count: backup.unreadableRecordCount })}
          message={translate('files.restore.unreadableHint')}
        />
      )}
      {summary ? (
        <RestoreResult summary={summary} />
      ) : (
        <RecordCounts counts={counts} footnote={translate('files.restore.hint')} />
      )}
    </Sheet>
  );
}
