import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../component/controls/Banner';
import { useAnnouncement } from '../../component/controls/useAnnouncement';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { selectViewSide, stopPlacement } from '../../store/rack/rackViewCommands';
import type { Localization } from '../../types/localization';
import type { DragItem, Drop, RackContent, RackPage } from '../../types/rack';
import { describeDrop } from '../../utils/rack/describeDrop';
import { describeRefusal } from '../../utils/rack/describeIssue';
import { layoutCase } from '../../utils/rack/layoutCase';
import { listSlotCells } from '../../utils/rack/resolveDrop';
import { useRackActions } from './rackContext';
import type { Refusal } from './useDropCommit';
import { usePendingPlacement } from './usePendingPlacement';

type Notice = ComponentProps<typeof Banner>;

interface PlacementNoticeProps {
  visiblePages: readonly RackPage[];
  dragItem: DragItem | undefined;
  hoveredDrop: Drop | undefined;
  refusal: Refusal | undefined;
  onDismissRefusal: () => void;
}

function createDropNotice(drop: Drop, localization: Localization): Notice {
  if (drop.kind === 'location' || !drop.conflict) {
    return { tone: 'success', title: describeDrop(drop, localization) };
  }
  const { title, detail } = describeRefusal(drop.conflict, localization);
  return { tone: 'error', title, message: detail };
}

/** Says what a release would do, why a drop was refused, or what to tap next. */
export function PlacementNotice({
  visiblePages,
  dragItem,
  hoveredDrop,
  refusal,
  onDismissRefusal,
}: PlacementNoticeProps): ReactElement | undefined {
  const store = useAppStore();
  const graph = useSetupGraph();
  const viewSide = useAppState(selectViewSide);
  const localization = useLocalization();
  const { translate } = localization;
  const { applyDrop } = useRackActions();
  const placement = usePendingPlacement();

  function createRefusalNotice({ subject, drop }: Refusal): Notice {
    const { behindDrop } = drop;
    return {
      ...createDropNotice(drop, localization),
      action: behindDrop && {
        label: translate('rack.placement.mountBehind'),
        onPress: () => applyDrop(subject, behindDrop),
      },
      onDismiss: onDismissRefusal,
    };
  }

  function describeNextTap(content: RackContent): string {
    const hasFreeSlot = visiblePages.some(
      (page) =>
        page.kind === 'case' &&
        listSlotCells(graph, layoutCase(graph, page.rackCase, viewSide), content).some(
          ({ drop }) => !drop.conflict,
        ),
    );
    if (hasFreeSlot) return translate('rack.placement.tapHint');
    const hasLocation =
      content.kind === 'device' && visiblePages.some(({ kind }) => kind === 'location');
    return translate(hasLocation ? 'rack.placement.locationHint' : 'rack.placement.noFreeSlot');
  }

  function selectNotice(): Notice | undefined {
    // During a drag, the message would cover the lowest units.
    if (hoveredDrop) return { ...createDropNotice(hoveredDrop, localization), message: undefined };
    if (dragItem)
      return { tone: 'neutral', icon: Move, title: translate('rack.placement.dragHint') };
    if (refusal && visiblePages.some(({ id }) => id === refusal.drop.rackCase.id))
      return createRefusalNotice(refusal);
    if (!placement) return undefined;
    return {
      tone: 'neutral',
      icon: Pointer,
      title: describeNextTap(placement.content),
      action: { label: translate('common.cancel'), onPress: () => stopPlacement(store) },
    };
  }

  const notice = selectNotice();
  useAnnouncement(notice?.title);
  return notice && <Banner {...notice} isPinned style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: 560 },
});
