import type { Localization } from '../../types/localization';
import type { OmittedLine, StockFile, StockFileEntry } from '../../types/stock';
import type { CsvRow } from '../csv/readCsvRows';
import { acceptInput, type ParseResult, rejectInput } from '../format/parseInput';
import { parseStockLengthM, parseStockQuantity } from './parseStockFields';
import { parseColumnTitle, parseStockHeader, type StockHeader } from './stockHeader';

type RowTexts = Record<'name' | 'length' | 'quantity', string>;

const MAX_TEXT_LENGTH = 200;
const TOTAL_PATTERN = /^((grand |sub-?)?total|sum|(gesamt|zwischen)?summe|(ins)?gesamt)\b/i;
const LENGTH_IN_NAME_PATTERN = /\d[\d.,]*\s*(c?m|met(er|re)s?|ft|feet)\b/i;
const COUNT_SUFFIX_PATTERN = /(x|×|pcs?|pieces?|st|stk|stck|stück)\.?$/i;

function readRowTexts(cells: readonly string[], header: StockHeader): RowTexts {
  const name = cells[header.nameIndex] ?? '';
  const quantity = cells[header.quantityIndex] ?? '';
  if (header.lengthIndex !== undefined) {
    return { name, quantity, length: cells[header.lengthIndex] ?? '' };
  }
  const length = LENGTH_IN_NAME_PATTERN.exec(name.slice(0, MAX_TEXT_LENGTH))?.[0] ?? '';
  return { name: name.replace(length, '').trim(), quantity, length };
}

function hasFigures({ length, quantity }: RowTexts): boolean {
  return /\d/.test(length + quantity);
}

function parseEntry(
  texts: RowTexts,
  { lengthSuffix = '' }: StockHeader,
  localization: Localization,
): ParseResult<StockFileEntry> {
  const { translate } = localization;
  const rejectField = (field: keyof RowTexts, reason: string): ParseResult<never> =>
    rejectInput(`${translate(`stock.fields.${field}`)}: ${reason}`);

  for (const field of ['name', 'length', 'quantity'] as const) {
    if (texts[field] === '') return rejectField(field, translate('stock.import.emptyCell'));
    if (texts[field].length > MAX_TEXT_LENGTH) {
      return rejectField(field, translate('input.nameTooLong', { maximum: MAX_TEXT_LENGTH }));
    }
  }
  const lengthText = /\d$/.test(texts.length) ? texts.length + lengthSuffix : texts.length;
  const lengthM = parseStockLengthM(lengthText, localization);
  if (!lengthM.isValid) return rejectField('length', lengthM.message);
  const quantityText = texts.quantity.replace(COUNT_SUFFIX_PATTERN, '');
  const quantity = parseStockQuantity(quantityText, localization);
  if (!quantity.isValid) return rejectField('quantity', quantity.message);
  return acceptInput({ name: texts.name, lengthM: lengthM.value, quantity: quantity.value });
}

/** Recognises a further header, or a row that gives only the unit of the length column. */
function findHeaderUpdate(
  cells: readonly string[],
  texts: RowTexts,
  header: StockHeader,
): StockHeader | undefined {
  if (hasFigures(texts)) return undefined;
  const lengthSuffix = parseColumnTitle(texts.length).suffix;
  return parseStockHeader(cells) ?? (lengthSuffix ? { ...header, lengthSuffix } : undefined);
}

function createOmittedLine({ lineNumber, cells }: CsvRow, cause: string): OmittedLine {
  return { lineNumber, cause, text: cells.filter(Boolean).join(' · ').slice(0, MAX_TEXT_LENGTH) };
}

/** Reads the rows below `firstHeader`. A later header applies to the rows that follow it. */
export function parseStockRows(
  rows: readonly CsvRow[],
  firstHeader: StockHeader,
  localization: Localization,
): StockFile {
  const { translate } = localization;
  const file: StockFile = { entries: [], unreadableLines: [], skippedLines: [] };
  let header = firstHeader;
  /** A section heading names the unnamed rows directly below it. */
  let sectionName = '';

  function skipRow(row: CsvRow, kind: 'header' | 'total' | 'heading'): void {
    file.skippedLines.push(createOmittedLine(row, translate(`stock.import.skipped.${kind}`)));
  }

  for (const row of rows) {
    const texts = readRowTexts(row.cells, header);
    const [firstValue = '', ...otherValues] = row.cells.filter(Boolean);
    const nextHeader = findHeaderUpdate(row.cells, texts, header);
    if (nextHeader) {
      header = nextHeader;
      skipRow(row, 'header');
    } else if (TOTAL_PATTERN.test(texts.name || firstValue)) {
      skipRow(row, 'total');
    } else if (otherValues.length === 0 && !hasFigures(texts)) {
      sectionName = firstValue;
      skipRow(row, 'heading');
    } else if (row.cells.slice(header.columnCount).some(Boolean)) {
      file.unreadableLines.push(createOmittedLine(row, translate('stock.import.tooManyCells')));
    } else {
      if (texts.name !== '') sectionName = '';
      const entry = parseEntry({ ...texts, name: texts.name || sectionName }, header, localization);
      if (entry.isValid) file.entries.push(entry.value);
      else file.unreadableLines.push(createOmittedLine(row, entry.message));
    }
  }
  return file;
}
