import { type ReactElement, useEffect } from 'react';

import { useAppStore } from '../../store/core/storeContext';
import { ImportDialog } from './ImportDialog';
import { useFileImport } from './useFileImport';

/** Offers to import a file that another app, such as Files or Mail, has opened in this one. */
export function OpenedFileDialog(): ReactElement {
  const { services } = useAppStore();
  const fileImport = useFileImport();
  const { startImport } = fileImport;

  useEffect(
    () => services.subscribeToOpenedFiles((readFile) => void startImport(readFile)),
    [services, startImport],
  );

  return <ImportDialog fileImport={fileImport} />;
}
