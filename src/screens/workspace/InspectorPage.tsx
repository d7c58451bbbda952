import type { ReactElement } from 'react';

import { SheetLayout, type SheetLayoutProps } from '../../component/controls/SheetLayout';
import { useAnnouncement } from '../../component/controls/useAnnouncement';
import { useAppStore } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';

export function InspectorPage(props: Omit<SheetLayoutProps, 'onClose'>): ReactElement {
  const store = useAppStore();
  // The inspector is not modal, so a screen reader would not notice that it has opened.
  useAnnouncement(props.title);
  return <SheetLayout {...props} onClose={() => closeInspector(store)} />;
}
