import { memo, type ReactElement, useLayoutEffect } from 'react';

import { useAppStore } from '../../store/core/storeContext';
import { updateWorkspace } from '../../store/core/workspaceCommands';
import { WiringView } from '../wiring/WiringView';

/** The wiring canvas beside Live. It starts fitted, and leaves the Wiring view's viewport as it was. */
export const PlanPane = memo(function PlanPane(): ReactElement {
  const store = useAppStore();
  useLayoutEffect(() => {
    const { openSetupId, workspace } = store.getState();
    updateWorkspace(store, { canvasPosition: undefined });
    return () => {
      if (store.getState().openSetupId !== openSetupId) return;
      updateWorkspace(store, { canvasPosition: workspace.canvasPosition });
    };
  }, [store]);
  return <WiringView />;
});
