import Papa from 'papaparse';

export interface CsvRow {
  /** One-based, as a spreadsheet numbers its rows: a line break inside a cell does not count. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
  /** When set, the last cell may contain the lines that follow it. */
  hasQuoteError: boolean;
}

/** Returns the first `maxRowCount` rows that are not empty. `text` has LF line ends. */
export function readCsvRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first row.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      lineNumber += 1;
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ lineNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
