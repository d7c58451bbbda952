import Papa from 'papaparse';

export interface CsvRow {
  /** One-based, as a spreadsheet numbers its rows: a line break inside a cell does not count. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
  /** When set, the last cell may contain the lines that follow it. */
  hasQuoteError: boolean;
}

/** Unifies line ends, and cuts the empty rows, up to a million, that Excel may append. */
export function normalizeCsvText(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && ';,\t\r\n'.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex).replace(/\r\n?/g, '\n');
}

/** Returns the first `maxRowCount` rows that are not empty. `text` must be normalised. */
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
