import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DragOverlay } from '../../component/rack/DragOverlay';
import { Pager } from '../../component/rack/Pager';
import { INSPECTOR_HEIGHT_FRACTION, SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useAppState, useAppStore, useSetupGraph } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';
import { stopPlacement } from '../../store/rack/rackViewCommands';
import type { RackPage } from '../../types/rack';
import { RACK_WIDTH_MM } from '../../utils/rack/caseGeometry';
import { findPageId } from '../../utils/rack/rackPages';
import { CasePage } from './CasePage';
import { ContentPreview } from './ContentPreview';
import { LocationPage } from './LocationPage';
import { NoCasesPage } from './NoCasesPage';
import { PlacementNotice } from './PlacementNotice';
import { RackActionsContext } from './rackContext';
import { RackToolbar } from './RackToolbar';
import { RackTray, SIDE_TRAY_WIDTH, TRAY_LIST_HEIGHT } from './RackTray';
import { useDropCommit } from './useDropCommit';
import { useDropZones } from './useDropZones';
import { useRackDrag } from './useRackDrag';
import { useRackPaging } from './useRackPaging';

/** From this width the toolbar has room for the front/rear switch. */
const MIN_WIDE_TOOLBAR_WIDTH = 540;
/** Below this window width, the tray and the inspector together leave no room for a case. */
const MIN_TRAY_AND_INSPECTOR_WIDTH = 1000;
const MAX_DRAGGED_ITEM_HEIGHT = 200;

export function RackView(): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isLow = useIsLowLayout();
  const isWide = useIsWideLayout();
  const hasSideTray = windowSize.width > windowSize.height;
  const hasInspector = useAppState(({ workspace }) => workspace.inspectorTarget !== undefined);
  const hasSheet = hasInspector && !isWide;
  const isTrayHidden =
    isWide && hasSideTray && hasInspector && windowSize.width < MIN_TRAY_AND_INSPECTOR_WIDTH;
  const [pagerLayout, setPagerLayout] = useState<LayoutRectangle>({
    x: 0,
    y: 0,
    width: 0,
    height: 0,
  });
  const pagerFrame = { ...pagerLayout, x: hasSideTray && !isTrayHidden ? SIDE_TRAY_WIDTH : 0 };
  const hasWideToolbar = pagerFrame.width >= MIN_WIDE_TOOLBAR_WIDTH;

  const [viewHeight, setViewHeight] = useState(0);
  // A drag closes the sheet. Its scroll range stays, or the case would shift under the finger.
  const [hasDragClosedSheet, setHasDragClosedSheet] = useState(false);
  const sheetTop = viewHeight * (1 - INSPECTOR_HEIGHT_FRACTION);
  const sheetOverlap =
    hasSheet || hasDragClosedSheet ? pagerFrame.y + pagerFrame.height - sheetTop : 0;

  const paging = useRackPaging(pagerFrame);
  const { pageWidth, pointsPerMm } = paging;
  const { zonesByPageId, resolveDrop, scrollAtEdges } = useDropZones(paging, pagerFrame);
  const { applyDrop, refusal, clearRefusal } = useDropCommit();
  const { rootRef, controller, activeDrag, hoveredDrop } = useRackDrag({
    resolveDrop,
    onFrame: scrollAtEdges,
    onStart: () => {
      clearRefusal();
      setHasDragClosedSheet(hasSheet);
      closeInspector(store);
    },
    onEnd: () => setHasDragClosedSheet(false),
    onDrop: ({ subject }, drop) => applyDrop(subject, drop),
  });
  const actions = useMemo(
    () => ({ ...controller, zonesByPageId, applyDrop }),
    [controller, zonesByPageId, applyDrop],
  );
  const drop = hoveredDrop ?? refusal?.drop;
  const isScrollEnabled = activeDrag === undefined;

  useEffect(() => () => stopPlacement(store), [store]);

  function renderPage(page: RackPage, isVisible: boolean): ReactElement {
    switch (page.kind) {
      case 'noCases':
        return <NoCasesPage />;
      case 'location':
        return (
          <LocationPage
            location={page.location}
            bottomInset={hasSideTray ? insets.bottom : 0}
            isDropTarget={drop?.kind === 'location' && drop.location.id === page.id}
            isScrollEnabled={isScrollEnabled}
          />
        );
      case 'case':
        return (
          <CasePage
            rackCase={page.rackCase}
            width={pageWidth}
            pointsPerMm={pointsPerMm}
            drop={drop?.kind === 'case' && drop.rackCase.id === page.id ? drop : undefined}
            sheetOverlap={sheetOverlap}
            hasSideSwitch={!hasWideToolbar}
            isVisible={isVisible}
            isScrollEnabled={isScrollEnabled}
          />
        );
    }
  }

  const noticeBottom = insets.bottom + (hasSideTray ? SPACING.sm : TRAY_LIST_HEIGHT + SPACING.xs);
  // A low window has no units to spare, and its toolbar is of no use during a drag.
  const noticePosition = isLow && activeDrag ? { top: SPACING.xs } : { bottom: noticeBottom };
  return (
    <RackActionsContext value={actions}>
      <View
        ref={rootRef}
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        style={[styles.fill, hasSideTray && styles.row]}
      >
        <View style={styles.fill}>
          <RackToolbar
            firstIndex={paging.firstIndex}
            visibleCount={paging.visiblePages.length}
            pointsPerMm={pointsPerMm}
            hasSideSwitch={hasWideToolbar}
          />
          <View
            testID="rack-pager"
            // A covered screen may be laid out with no width.
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setPagerLayout(layout)}
            style={styles.fill}
          >
            {pagerFrame.width > 0 && (
              <Pager
                pages={paging.pages}
                pageWidth={pageWidth}
                height={pagerFrame.height}
                firstIndex={paging.firstIndex}
                visibleCount={paging.visiblePages.length}
                retainedPageId={findPageId(graph, activeDrag?.item.subject)}
                isScrollEnabled={isScrollEnabled}
                onFirstIndexChange={paging.showPageAt}
                renderPage={renderPage}
              />
            )}
          </View>
        </View>
        {!isTrayHidden && <RackTray isAtSide={hasSideTray} isScrollEnabled={isScrollEnabled} />}
        <View style={[styles.notice, { left: pagerFrame.x }, noticePosition]}>
          <PlacementNotice
            visiblePages={paging.visiblePages}
            dragItem={activeDrag?.item}
            hoveredDrop={hoveredDrop}
            refusal={refusal}
            onDismissRefusal={clearRefusal}
          />
        </View>
        {activeDrag && (
          <DragOverlay
            pointer={controller.tracker.pointer}
            origin={activeDrag.origin}
            grabFraction={activeDrag.item.grabFraction}
          >
            <ContentPreview
              content={activeDrag.item.content}
              panel={activeDrag.item.panel}
              maxWidth={RACK_WIDTH_MM * pointsPerMm}
              maxHeight={MAX_DRAGGED_ITEM_HEIGHT}
              maxPointsPerMm={pointsPerMm}
            />
          </DragOverlay>
        )}
      </View>
    </RackActionsContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row-reverse' },
  notice: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
