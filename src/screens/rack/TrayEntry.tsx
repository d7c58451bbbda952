import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { DragSource } from '../../component/rack/DragSource';
import { TRAY_CARD_PADDING, TRAY_PREVIEW_HEIGHT, TrayCard } from '../../component/rack/TrayCard';
import { SPACING } from '../../component/theme/tokens';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { clearSelection } from '../../store/core/workspaceCommands';
import { updateRackView } from '../../store/rack/rackViewCommands';
import type { DragItem } from '../../types/rack';
import { describeContentSize } from '../../utils/rack/describeDrop';
import { describePosition, getContentName } from '../../utils/rack/describePosition';
import { ContentPreview } from './ContentPreview';
import { useRackActions } from './rackContext';

export const TRAY_ENTRY_HEIGHT = 94;

interface TrayEntryProps {
  item: DragItem;
  width: number;
  isAtSide: boolean;
}

/** A card that is dragged onto a slot, or tapped to highlight the slots that can take it. */
export const TrayEntry = memo(function TrayEntry({
  item,
  width,
  isAtSide,
}: TrayEntryProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { tracker, startDrag } = useRackActions();
  const { subject, content } = item;
  const isSelected = useAppState(({ workspace }) =>
    shallow(workspace.rackView?.placementSubject, subject),
  );

  const name = getContentName(content, localization);
  const details = [describeContentSize(content, localization)];
  if (content.kind === 'device' && graph.locations.size > 1) {
    details.push(describePosition(graph, content.instance, localization));
  }

  function togglePlacement(): void {
    clearSelection(store);
    updateRackView(store, { placementSubject: isSelected ? undefined : subject });
  }

  return (
    <DragSource
      tracker={tracker}
      onStart={() => startDrag(item)}
      pullAxis={isAtSide ? 'horizontal' : 'vertical'}
      style={[styles.entry, { width }]}
    >
      <TrayCard
        title={name}
        subtitle={details.join(' · ')}
        accessibilityLabel={[localization.translate('rack.tray.place', { name }), ...details].join(
          ', ',
        )}
        isSelected={isSelected}
        onPress={togglePlacement}
      >
        <ContentPreview
          content={content}
          maxWidth={width - 2 * TRAY_CARD_PADDING}
          maxHeight={TRAY_PREVIEW_HEIGHT}
        />
      </TrayCard>
    </DragSource>
  );
});

const styles = StyleSheet.create({
  entry: { height: TRAY_ENTRY_HEIGHT, marginRight: SPACING.sm, marginBottom: SPACING.sm },
});
