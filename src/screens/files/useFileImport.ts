import { useCallback, useState } from 'react';

import { MAX_FILE_SIZE_BYTES, type ParsedFile } from '../../types/files';
import type { PickFileResult, ReadFile } from '../../types/services';
import { parseFile } from '../../utils/files/parseFile';

export interface FileImport {
  /** The file that awaits the user's decision. */
  file: (ParsedFile & { fileName?: string }) | undefined;
  isReading: boolean;
  startImport: (readFile: ReadFile) => Promise<void>;
  closeImport: () => void;
}

function parseResult(result: PickFileResult): FileImport['file'] {
  if (result.status === 'cancelled') return undefined;
  const { fileName } = result;
  return result.status === 'tooLarge'
    ? { kind: 'refused', problem: 'tooLarge', fileName }
    : { ...parseFile(result.bytes), fileName };
}

/** Reads a setup file or a backup. Pass the result to `ImportDialog`, which does any writing. */
export function useFileImport(): FileImport {
  const [file, setFile] = useState<FileImport['file']>();
  const [isReading, setIsReading] = useState(false);

  const startImport = useCallback(async (readFile: ReadFile) => {
    setFile(undefined);
    setIsReading(true);
    try {
      setFile(parseResult(await readFile({ maxSizeBytes: MAX_FILE_SIZE_BYTES })));
    } catch {
      setFile({ kind: 'refused', problem: 'inaccessible' });
    }
    setIsReading(false);
  }, []);

  return { file, isReading, startImport, closeImport: () => setFile(undefined) };
}
