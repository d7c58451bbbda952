import type { StockItem } from './records';

export type StockFields = Pick<StockItem, 'cableTypeId' | 'lengthM' | 'quantity'>;

/** What happens to the quantity of a type and length that is already in stock. */
export const STOCK_MERGE_MODES = ['replace', 'add'] as const;
export type StockMergeMode = (typeof STOCK_MERGE_MODES)[number];

/** The cables of one row of a stock file. `name` is the cable type as the file spells it. */
export interface StockFileEntry extends Pick<StockItem, 'lengthM' | 'quantity'> {
  name: string;
}

export interface OmittedLine {
  lineNumber: number;
  text: string;
  /** Translated. */
  cause: string;
}

/** Every non-empty row below the header is in exactly one of these lists. */
export interface StockFile {
  entries: StockFileEntry[];
  unreadableLines: OmittedLine[];
  /** Section headings, totals and repeated headers. */
  skippedLines: OmittedLine[];
}

export interface UnmatchedName {
  /** Shared by the spellings of one name. */
  id: string;
  name: string;
  quantity: number;
  /** The user's choice. Without one, the name's rows are not imported. */
  cableTypeId: string | undefined;
}

export interface StockImportRow extends StockFields {
  id: string;
  /** Undefined for a type and length that is not in stock yet. */
  ownedQuantity: number | undefined;
}

export interface StockImportPlan {
  rows: readonly StockImportRow[];
  unmatchedNames: readonly UnmatchedName[];
  cableCount: number;
}
