import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '../../component/controls/ActionSheet';
import { ConfirmDialog } from '../../component/controls/ConfirmDialog';
import { useToast } from '../../component/controls/toastContext';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { deleteSetup, duplicateSetup, updateSetup } from '../../store/setups/setupCommands';
import type { Setup } from '../../types/records';
import { useShareSetupAction } from '../files/useShareSetupAction';
import { SetupNameSheet } from './SetupNameSheet';

interface SetupMenuProps {
  setup: Setup;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted after the menu closes, to show the dialog that the chosen action opens. */
export function SetupMenu({ setup, isOpen, onClose }: SetupMenuProps): ReactElement {
  const store = useAppStore();
  const showToast = useToast();
  const { translate } = useLocalization();
  const shareAction = useShareSetupAction(setup);
  const [dialog, setDialog] = useState<'rename' | 'delete'>();

  function handleDuplicate(): void {
    duplicateSetup(store, setup).catch(() =>
      showToast({ tone: 'error', message: translate('setups.duplicateFailed') }),
    );
  }

  function handleDelete(): void {
    deleteSetup(store, setup).catch(() =>
      showToast({ tone: 'error', message: translate('setups.deleteFailed') }),
    );
  }

  const actions: SheetAction[] = [
    { label: translate('common.rename'), icon: Pencil, onPress: () => setDialog('rename') },
    { label: translate('common.duplicate'), icon: Copy, onPress: handleDuplicate },
    shareAction,
    {
      label: translate('common.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => setDialog('delete'),
    },
  ];

  return (
    <>
      {isOpen && <ActionSheet title={setup.name} actions={actions} onClose={onClose} />}
      {dialog === 'rename' && (
        <SetupNameSheet
          title={translate('setups.renameTitle')}
          confirmLabel={translate('common.save')}
          initialText={setup.name}
          onSubmit={(name) => updateSetup(store, setup.id, { name })}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={translate('setups.deleteTitle')}
          message={translate('setups.deleteMessage', { name: setup.name })}
          confirmLabel={translate('common.delete')}
          onConfirm={handleDelete}
          onClose={() => setDialog(undefined)}
        />
      )}
    </>
  );
}
