import { useLayoutEffect } from 'react';

import { useAppStore } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';

/** Closes the inspector after an undo or a sync has removed the record that it showed. */
export function MissingTarget(): null {
  const store = useAppStore();
  useLayoutEffect(() => closeInspector(store), [store]);
  return null;
}
