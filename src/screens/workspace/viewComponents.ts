import type { ComponentType } from 'react';

import type { WorkspaceView } from '../../types/workspace';
import { SignalPathView } from '../signalPath/SignalPathView';

/** A view fills the space below the header, including the bottom safe area inset. */
export const VIEW_COMPONENTS: Partial<Record<WorkspaceView, ComponentType>> = {
  signalPath: SignalPathView,
};
