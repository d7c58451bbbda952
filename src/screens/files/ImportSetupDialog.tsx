import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { Sheet } from '../../component/controls/Sheet';
import { useToast } from '../../component/controls/toastContext';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { importSetup } from '../../store/files/setupFileCommands';
import type { SetupFile } from '../../types/files';
import { createCatalogue } from '../../utils/catalogue/createCatalogue';
import { listRecordsOfType } from '../../utils/records/recordChanges';
import { ConfirmButtons } from './ConfirmButtons';
import { RecordCounts } from './RecordCounts';

interface ImportSetupDialogProps {
  file: SetupFile;
  onClose: () => void;
}

function countUnknownDevices({ children, customDevices }: SetupFile): number {
  const catalogue = createCatalogue(customDevices);
  return listRecordsOfType(children, 'instance').filter(
    ({ catalogueDeviceId }) => !catalogue.findDevice(catalogueDeviceId),
  ).length;
}

export function ImportSetupDialog({ file, onClose }: ImportSetupDialogProps): ReactElement {
  const store = useAppStore();
  const showToast = useToast();
  const { translate } = useLocalization();
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const unknownDeviceCount = countUnknownDevices(file);
  const childCounts = (['instance', 'cable', 'rackCase'] as const).map((type) => ({
    type,
    count: listRecordsOfType(file.children, type).length,
  }));

  async function handleImport(): Promise<void> {
    const { name } = await importSetup(store, file);
    dismissSheet();
    showToast({ tone: 'success', message: translate('files.import.done', { name }) });
  }

  return (
    <Sheet
      {...dismissalProps}
      isDialog
      title={translate('files.import.title')}
      subtitle={[file.setup.name, file.setup.author].filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={<ConfirmButtons label={translate('files.import.confirm')} onConfirm={handleImport} />}
    >
      {unknownDeviceCount > 0 && (
        <Banner
          tone="warning"
          title={translate('files.import.unknownDevices', { count: unknownDeviceCount })}
          message={translate('files.import.unknownDevicesHint')}
        />
      )}
      <RecordCounts
        counts={[...childCounts, { type: 'customDevice', count: file.customDevices.length }]}
        footnote={translate('files.import.hint')}
      />
    </Sheet>
  );
}
