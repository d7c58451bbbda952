import type { ComponentType, ReactElement } from 'react';

import { useAppState } from '../../store/core/storeContext';
import type { WorkspaceView } from '../../types/workspace';
import { ListsView } from '../lists/ListsView';
import { LiveView } from '../live/LiveView';
import { RackView } from '../rack/RackView';
import { SignalPathView } from '../signalPath/SignalPathView';
import { WiringView } from '../wiring/WiringView';

/** A view fills the space below the header, including the bottom safe area inset. */
const VIEW_COMPONENTS: Record<WorkspaceView, ComponentType> = {
  wiring: WiringView,
  rack: RackView,
  signalPath: SignalPathView,
  lists: ListsView,
  live: LiveView,
};

export function ActiveView(): ReactElement {
  const view = useAppState((state) => state.workspace.view);
  const ViewComponent = VIEW_COMPONENTS[view];
  return <ViewComponent />;
}
