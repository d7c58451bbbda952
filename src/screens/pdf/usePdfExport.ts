import { useEffect, useRef, useState } from 'react';

import { useAppStore } from '../../store/core/storeContext';
import { generatePdf } from '../../store/pdf/pdfCommands';
import type { DocumentKind, PdfProgress } from '../../types/pdf';
import type { SharedFile } from '../../types/services';

type ExportState = { status: 'idle' | 'failed' } | { status: 'running'; progress: PdfProgress };

interface PdfExport {
  state: ExportState;
  startExport: (documentKinds: readonly DocumentKind[]) => void;
  cancelExport: () => void;
}

/** Unmounting cancels a running export. */
export function usePdfExport(onCreated: (file: SharedFile) => void): PdfExport {
  const store = useAppStore();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controller = useRef<AbortController>(undefined);

  useEffect(() => () => controller.current?.abort(), []);

  function startExport(documentKinds: readonly DocumentKind[]): void {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const setStateUnlessAborted = (nextState: ExportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    const onProgress = (progress: PdfProgress): void =>
      setStateUnlessAborted({ status: 'running', progress });

    onProgress({ fraction: 0 });
    generatePdf(store, { documentKinds, signal, onProgress }).then(onCreated, () =>
      setStateUnlessAborted({ status: 'failed' }),
    );
  }

  function cancelExport(): void {
    controller.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startExport, cancelExport };
}
