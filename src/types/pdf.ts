import type { SetupGraph } from './graph';
import { LIST_KINDS } from './lists';
import type { Localization } from './localization';
import type { PaperSize, RecordTables } from './records';

/** In print order. */
export const DOCUMENT_KINDS = ['rack', 'wiring', ...LIST_KINDS, 'labels'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const LANDSCAPE_DOCUMENT_KINDS: readonly DocumentKind[] = ['rack', 'wiring'];

export interface PdfRequest {
  graph: SetupGraph;
  stockItems: RecordTables['stockItem'];
  localization: Localization;
  paperSize: PaperSize;
  documentKinds: readonly DocumentKind[];
  date: Date;
}

export interface PdfProgress {
  /** From 0 to 1. */
  fraction: number;
  /** The document being drawn; unset before the first and after the last. */
  documentKind?: DocumentKind;
}

export type FontName = 'sans' | 'sansBold' | 'mono' | 'monoBold';

export interface TextStyle {
  fontName: FontName;
  sizeMm: number;
  /** From 0 (black, the default) to 1 (white). */
  gray?: number;
}

export interface TextLine {
  text: string;
  style: TextStyle;
  widthMm: number;
  heightMm: number;
}

/** A shape is filled if it has `fillGray`, and stroked if it has `lineWidthMm`. */
export interface Paint {
  fillGray?: number;
  lineWidthMm?: number;
  lineGray?: number;
  /** Alternating lengths of dashes and gaps. */
  dashPatternMm?: readonly number[];
}
