import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { RowGroup } from '../../component/controls/RowGroup';
import { SegmentedRow } from '../../component/controls/SegmentedRow';
import { Sheet } from '../../component/controls/Sheet';
import { useToast } from '../../component/controls/toastContext';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { setPaperSize, setPdfExportOpen } from '../../store/pdf/pdfCommands';
import { DOCUMENT_KINDS, type DocumentKind } from '../../types/pdf';
import { PAPER_SIZES, type PaperSize } from '../../types/records';
import type { SharedFile } from '../../types/services';
import { DocumentChecklist } from './DocumentChecklist';
import { ExportProgress } from './ExportProgress';
import { usePdfExport } from './usePdfExport';

const PAPER_OPTIONS = PAPER_SIZES.map((value) => ({ value, label: value }));
/** Labels are usually printed separately, on adhesive paper. */
const DEFAULT_KINDS: readonly DocumentKind[] = DOCUMENT_KINDS.filter((kind) => kind !== 'labels');

export function ExportPdfSheet(): ReactElement {
  const store = useAppStore();
  const { setup } = useSetupGraph();
  const { translate } = useLocalization();
  const showToast = useToast();
  const [documentKinds, setDocumentKinds] = useState(DEFAULT_KINDS);
  const closeSheet = (): void => setPdfExportOpen(store, false);
  const { dismissalProps, dismissSheet } = useSheetDismissal(closeSheet);
  const { state, startExport, cancelExport } = usePdfExport((file) =>
    dismissSheet(() => shareFile(file)),
  );
  const hasDocuments = documentKinds.length > 0;

  function shareFile(file: SharedFile): void {
    store.services.files
      .shareFile(file)
      .catch(() => showToast({ tone: 'error', message: translate('lists.exportFailed') }));
  }

  function changePaperSize(paperSize: PaperSize): void {
    cancelExport();
    setPaperSize(store, paperSize);
  }

  const footer =
    state.status === 'running' ? (
      <ExportProgress progress={state.progress} onCancel={cancelExport} />
    ) : (
      <>
        {state.status === 'failed' && hasDocuments && (
          <Banner
            isPinned
            tone="error"
            title={translate('pdf.failed')}
            message={translate('pdf.failedHint')}
          />
        )}
        <Button
          icon={hasDocuments ? Share : undefined}
          label={translate(hasDocuments ? 'pdf.create' : 'pdf.noDocuments')}
          isDisabled={!hasDocuments}
          onPress={() => startExport(documentKinds)}
        />
      </>
    );

  return (
    <Sheet
      {...dismissalProps}
      title={translate('pdf.export')}
      subtitle={setup.name}
      footer={footer}
      onClose={closeSheet}
    >
      <RowGroup>
        <SegmentedRow
          title={translate('pdf.paperSize')}
          options={PAPER_OPTIONS}
          value={setup.defaultPaper}
          onChange={changePaperSize}
        />
      </RowGroup>
      <DocumentChecklist
        documentKinds={documentKinds}
        isDisabled={state.status === 'running'}
        onChange={setDocumentKinds}
      />
    </Sheet>
  );
}
