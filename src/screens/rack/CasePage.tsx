import { memo, type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DropHighlight } from '../../component/rack/DropHighlight';
import { SCROLL_STEP, useCaseScroll } from '../../component/rack/useCaseScroll';
import { useAppState, useSetupGraph } from '../../store/core/storeContext';
import { selectViewSide } from '../../store/rack/rackViewCommands';
import type { CaseDrop } from '../../types/rack';
import type { RackCase } from '../../types/records';
import { getRectCenter } from '../../utils/canvas/rects';
import { layoutCase } from '../../utils/rack/layoutCase';
import { listSlotCells, resolveCaseDrop } from '../../utils/rack/resolveDrop';
import { CaseElevation } from './CaseElevation';
import { CaseHeader } from './CaseHeader';
import { useDropZone } from './rackContext';
import { usePendingPlacement } from './usePendingPlacement';
import { useUnitPitchMm } from './useUnitPitchMm';

/** How far beyond the viewport a visible case is drawn, so that scrolling meets no blank units. */
const OVERSCAN = 120;
/** The placement notice can cover this much of the bottom of the view. */
const NOTICE_CLEARANCE = 72;

interface CasePageProps {
  rackCase: RackCase;
  width: number;
  pointsPerMm: number;
  /** The hovered or refused drop in this case. */
  drop: CaseDrop | undefined;
  /** The height of the bottom part that the inspector sheet covers. */
  sheetOverlap: number;
  hasSideSwitch: boolean;
  isVisible: boolean;
  isScrollEnabled: boolean;
}

export const CasePage = memo(function CasePage({
  rackCase,
  width,
  pointsPerMm,
  drop,
  sheetOverlap,
  hasSideSwitch,
  isVisible,
  isScrollEnabled,
}: CasePageProps): ReactElement {
  const graph = useSetupGraph();
  const viewSide = useAppState(selectViewSide);
  const unitPitchMm = useUnitPitchMm(pointsPerMm);
  const layout = useMemo(
    () => layoutCase(graph, rackCase, viewSide, unitPitchMm),
    [graph, rackCase, viewSide, unitPitchMm],
  );
  const placement = usePendingPlacement();
  const cells = useMemo(
    () => placement && listSlotCells(graph, layout, placement.content),
    [graph, layout, placement],
  );

  const selectedId = useAppState(({ workspace: { selection, inspectorTarget } }) => {
    if (inspectorTarget?.kind === 'rackItem') return inspectorTarget.rackItemId;
    return selection?.kind === 'device' ? selection.instanceId : undefined;
  });
  const revealedItems =
    cells?.filter((cell) => !cell.drop.conflict) ??
    layout.items.filter(({ id }) => id === selectedId);
  const coveredHeight = Math.max(sheetOverlap, NOTICE_CLEARANCE);
  const { scrollViewProps, steppedOffset, viewportHeight, getContentY, scrollAtEdge } =
    useCaseScroll(
      unitPitchMm * pointsPerMm,
      revealedItems.map(({ rect }) => getRectCenter(rect).yMm * pointsPerMm),
      coveredHeight,
    );
  const { widthMm, heightMm } = layout;
  const margin = (width - widthMm * pointsPerMm) / 2;

  const region = useMemo(() => {
    const overscan = isVisible ? OVERSCAN : 0;
    return {
      xMm: 0,
      yMm: (steppedOffset - overscan) / pointsPerMm,
      widthMm,
      heightMm: (viewportHeight + SCROLL_STEP + 2 * overscan) / pointsPerMm,
    };
  }, [isVisible, steppedOffset, viewportHeight, pointsPerMm, widthMm]);

  useDropZone(rackCase.id, {
    scrollAtEdge,
    resolveDrop: ({ content, grabFraction }, { x, y }) => {
      const contentY = getContentY(y);
      if (contentY === undefined || contentY > heightMm * pointsPerMm) return undefined;
      const point = { xMm: (x - margin) / pointsPerMm, yMm: contentY / pointsPerMm };
      return resolveCaseDrop(graph, layout, content, point, grabFraction.y);
    },
  });

  return (
    <View role="group" aria-label={rackCase.name} style={styles.page}>
      <CaseHeader rackCase={rackCase} hasSideSwitch={hasSideSwitch} margin={margin} />
      <ScrollView
        {...scrollViewProps}
        testID="case-scroll-view"
        scrollEnabled={isScrollEnabled}
        scrollEventThrottle={16}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: coveredHeight }]}
      >
        <View testID="case-elevation">
          <CaseElevation
            layout={layout}
            pointsPerMm={pointsPerMm}
            cells={cells}
            region={region}
            isVisible={isVisible}
          />
          {drop && <DropHighlight layout={layout} drop={drop} pointsPerMm={pointsPerMm} />}
        </View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { alignItems: 'center' },
});
