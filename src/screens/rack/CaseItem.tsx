import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { ItemOverlay } from '../../component/rack/ItemOverlay';
import { createRectStyle } from '../../component/rack/rectStyle';
import { TiledDrawing } from '../../component/rack/TiledDrawing';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { CaseLayoutItem, RackIssue } from '../../types/rack';
import type { RackSide } from '../../types/records';
import { drawRackItem } from '../../utils/drawing/drawRackItem';
import { describeUnits, getContentName } from '../../utils/rack/describePosition';
import { getContentRef } from '../../utils/rack/occupants';
import { DevicePanel } from '../catalogue/DevicePanel';

/** A panel within this margin of its slot's size hides the mounting plate. */
const PLATE_TOLERANCE_MM = 2;
/** Bounds the number of native views on a crowded shelf. */
const MIN_DETAILED_WIDTH = 20;

interface CaseItemProps {
  item: CaseLayoutItem;
  caseSide: RackSide;
  pointsPerMm: number;
  /** A device's name, or what a shelf or drawer holds. */
  caption: string | undefined;
  issueKind: RackIssue['kind'] | undefined;
  /** False outside the scrolled region, where only the button remains, for screen readers. */
  isDrawn: boolean;
}

/** A device or rack item in its case, as the button that opens its details. */
export const CaseItem = memo(function CaseItem({
  item,
  caseSide,
  pointsPerMm,
  caption,
  issueKind,
  isDrawn,
}: CaseItemProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const target = getContentRef(item);
  const isSelected = useAppState(({ workspace }) =>
    shallow(workspace.rackView?.placementSubject ?? workspace.inspectorTarget, target),
  );
  const { rect, visiblePanel } = item;
  const isPlateVisible =
    !visiblePanel ||
    rect.widthMm - visiblePanel.rect.widthMm > PLATE_TOLERANCE_MM ||
    rect.heightMm - visiblePanel.rect.heightMm > PLATE_TOLERANCE_MM;
  const labelParts = [
    getContentName(item, localization),
    describeUnits(item, localization),
    issueKind && localization.translate(`rack.issue.${issueKind}.title`),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => openInspector(store, target)}
      style={[createRectStyle(rect, pointsPerMm), styles.item]}
    >
      {({ pressed }) =>
        isDrawn && (
          <>
            {isPlateVisible && (
              <TiledDrawing
                drawing={drawRackItem(item, caseSide, 'color')}
                pointsPerMm={pointsPerMm}
              />
            )}
            {item.kind === 'device' && item.device && visiblePanel && (
              <DevicePanel
                device={item.device}
                panel={visiblePanel.panel}
                pointsPerMm={pointsPerMm * visiblePanel.scale}
                detail={
                  visiblePanel.rect.widthMm * pointsPerMm < MIN_DETAILED_WIDTH ? 'dots' : 'full'
                }
              />
            )}
            <ItemOverlay
              caption={caption}
              hasIssue={issueKind !== undefined}
              isHighlighted={isSelected || pressed}
            />
          </>
        )
      }
    </Pressable>
  );
});

const styles = StyleSheet.create({
  item: { alignItems: 'center', justifyContent: 'center' },
});
