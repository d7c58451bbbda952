import type { ComponentType } from 'react';

import type { WorkspaceView } from '../../types/workspace';
import { ListsView } from '../lists/ListsView';
import { LiveView } from '../live/LiveView';
import { RackView } from '../rack/RackView';
import { SignalPathView } from '../signalPath/SignalPathView';
import { WiringView } from '../wiring/WiringView';

/** A view fills the space below the header, including the bottom safe area inset. */
export const VIEW_COMPONENTS: Record<WorkspaceView, ComponentType> = {
  wiring: WiringView,
  rack: RackView,
  signalPath: SignalPathView,
  lists: ListsView,
  live: LiveView,
};
