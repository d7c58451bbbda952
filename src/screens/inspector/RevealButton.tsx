import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';

import { IconButton } from '../../component/controls/IconButton';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { revealOnCanvas } from '../../store/core/workspaceCommands';
import type { Selection } from '../../types/workspace';

/** Shown in the other views only; on the wiring canvas the selection is already visible. */
export function RevealButton({ selection }: { selection: Selection }): ReactElement | null {
  const store = useAppStore();
  const { translate } = useLocalization();
  const view = useAppState((state) => state.workspace.view);
  if (view === 'wiring') return null;
  return (
    <IconButton
      icon={LocateFixed}
      accessibilityLabel={translate('inspector.showOnCanvas')}
      onPress={() => revealOnCanvas(store, selection)}
    />
  );
}
