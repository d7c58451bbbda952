import type { Localization } from '../../types/localization';
import type { StockFile } from '../../types/stock';
import { type ParseResult, rejectInput } from '../../utils/format/parseInput';
import { parseStockFile } from '../../utils/stock/parseStockFile';
import type { AppStore } from '../core/createAppStore';

const MAX_FILE_SIZE_MB = 5;
const BYTES_PER_MB = 1_000_000;

export interface PickedStockFile {
  fileName?: string;
  result: ParseResult<StockFile>;
}

/** Reads the file that the user picks, and writes nothing. Resolves with undefined on cancel. */
export async function pickStockFile(
  store: AppStore,
  localization: Localization,
): Promise<PickedStockFile | undefined> {
  const { translate } = localization;
  try {
    const maxSizeBytes = MAX_FILE_SIZE_MB * BYTES_PER_MB;
    const picked = await store.services.files.pickFile({ maxSizeBytes });
    if (picked.status === 'cancelled') return undefined;
    const result =
      picked.status === 'tooLarge'
        ? rejectInput(translate('stock.import.tooLarge', { maximum: MAX_FILE_SIZE_MB }))
        : parseStockFile(picked.bytes, localization);
    return { fileName: picked.fileName, result };
  } catch {
    return { result: rejectInput(translate('stock.import.readFailed')) };
  }
}
