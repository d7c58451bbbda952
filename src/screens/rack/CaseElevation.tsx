import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCanvasPalette } from '../../component/canvas/canvasPalette';
import { DrawingTexts } from '../../component/panel/DrawingTexts';
import { DragSource } from '../../component/rack/DragSource';
import { SlotGrid } from '../../component/rack/SlotGrid';
import { TiledDrawing } from '../../component/rack/TiledDrawing';
import { RADIUS } from '../../component/theme/tokens';
import { useAppState, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { ScreenPoint } from '../../types/canvas';
import type { RectMm } from '../../types/drawing';
import type { CaseDrop, CaseLayout, CaseLayoutItem, SlotCell } from '../../types/rack';
import { intersectsRect } from '../../utils/canvas/rects';
import { drawCaseCables } from '../../utils/drawing/drawCaseCables';
import { drawCaseFrame } from '../../utils/drawing/drawCaseFrame';
import { RACK_COLORS } from '../../utils/drawing/rackStyle';
import { findDragItem } from '../../utils/rack/dragItems';
import { findRackIssue } from '../../utils/rack/listRackIssues';
import { listContainedInstances } from '../../utils/rack/rackIndex';
import { CaseItem } from './CaseItem';
import { useRackActions } from './rackContext';
import { usePendingPlacement } from './usePendingPlacement';

interface CaseElevationProps {
  layout: CaseLayout;
  pointsPerMm: number;
  /** Set during a tap placement. */
  cells: readonly SlotCell[] | undefined;
  /** Only what intersects this part of the case is drawn. */
  region: RectMm;
  /** False on a page beside the screen, which saves the bitmaps of its cables. */
  isVisible: boolean;
}

/** A case with its contents and cables. */
export const CaseElevation = memo(function CaseElevation({
  layout,
  pointsPerMm,
  cells,
  region,
  isVisible,
}: CaseElevationProps): ReactElement {
  const graph = useSetupGraph();
  const localization = useLocalization();
  const palette = useCanvasPalette();
  const { tracker, startDrag, applyDrop } = useRackActions();
  const placement = usePendingPlacement();
  const areCablesVisible = useAppState((state) => state.workspace.rackView?.areCablesVisible);
  const { rackCase, unitPitchMm } = layout;

  const frame = useMemo(
    () => drawCaseFrame(rackCase.heightRU, 'color', unitPitchMm),
    [rackCase.heightRU, unitPitchMm],
  );
  const cables = useMemo(
    () =>
      areCablesVisible && isVisible ? drawCaseCables(graph, layout, palette.cable) : undefined,
    [areCablesVisible, isVisible, graph, layout, palette],
  );
  const selectSlot = useCallback(
    (drop: CaseDrop) => placement && applyDrop(placement.subject, drop),
    [applyDrop, placement],
  );

  function startDragAt({ x, y }: ScreenPoint): void {
    const item = findDragItem(layout, { xMm: x / pointsPerMm, yMm: y / pointsPerMm });
    if (item) startDrag(item);
  }

  /** A device on a shelf is too small for a caption, so its shelf carries it. */
  function getCaption(item: CaseLayoutItem): string | undefined {
    // A caption would cover the first sockets.
    if (areCablesVisible) return undefined;
    if (item.kind === 'device') return item.instance.shelfId ? undefined : item.instance.name;
    const instances = listContainedInstances(graph, item.id);
    const count = instances.length;
    return count > 1 ? localization.translate('common.deviceCount', { count }) : instances[0]?.name;
  }

  const size = { width: layout.widthMm * pointsPerMm, height: layout.heightMm * pointsPerMm };
  return (
    <DragSource
      tracker={tracker}
      onStart={startDragAt}
      isDisabled={placement !== undefined}
      style={[size, styles.backdrop]}
    >
      <TiledDrawing drawing={frame} pointsPerMm={pointsPerMm} region={region} />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.unitNumbers]}>
        <DrawingTexts drawing={frame} pointsPerMm={pointsPerMm} />
      </View>
      <View aria-hidden={placement !== undefined} style={StyleSheet.absoluteFill}>
        {layout.items.map((item) => (
          <CaseItem
            key={item.id}
            item={item}
            caseSide={layout.caseSide}
            pointsPerMm={pointsPerMm}
            caption={getCaption(item)}
            issueKind={findRackIssue(graph, item.id)?.kind}
            isDrawn={intersectsRect(region, item.rect)}
          />
        ))}
      </View>
      {cables && <TiledDrawing drawing={cables} pointsPerMm={pointsPerMm} region={region} />}
      {cells && (
        <SlotGrid
          cells={cells}
          pointsPerMm={pointsPerMm}
          localization={localization}
          onSelect={selectSlot}
        />
      )}
    </DragSource>
  );
});

const styles = StyleSheet.create({
  // Shows where a fast scroll outruns the drawn region.
  backdrop: { borderRadius: RADIUS.sheet, backgroundColor: RACK_COLORS.shell },
  unitNumbers: { pointerEvents: 'none' },
});
