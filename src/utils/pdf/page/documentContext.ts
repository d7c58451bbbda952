import type { RectMm } from '../../../types/drawing';
import type { PdfRequest } from '../../../types/pdf';
import type { ContentStream } from '../writer/ContentStream';
import type { PdfWriter } from '../writer/PdfWriter';

export interface DocumentContext extends PdfRequest {
  writer: PdfWriter;
  title: string;
  /** The area of a page that is inside the border and above the title block. */
  body: RectMm;
}

export interface DocumentPage {
  content: ContentStream;
  /** The share of the document that is complete with this page, from 0 to 1. */
  fraction: number;
}

/** Pages are drawn on demand, so that the caller can yield to the interface between them. */
export type DocumentPages = Generator<DocumentPage, void>;
