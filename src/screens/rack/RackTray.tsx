import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../component/controls/AppText';
import { Button } from '../../component/controls/Button';
import { ChipBar } from '../../component/controls/ChipBar';
import { FilterChip } from '../../component/controls/FilterChip';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../component/theme/typography';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { RootNavigation } from '../../types/navigation';
import { listNewRackItems, listUnrackedDevices } from '../../utils/rack/dragItems';
import { TRAY_ENTRY_HEIGHT, TrayEntry } from './TrayEntry';

export const SIDE_TRAY_WIDTH = 216;
export const TRAY_LIST_HEIGHT = TRAY_ENTRY_HEIGHT + SPACING.md;
const BOTTOM_ENTRY_WIDTH = 144;
const SIDE_ENTRY_WIDTH = SIDE_TRAY_WIDTH - 2 * SCREEN_MARGIN;

const TRAY_TABS = ['devices', 'rackItems'] as const;

interface RackTrayProps {
  /** A column beside the cases instead of a row below them. */
  isAtSide: boolean;
  isScrollEnabled: boolean;
}

/** What can be placed: the devices outside the cases, and new shelves, drawers and blanking panels. */
export const RackTray = memo(function RackTray({
  isAtSide,
  isScrollEnabled,
}: RackTrayProps): ReactElement {
  const styles = useStyles();
  const graph = useSetupGraph();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const [activeTab, setActiveTab] = useState<(typeof TRAY_TABS)[number]>('devices');
  const itemsByTab = useMemo(
    () => ({ devices: listUnrackedDevices(graph), rackItems: listNewRackItems(graph) }),
    [graph],
  );
  const items = itemsByTab[activeTab];

  const chips = TRAY_TABS.map((tab) => (
    <FilterChip
      key={tab}
      label={translate(`rack.tray.${tab}`, { total: itemsByTab.devices.length })}
      isSelected={tab === activeTab}
      onPress={() => setActiveTab(tab)}
    />
  ));

  return (
    <View
      testID="rack-tray"
      style={[
        styles.tray,
        isAtSide ? styles.side : styles.bottom,
        { paddingBottom: insets.bottom },
      ]}
    >
      {isAtSide ? <View style={styles.chipColumn}>{chips}</View> : <ChipBar>{chips}</ChipBar>}
      <View style={isAtSide ? styles.column : styles.row}>
        {items.length === 0 ? (
          <View style={styles.empty}>
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.emptyText}
            >
              {translate(
                graph.instances.size === 0 ? 'rack.tray.noDevices' : 'rack.tray.allRacked',
              )}
            </AppText>
            <Button
              label={translate('rack.add.device')}
              icon={Plus}
              variant="secondary"
              size="compact"
              onPress={() => navigation.navigate('DevicePicker')}
            />
          </View>
        ) : (
          <FlashList
            // A FlashList cannot change its direction, and each tab starts at its first entry.
            key={`${activeTab}/${isAtSide}`}
            horizontal={!isAtSide}
            data={items}
            keyExtractor={({ subject }) => JSON.stringify(subject)}
            scrollEnabled={isScrollEnabled}
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.entries}
            renderItem={({ item }) => (
              <TrayEntry
                item={item}
                width={isAtSide ? SIDE_ENTRY_WIDTH : BOTTOM_ENTRY_WIDTH}
                isAtSide={isAtSide}
              />
            )}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tray: {
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottom: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  side: { width: SIDE_TRAY_WIDTH, borderRightWidth: 1 },
  chipColumn: { paddingHorizontal: SCREEN_MARGIN },
  column: { flex: 1 },
  row: { height: TRAY_LIST_HEIGHT },
  entries: { paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN - SPACING.sm },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  emptyText: { textAlign: 'center' },
}));
