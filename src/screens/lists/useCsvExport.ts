import { useState } from 'react';

import { useToast } from '../../component/controls/toastContext';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import type { ListTable } from '../../types/lists';
import { createCsvFile } from '../../utils/csv/createCsvFile';

interface CsvExport {
  isSharing: boolean;
  /** Opens the share sheet, and reports a failure in a toast. `name` has no extension. */
  shareCsv: (name: string, table: Pick<ListTable, 'columns' | 'rows'>) => void;
}

export function useCsvExport(): CsvExport {
  const { files } = useAppStore().services;
  const { translate, language } = useLocalization();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);
  return {
    isSharing,
    shareCsv: (name, table) => {
      setIsSharing(true);
      files
        .shareFile(createCsvFile(name, table, language))
        .catch(() => showToast({ tone: 'error', message: translate('lists.exportFailed') }))
        .finally(() => setIsSharing(false));
    },
  };
}
