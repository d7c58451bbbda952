import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar } from '../../component/controls/ChipBar';
import { FilterChip } from '../../component/controls/FilterChip';
import { ScreenFooter } from '../../component/controls/ScreenFooter';
import { useIsKeyboardVisible } from '../../component/controls/useIsKeyboardVisible';
import { MAX_LIST_WIDTH } from '../../component/lists/GroupedList';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { selectListOptions, updateListOptions } from '../../store/lists/listOptions';
import { LIST_KINDS, type ListKind } from '../../types/lists';
import { DeviceList } from './DeviceList';
import { ExportButtons } from './ExportButtons';
import { PackingList } from './PackingList';
import { PatchList } from './PatchList';
import { RequirementsList } from './RequirementsList';

const LIST_COMPONENTS: Record<ListKind, ComponentType> = {
  patch: PatchList,
  requirements: RequirementsList,
  packing: PackingList,
  devices: DeviceList,
};

export function ListsView(): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const selectedKind = useAppState((state) => selectListOptions(state).kind);
  const isOnSite = useAppState((state) => selectListOptions(state).isOnSite);
  const isWide = useIsWideLayout();
  const isLow = useIsLowLayout();
  const hasInspector = useAppState(({ workspace }) => workspace.inspectorTarget !== undefined);
  const hasDevices = useSetupGraph().instances.size > 0;
  const isKeyboardVisible = useIsKeyboardVisible();
  const SelectedList = LIST_COMPONENTS[selectedKind];
  // Beside the inspector the buttons need a second line, which a low window cannot spare.
  const hasToolbarButtons = hasDevices && isWide && !(isLow && hasInspector);
  const hasFooter =
    hasDevices && !isWide && !isKeyboardVisible && !(isOnSite && selectedKind === 'patch');
  return (
    <View style={styles.fill}>
      <View style={styles.toolbar}>
        <View style={styles.kinds}>
          <ChipBar>
            {LIST_KINDS.map((kind) => (
              <FilterChip
                key={kind}
                label={translate(`lists.${kind}.tab`)}
                accessibilityLabel={translate(`lists.${kind}.title`)}
                isSelected={kind === selectedKind}
                onPress={() => updateListOptions(store, { kind })}
              />
            ))}
          </ChipBar>
        </View>
        {hasToolbarButtons && (
          <View style={styles.toolbarButtons}>
            <ExportButtons kind={selectedKind} size="compact" />
          </View>
        )}
      </View>
      <View style={styles.fill}>
        <SelectedList />
      </View>
      {hasFooter && (
        <ScreenFooter>
          <ExportButtons kind={selectedKind} size="regular" />
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_LIST_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  kinds: { maxWidth: '100%' },
  toolbarButtons: { paddingHorizontal: SCREEN_MARGIN },
});
