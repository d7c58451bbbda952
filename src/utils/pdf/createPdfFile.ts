import type { PDFPage } from '@cantoo/pdf-lib';

import {
  DOCUMENT_KINDS,
  type DocumentKind,
  LANDSCAPE_DOCUMENT_KINDS,
  type PdfProgress,
  type PdfRequest,
} from '../../types/pdf';
import type { FileService, SharedFile } from '../../types/services';
import { createSafeFileName } from '../format/createSafeFileName';
import { getDocumentTitle } from './documentTexts';
import { drawLabelPages } from './lists/drawLabelPages';
import { drawListPages } from './lists/drawListPages';
import type { DocumentContext, DocumentSteps } from './page/documentContext';
import { drawPageFrame, layoutPageFrame, type PageFrame } from './page/pageFrame';
import { drawRackPages } from './rack/drawRackPages';
import { drawWiringPages } from './wiring/drawWiringPages';
import { PdfWriter } from './writer/PdfWriter';

interface PdfOptions {
  readFont: FileService['readFont'];
  /** Awaited after each page and each other costly step. A rejection stops the export. */
  onProgress?: (progress: PdfProgress) => Promise<void>;
}

function drawDocument(context: DocumentContext, kind: DocumentKind): DocumentSteps {
  switch (kind) {
    case 'rack':
      return drawRackPages(context);
    case 'wiring':
      return drawWiringPages(context);
    case 'labels':
      return drawLabelPages(context);
    default:
      return drawListPages(context, kind);
  }
}

function getFileTitle({ graph, documentKinds, localization }: PdfRequest): string {
  const [firstKind] = documentKinds;
  return firstKind && documentKinds.length === 1
    ? `${graph.setup.name} - ${getDocumentTitle(firstKind, localization)}`
    : graph.setup.name;
}

/** Importing this module loads pdf-lib and fontkit, so the app imports it when an export starts. */
export async function createPdfFile(
  request: PdfRequest,
  { readFont, onProgress }: PdfOptions,
): Promise<SharedFile> {
  const { graph, localization, paperSize } = request;
  const { translate, language } = localization;
  const metadata = { title: getFileTitle(request), author: graph.setup.author, language };
  const writer = await PdfWriter.createWriter(metadata, readFont);
  const documentKinds = DOCUMENT_KINDS.filter((kind) => request.documentKinds.includes(kind));
  // The last step adds the title blocks, which need the page count.
  const stepCount = documentKinds.length + 1;

  const pages: { page: PDFPage; frame: PageFrame }[] = [];
  for (const [index, documentKind] of documentKinds.entries()) {
    const title = getDocumentTitle(documentKind, localization);
    const orientation = LANDSCAPE_DOCUMENT_KINDS.includes(documentKind) ? 'landscape' : 'portrait';
    const frame = layoutPageFrame(request, writer.fonts, title, orientation);
    const context = { ...request, writer, title, body: frame.body };
    await onProgress?.({ documentKind, fraction: index / stepCount });
    for (const { content, fraction } of drawDocument(context, documentKind)) {
      if (content) {
        const page = writer.addPage(frame.page);
        writer.appendContent(page, content);
        pages.push({ page, frame });
      }
      await onProgress?.({ documentKind, fraction: (index + fraction) / stepCount });
    }
  }

  const pageCount = pages.length;
  for (const [index, { page, frame }] of pages.entries()) {
    const content = writer.createContent();
    const pageNumber = index + 1;
    drawPageFrame(content, frame, paperSize, translate('pdf.page', { pageNumber, pageCount }));
    writer.appendContent(page, content);
    await onProgress?.({ fraction: (documentKinds.length + pageNumber / pageCount) / stepCount });
  }

  return {
    fileName: createSafeFileName(metadata.title, 'pdf'),
    mimeType: 'application/pdf',
    bytes: await writer.saveFile(),
  };
}
