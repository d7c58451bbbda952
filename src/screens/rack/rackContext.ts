import { createContext, useContext, useLayoutEffect } from 'react';

import type { Drop, DropZone, PlacementSubject } from '../../types/rack';
import type { DragController } from './useRackDrag';

/** What the pages and the tray of the rack view share. */
interface RackActions extends DragController {
  zonesByPageId: Map<string, DropZone>;
  /** Commits the drop, or shows why it is refused. */
  applyDrop: (subject: PlacementSubject, drop: Drop) => void;
}

export const RackActionsContext = createContext<RackActions | undefined>(undefined);

export function useRackActions(): RackActions {
  const actions = useContext(RackActionsContext);
  if (!actions) throw new Error('useRackActions requires a RackActionsContext provider');
  return actions;
}

export function useDropZone(pageId: string, zone: DropZone): void {
  const { zonesByPageId } = useRackActions();
  useLayoutEffect(() => {
    zonesByPageId.set(pageId, zone);
    return () => {
      zonesByPageId.delete(pageId);
    };
  }, [zonesByPageId, pageId, zone]);
}
