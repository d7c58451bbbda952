import { useMemo } from 'react';

import { useAppState, useSetupGraph } from '../../store/core/storeContext';
import type { PlacementSubject, RackContent } from '../../types/rack';
import { findSubjectContent } from '../../utils/rack/planPlacement';

/** Returns what waits for a tap on a slot; undefined when nothing does or it has been deleted. */
export function usePendingPlacement():
  { subject: PlacementSubject; content: RackContent } | undefined {
  const graph = useSetupGraph();
  const subject = useAppState((state) => state.workspace.rackView?.placementSubject);
  return useMemo(() => {
    const content = subject && findSubjectContent(graph, subject);
    return content && { subject, content };
  }, [graph, subject]);
}
