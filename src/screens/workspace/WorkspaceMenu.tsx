import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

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

  function openMenu(): void {
    // Android keeps a field focused under a sheet, and an export would omit its typed text.
    Keyboard.dismiss();
    setIsOpen(true);
  }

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
        onPress={openMenu}
      />
      {isOpen && (
        <ActionSheet title={setup.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
