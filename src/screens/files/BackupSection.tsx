import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactElement, useState } from 'react';

import { ActionRow } from '../../component/controls/ActionRow';
import { RowGroup } from '../../component/controls/RowGroup';
import { useToast } from '../../component/controls/toastContext';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { prepareBackup } from '../../store/files/backupCommands';
import type { Backup } from '../../types/files';
import { BackupFilesDialog } from './BackupFilesDialog';
import { ImportDialog } from './ImportDialog';
import { useFileImport } from './useFileImport';

export function BackupSection(): ReactElement {
  const store = useAppStore();
  const { shareFile, pickFile } = store.services.files;
  const showToast = useToast();
  const { translate } = useLocalization();
  const fileImport = useFileImport();
  const [isPreparing, setIsPreparing] = useState(false);
  const [oversizedBackup, setOversizedBackup] = useState<Backup>();

  function showFailure(): void {
    showToast({ tone: 'error', message: translate('files.backup.failed') });
  }

  async function handleBackup(): Promise<void> {
    setIsPreparing(true);
    try {
      const backup = await prepareBackup(store);
      const [file, ...otherFiles] = backup.files;
      if (file && otherFiles.length + backup.omittedNames.length === 0) await shareFile(file);
      else setOversizedBackup(backup);
    } catch {
      showFailure();
    }
    setIsPreparing(false);
  }

  return (
    <>
      <RowGroup title={translate('files.backup.title')} footnote={translate('files.backup.hint')}>
        <ActionRow
          icon={Archive}
          title={translate('files.backup.action')}
          isBusy={isPreparing}
          onPress={() => void handleBackup()}
        />
        <ActionRow
          icon={ArchiveRestore}
          title={translate('files.restore.action')}
          isBusy={fileImport.isReading}
          onPress={() => void fileImport.startImport(pickFile)}
        />
      </RowGroup>
      <ImportDialog fileImport={fileImport} />
      {oversizedBackup && (
        <BackupFilesDialog
          backup={oversizedBackup}
          onShare={(file) => void shareFile(file).catch(showFailure)}
          onClose={() => setOversizedBackup(undefined)}
        />
      )}
    </>
  );
}
