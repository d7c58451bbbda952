import Papa from 'papaparse';

import type { ListTable } from '../../types/lists';
import type { Language } from '../../types/preferences';
import type { SharedFile } from '../../types/services';
import { createSafeFileName } from '../format/createSafeFileName';

/** Excel reads a file without it in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Excel expects semicolons wherever the decimal separator is a comma. */
const DELIMITERS: Record<Language, string> = { en: ',', de: ';' };
/** Unlike the default pattern of Papa Parse, this also matches a cell of several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function createCsvFile(
  name: string,
  { columns, rows }: Pick<ListTable, 'columns' | 'rows'>,
  language: Language,
): SharedFile {
  const csv = Papa.unparse([columns.map(({ title }) => title), ...rows], {
    delimiter: DELIMITERS[language],
    escapeFormulae: FORMULA_PATTERN,
  });
  return {
    fileName: createSafeFileName(name, 'csv'),
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(`${BYTE_ORDER_MARK}${csv}\r\n`),
  };
}
