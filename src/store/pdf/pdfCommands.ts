import type { DocumentKind, PdfProgress, PdfRequest } from '../../types/pdf';
import type { PaperSize } from '../../types/records';
import type { SharedFile } from '../../types/services';
import { putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import { updateWorkspace } from '../core/workspaceCommands';
import { yieldToEventLoop } from '../core/yieldToEventLoop';

interface GenerateOptions {
  documentKinds: readonly DocumentKind[];
  signal: AbortSignal;
  onProgress: (progress: PdfProgress) => void;
}

/** On a phone each yield waits for the next frame, so yielding after every page would be slow. */
const TIME_SLICE_MS = 60;

export function setPdfExportOpen(store: AppStore, isPdfExportOpen: boolean): void {
  updateWorkspace(store, { isPdfExportOpen });
}

/** The choice is not an edit of the plan, so it is no undo step. */
export function setPaperSize(store: AppStore, defaultPaper: PaperSize): void {
  const { setup } = getOpenGraph(store);
  commitChanges(store, [putRecord('setup', { ...setup, defaultPaper })], { isUndoable: false });
}

/** Prints the open setup as it is at the time of the call. Rejects when `signal` is aborted. */
export async function generatePdf(
  store: AppStore,
  { documentKinds, signal, onProgress }: GenerateOptions,
): Promise<SharedFile> {
  const graph = getOpenGraph(store);
  const { tables, preferences } = store.getState();
  const { language, lengthUnit } = preferences;
  const request: PdfRequest = {
    graph,
    stockItems: tables.stockItem,
    localization: { translate: store.i18n.getFixedT(language), language, lengthUnit },
    paperSize: graph.setup.defaultPaper,
    documentKinds,
    date: new Date(),
  };

  let sliceEndAt = 0;
  async function reportProgress(progress: PdfProgress): Promise<void> {
    if (Date.now() < sliceEndAt) return;
    onProgress(progress);
    await yieldToEventLoop(signal);
    sliceEndAt = Date.now() + TIME_SLICE_MS;
  }

  await yieldToEventLoop(signal);
  const { createPdfFile } = await import('../../utils/pdf/createPdfFile');
  const { readFont } = store.services.files;
  const file = await createPdfFile(request, { readFont, onProgress: reportProgress });
  await yieldToEventLoop(signal);
  return file;
}
