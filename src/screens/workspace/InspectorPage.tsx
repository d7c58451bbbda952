import type { ReactElement } from 'react';

import { SheetLayout, type SheetLayoutProps } from '../../component/controls/SheetLayout';
import { useAppStore } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';

export function InspectorPage(props: Omit<SheetLayoutProps, 'onClose'>): ReactElement {
  const store = useAppStore();
  return <SheetLayout {...props} onClose={() => closeInspector(store)} />;
}
