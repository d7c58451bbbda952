import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useLocalization } from '../../store/core/storeContext';
import type { Backup } from '../../types/files';
import type { SharedFile } from '../../types/services';
import { NoticeDialog } from './NoticeDialog';

interface BackupFilesDialogProps {
  backup: Backup;
  onShare: (file: SharedFile) => void;
  onClose: () => void;
}

/** Shown instead of the share sheet when a backup has several files or omits something. */
export function BackupFilesDialog({
  backup: { files, omittedNames },
  onShare,
  onClose,
}: BackupFilesDialogProps): ReactElement {
  const { translate } = useLocalization();
  return (
    <NoticeDialog title={translate('files.backup.saveTitle')} onClose={onClose}>
      {omittedNames.length > 0 && (
        <Banner
          tone="warning"
          title={translate('files.backup.omitted', { names: omittedNames.join(', ') })}
          message={translate('files.backup.omittedHint')}
        />
      )}
      <RowGroup footnote={translate('files.backup.saveHint', { count: files.length })}>
        {files.map((file) => (
          <Row
            key={file.fileName}
            icon={Share}
            title={file.fileName}
            onPress={() => onShare(file)}
          />
        ))}
      </RowGroup>
    </NoticeDialog>
  );
}
