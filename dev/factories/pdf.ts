import { PDFDocument } from '@cantoo/pdf-lib';

import type { DocumentKind, PdfRequest } from '../../src/types/pdf';
import { createPdfFile } from '../../src/utils/pdf/createPdfFile';
import { createGraph, type SetupContent } from './graph';
import { createLocalization } from './localization';
import { createTestServices } from './store';

interface PrintedPage {
  /** Width and height in whole points. */
  size: [number, number];
  /** Each line of text, in drawing order. */
  lines: string[];
}

export async function readPrintedPages(bytes: Uint8Array): Promise<PrintedPage[]> {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => ({
    size: [Math.round(page.getWidth()), Math.round(page.getHeight())],
    lines: page
      .extractContents()
      .flatMap((asset) => (asset.kind === 'text' ? asset.getText() : [])),
  }));
}

/** Prints on A4, in English, on 5 March 2027, and reads the file back. */
export async function printDocuments(
  documentKinds: readonly DocumentKind[],
  content: SetupContent,
  overrides: Partial<PdfRequest> = {},
): Promise<PrintedPage[]> {
  const request: PdfRequest = {
    graph: createGraph(content),
    stockItems: new Map(content.stockItems?.map((item) => [item.id, item])),
    localization: createLocalization(),
    paperSize: 'A4',
    documentKinds,
    date: new Date(2027, 2, 5),
    ...overrides,
  };
  const { bytes } = await createPdfFile(request, createTestServices().files);
  return readPrintedPages(bytes);
}
