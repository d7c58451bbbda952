import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { CloseSheetButton } from '../../component/controls/CloseSheetButton';
import { Sheet } from '../../component/controls/Sheet';
import { useLocalization } from '../../store/core/storeContext';
import { ImportSetupDialog } from './ImportSetupDialog';
import { RestoreDialog } from './RestoreDialog';
import type { FileImport } from './useFileImport';

export function ImportDialog({ fileImport }: { fileImport: FileImport }): ReactElement | null {
  const { translate } = useLocalization();
  const { file, closeImport } = fileImport;
  if (!file) return null;
  if (file.kind === 'setup') return <ImportSetupDialog file={file} onClose={closeImport} />;
  if (file.kind === 'backup') return <RestoreDialog backup={file} onClose={closeImport} />;
  return (
    <Sheet
      isDialog
      title={translate('files.refused.title')}
      subtitle={file.fileName}
      onClose={closeImport}
      footer={<CloseSheetButton label={translate('common.ok')} />}
    >
      <Banner
        tone="error"
        title={translate(`files.refused.${file.problem}.title`)}
        message={translate(`files.refused.${file.problem}.message`)}
      />
    </Sheet>
  );
}
