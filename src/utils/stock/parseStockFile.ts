import { ensureString } from 'ensure-string';

import type { Localization } from '../../types/localization';
import type { StockFile } from '../../types/stock';
import { normalizeCsvText, readCsvRows } from '../csv/readCsvRows';
import { acceptInput, type ParseResult, rejectInput } from '../format/parseInput';
import { parseStockRows } from './parseStockRows';
import { parseStockHeader, type StockHeader } from './stockHeader';

const MAX_ROW_COUNT = 20_000;
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_CHARACTER_COUNT = 20_000;
const DELIMITERS = [';', '\t', ',', '|'];

interface HeaderMatch {
  header: StockHeader;
  delimiter: string;
  /** Counts the rows that are not empty. */
  rowIndex: number;
}

/** The header decides the delimiter: titles and decimal commas mislead a count of separators. */
function findHeader(text: string): HeaderMatch | undefined {
  for (const delimiter of DELIMITERS) {
    const rows = readCsvRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    for (const [rowIndex, { cells }] of rows.entries()) {
      const header = parseStockHeader(cells);
      if (header) return { header, delimiter, rowIndex };
    }
  }
  return undefined;
}

export function parseStockFile(
  bytes: Uint8Array,
  localization: Localization,
): ParseResult<StockFile> {
  const { translate } = localization;
  const text = normalizeCsvText(ensureString(bytes));
  const match = findHeader(text.slice(0, HEADER_SEARCH_CHARACTER_COUNT));
  if (!match) return rejectInput(translate('stock.import.noHeader'));

  const startIndex = match.rowIndex + 1;
  const rows = readCsvRows(text, match.delimiter, startIndex + MAX_ROW_COUNT + 1).slice(startIndex);
  if (rows.length === 0) return rejectInput(translate('stock.import.noRows'));
  if (rows.length > MAX_ROW_COUNT) {
    return rejectInput(translate('stock.import.tooManyRows', { maximum: MAX_ROW_COUNT }));
  }
  const lineNumber = rows.find(({ hasQuoteError }) => hasQuoteError)?.lineNumber;
  if (lineNumber) return rejectInput(translate('stock.import.quoteError', { lineNumber }));
  return acceptInput(parseStockRows(rows, match.header, localization));
}
