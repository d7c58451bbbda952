import type { Backup, BackupFile, RestoreSummary } from '../../types/files';
import { createBackup } from '../../utils/files/createBackup';
import { planRestore } from '../../utils/files/planRestore';
import { commitVersionedRecords } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';

/** Returns YYYY-MM-DD in the device's time zone, so that backups sort by name. */
function formatIsoDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Includes edits that could not be saved yet. */
export async function prepareBackup(store: AppStore): Promise<Backup> {
  const records = await store.database.readAllRecords();
  const createdAt = Date.now();
  const date = formatIsoDate(new Date(createdAt));
  return createBackup(records, {
    title: store.i18n.t('files.backup.fileName', { date }),
    createdAt,
  });
}

/** Merges `backup` into the library, in one transaction. */
export async function restoreBackup(store: AppStore, backup: BackupFile): Promise<RestoreSummary> {
  const { records, summary } = planRestore(backup, {
    localRecords: await store.database.readAllRecords(),
    version: { modifiedAt: Date.now(), writerId: store.getState().writerId },
    translate: store.i18n.t,
  });
  commitVersionedRecords(store, records);
  return summary;
}
