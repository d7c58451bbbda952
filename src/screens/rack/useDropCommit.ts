import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '../../component/controls/toastContext';
import { getOpenGraph } from '../../store/core/selectors';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { placeSubject } from '../../store/rack/placementCommands';
import { stopPlacement } from '../../store/rack/rackViewCommands';
import type { CaseDrop, Drop, PlacementSubject } from '../../types/rack';
import { describeDrop } from '../../utils/rack/describeDrop';
import { describeRackIssue } from '../../utils/rack/describeIssue';
import { findRackIssue } from '../../utils/rack/listRackIssues';

export interface Refusal {
  subject: PlacementSubject;
  drop: CaseDrop;
}

interface DropCommit {
  applyDrop: (subject: PlacementSubject, drop: Drop) => void;
  /** The last refused drop, until the setup changes or another placement starts. */
  refusal: Refusal | undefined;
  clearRefusal: () => void;
}

export function useDropCommit(): DropCommit {
  const store = useAppStore();
  const localization = useLocalization();
  const showToast = useToast();
  const [refusal, setRefusal] = useState<Refusal>();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const hasPlacementChanged =
          state.workspace.rackView?.placementSubject !==
          previousState.workspace.rackView?.placementSubject;
        if (hasPlacementChanged || state.tables !== previousState.tables) setRefusal(undefined);
      }),
    [store],
  );

  const applyDrop = useCallback(
    (subject: PlacementSubject, drop: Drop) => {
      const conflict = placeSubject(store, subject, drop.target);
      store.services.triggerHaptic(conflict ? 'error' : 'success');
      if (conflict && drop.kind === 'case') {
        setRefusal({ subject, drop: { ...drop, conflict } });
        return;
      }
      stopPlacement(store);
      AccessibilityInfo.announceForAccessibility(describeDrop(drop, localization));
      const issue =
        subject.kind === 'device' && findRackIssue(getOpenGraph(store), subject.instanceId);
      if (issue)
        showToast({ tone: 'warning', message: describeRackIssue(issue, localization).detail });
    },
    [store, localization, showToast],
  );

  return { applyDrop, refusal, clearRefusal: () => setRefusal(undefined) };
}
