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

interface DocumentStep {
  /** A finished page; unset for a step that only prepares one. */
  content?: ContentStream;
  /** The share of the document that is complete after this step, from 0 to 1. */
  fraction: number;
}

/** Steps run on demand, so that the caller can yield to the interface between them. */
export type DocumentSteps = Generator<DocumentStep, void>;
