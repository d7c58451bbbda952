import { useEffect, useEffectEvent } from 'react';

import { SCREEN_MARGIN } from '../../component/theme/tokens';
import { useAppState, useAppStore, useSetupGraph } from '../../store/core/storeContext';
import { updateRackView } from '../../store/rack/rackViewCommands';
import type { ScreenSize } from '../../types/canvas';
import type { RackPage } from '../../types/rack';
import { clampValue } from '../../utils/canvas/viewport';
import { CASE_WIDTH_MM } from '../../utils/rack/caseGeometry';
import { findPageId, listRackPages } from '../../utils/rack/rackPages';

const MIN_PAGE_WIDTH = 360;
const MAX_CASE_WIDTH = 560;
/** On a low screen a case is drawn narrower than its page, so that more of its units show. */
const MAX_CASE_WIDTH_PER_HEIGHT = 0.72;

export interface RackPaging {
  pages: readonly RackPage[];
  visiblePages: readonly RackPage[];
  firstIndex: number;
  pageWidth: number;
  /** The scale at which a case fills its page. */
  pointsPerMm: number;
  showPageAt: (firstIndex: number) => void;
}

/** Divides `width` into pages, and keeps the page of the inspector's target in view. */
export function useRackPaging({ width, height }: ScreenSize): RackPaging {
  const store = useAppStore();
  const graph = useSetupGraph();
  const pageId = useAppState((state) => state.workspace.rackView?.pageId);
  const inspectorTarget = useAppState((state) => state.workspace.inspectorTarget);

  const pages = listRackPages(graph);
  const visibleCount = clampValue(Math.floor(width / MIN_PAGE_WIDTH), 1, pages.length);
  const clampIndex = (index: number): number => clampValue(index, 0, pages.length - visibleCount);
  const firstIndex = clampIndex(pages.findIndex(({ id }) => id === pageId));
  const visiblePages = pages.slice(firstIndex, firstIndex + visibleCount);
  const pageWidth = width / visibleCount;
  const widthLimit = clampValue(height * MAX_CASE_WIDTH_PER_HEIGHT, MIN_PAGE_WIDTH, MAX_CASE_WIDTH);
  const caseWidth = Math.floor(clampValue(pageWidth - 2 * SCREEN_MARGIN, 1, widthLimit));

  function showPageAt(index: number): void {
    updateRackView(store, { pageId: pages[clampIndex(index)]?.id });
  }

  const inspectedPageId = findPageId(graph, inspectorTarget);
  const inspectedIndex = pages.findIndex(({ id }) => id === inspectedPageId);
  const revealPage = useEffectEvent((index: number) =>
    showPageAt(clampValue(firstIndex, index - visibleCount + 1, index)),
  );
  useEffect(() => {
    if (inspectedIndex >= 0) revealPage(inspectedIndex);
  }, [inspectedIndex, visibleCount]);

  return {
    pages,
    visiblePages,
    firstIndex,
    pageWidth,
    pointsPerMm: caseWidth / CASE_WIDTH_MM,
    showPageAt,
  };
}
