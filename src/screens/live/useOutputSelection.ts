import { useCallback, useEffect, useState } from 'react';

import { useAppStore } from '../../store/core/storeContext';
import { highlightCablesOnCanvas, updateWorkspace } from '../../store/core/workspaceCommands';
import type { CabledPorts, LiveRow } from '../../types/live';
import type { Crosspoints } from '../../types/router';
import { listCrosspointCableIds } from '../../utils/live/liveRows';

interface OutputSelection {
  selectedOutputIndex: number | undefined;
  selectRow: (row: LiveRow) => void;
}

/**
 * Highlights the cables of a row in the plan. Beside the plan, the output stays selected and the
 * highlight follows its source; otherwise the wiring view opens.
 */
export function useOutputSelection(
  ports: CabledPorts,
  crosspoints: Crosspoints,
  isBesidePlan: boolean,
): OutputSelection {
  const store = useAppStore();
  const [selectedOutputIndex, setSelectedOutputIndex] = useState<number>();
  const selectedInputIndex =
    selectedOutputIndex === undefined ? undefined : crosspoints.get(selectedOutputIndex);

  useEffect(() => {
    if (selectedOutputIndex === undefined) return undefined;
    const cableIds = new Set(
      listCrosspointCableIds(ports, selectedOutputIndex, selectedInputIndex),
    );
    const isHighlighted = (): boolean =>
      store.getState().workspace.highlightedCableIds === cableIds;
    updateWorkspace(store, { selection: undefined, highlightedCableIds: cableIds });
    // The canvas can clear or replace the highlight, which ends the selection.
    const unsubscribe = store.subscribe(() => {
      if (!isHighlighted()) setSelectedOutputIndex(undefined);
    });
    return () => {
      unsubscribe();
      if (isHighlighted()) updateWorkspace(store, { highlightedCableIds: undefined });
    };
  }, [store, ports, selectedOutputIndex, selectedInputIndex]);

  const selectRow = useCallback(
    ({ outputIndex, inputIndex }: LiveRow) => {
      if (isBesidePlan) {
        setSelectedOutputIndex((current) => (current === outputIndex ? undefined : outputIndex));
        return;
      }
      const cableIds = listCrosspointCableIds(ports, outputIndex, inputIndex);
      if (cableIds.length > 0) highlightCablesOnCanvas(store, cableIds);
    },
    [store, ports, isBesidePlan],
  );

  return { selectedOutputIndex, selectRow };
}
