import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '../../component/controls/ActionSheet';
import { IconButton } from '../../component/controls/IconButton';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import { setPdfExportOpen } from '../../store/pdf/pdfCommands';
import { useShareSetupAction } from '../files/useShareSetupAction';

export function WorkspaceMenu(): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const { setup } = useSetupGraph();
  const shareAction = useShareSetupAction(setup);
  const [isOpen, setIsOpen] = useState(false);

  const actions: SheetAction[] = [
    {
      label: translate('workspace.details.title'),
      icon: Settings2,
      onPress: () => openInspector(store, { kind: 'setup' }),
    },
    {
      label: translate('pdf.export'),
      icon: FileText,
      onPress: () => setPdfExportOpen(store, true),
    },
    shareAction,
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={translate('workspace.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={setup.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
