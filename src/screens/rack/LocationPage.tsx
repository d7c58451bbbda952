import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../component/controls/Button';
import { Card } from '../../component/controls/Card';
import { Divider } from '../../component/controls/Divider';
import { EmptyState } from '../../component/controls/EmptyState';
import { DragSource } from '../../component/rack/DragSource';
import { PageTitle } from '../../component/rack/PageTitle';
import { applyOpacity } from '../../component/theme/colors';
import { createThemedStyles } from '../../component/theme/theme';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { Location } from '../../types/records';
import { formatLength } from '../../utils/format/formatNumber';
import { createDragItem } from '../../utils/rack/dragItems';
import { listContainedDevices } from '../../utils/rack/rackIndex';
import { resolveLocationDrop } from '../../utils/rack/resolveDrop';
import { DeviceRow } from './DeviceRow';
import { MoveDevicesButton } from './MoveDevicesButton';
import { useDropZone, useRackActions } from './rackContext';
import { UnconfirmedBanner } from './UnconfirmedBanner';
import { usePendingPlacement } from './usePendingPlacement';

interface LocationPageProps {
  location: Location;
  bottomInset: number;
  isDropTarget: boolean;
  isScrollEnabled: boolean;
}

export const LocationPage = memo(function LocationPage({
  location,
  bottomInset,
  isDropTarget,
  isScrollEnabled,
}: LocationPageProps): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const { tracker, startDrag, applyDrop } = useRackActions();
  const placement = usePendingPlacement();
  const pendingDrop = placement && resolveLocationDrop(location, placement.content);
  const devices = useMemo(() => listContainedDevices(graph, location.id), [graph, location.id]);
  // In the low layout, a fixed banner would leave no room for the list.
  const isBannerInList = useIsLowLayout() && !location.isConfirmed && !pendingDrop;

  useDropZone(location.id, {
    resolveDrop: ({ content }) => resolveLocationDrop(location, content),
  });

  return (
    <View
      role="group"
      aria-label={location.name}
      style={[styles.page, { marginBottom: bottomInset }]}
    >
      <View style={styles.header}>
        <PageTitle
          name={location.name}
          summary={translate('rack.location.summary', {
            distance: formatLength(location.distanceM, localization),
            localRun: formatLength(location.localRunM, localization),
          })}
          onPress={() => openInspector(store, { kind: 'location', locationId: location.id })}
        />
        <MoveDevicesButton location={location} />
      </View>
      {pendingDrop ? (
        <Button
          label={translate('rack.location.moveHere')}
          icon={MapPin}
          onPress={() => applyDrop(placement.subject, pendingDrop)}
        />
      ) : (
        !isBannerInList && <UnconfirmedBanner location={location} />
      )}
      <Card style={[styles.list, isDropTarget && styles.dropTarget]}>
        {devices.length === 0 ? (
          <EmptyState
            title={translate('rack.location.empty')}
            message={translate('rack.location.emptyHint')}
          />
        ) : (
          <FlashList
            data={devices}
            keyExtractor={({ id }) => id}
            scrollEnabled={isScrollEnabled}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              isBannerInList ? (
                <View style={styles.listHeader}>
                  <UnconfirmedBanner location={location} />
                </View>
              ) : null
            }
            ItemSeparatorComponent={Divider}
            renderItem={({ item: content }) => (
              <DragSource tracker={tracker} onStart={() => startDrag(createDragItem(content))}>
                <DeviceRow content={content} />
              </DragSource>
            )}
          />
        )}
      </Card>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, tintOpacity }) => ({
  page: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  list: { flex: 1 },
  listHeader: { padding: SPACING.xs },
  dropTarget: {
    borderColor: colors.success,
    backgroundColor: applyOpacity(colors.success, tintOpacity),
  },
}));
