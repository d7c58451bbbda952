import { type ReactElement, useCallback } from 'react';

import { SearchableList } from '../../component/controls/SearchableList';
import { Sheet } from '../../component/controls/Sheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector, revealOnCanvas } from '../../store/core/workspaceCommands';
import type { Selection } from '../../types/workspace';
import { layoutCanvas } from '../../utils/canvas/layoutCanvas';
import { searchCanvas } from '../../utils/canvas/searchCanvas';
import { FindResultRow } from './FindResultRow';

/** Lists every device until a query is typed, so a screen reader also reaches those off screen. */
export function FindSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useAppStore();
  const layout = layoutCanvas(useSetupGraph());
  const { translate } = useLocalization();
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const findMatches = useCallback((query: string) => searchCanvas(layout, query), [layout]);

  function revealMatch(selection: Selection): void {
    dismissSheet(() => {
      revealOnCanvas(store, selection);
      openInspector(store, selection);
    });
  }

  return (
    <Sheet {...dismissalProps} title={translate('wiring.find.title')} onClose={onClose} hasList>
      <SearchableList
        autoFocus
        placeholder={translate('wiring.find.placeholder')}
        findItems={findMatches}
        renderItem={(match) => <FindResultRow match={match} onSelect={revealMatch} />}
      />
    </Sheet>
  );
}
