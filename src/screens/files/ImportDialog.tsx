import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { useLocalization } from '../../store/core/storeContext';
import { ImportSetupDialog } from './ImportSetupDialog';
import { NoticeDialog } from './NoticeDialog';
import { RestoreDialog } from './RestoreDialog';
import type { FileImport } from './useFileImport';

export function ImportDialog({ fileImport }: { fileImport: FileImport }): ReactElement | null {
  const { translate } = useLocalization();
  const { file, closeImport } = fileImport;
  if (!file) return null;
  if (file.kind === 'setup') return <ImportSetupDialog file={file} onClose={closeImport} />;
  if (file.kind === 'backup') return <RestoreDialog backup={file} onClose={closeImport} />;
  return (
    <NoticeDialog
      title={translate('files.refused.title')}
      subtitle={file.fileName}
      onClose={closeImport}
    >
      <Banner
        tone="error"
        title={translate(`files.refused.${file.problem}.title`)}
        message={translate(`files.refused.${file.problem}.message`)}
      />
    </NoticeDialog>
  );
}
