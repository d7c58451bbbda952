import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '../../component/controls/FilterChip';
import { OptionPicker } from '../../component/controls/OptionPicker';
import { SearchField } from '../../component/controls/SearchField';
import { SPACING } from '../../component/theme/tokens';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { selectListOptions, setOnSiteMode, updateListOptions } from '../../store/lists/listOptions';
import { PATCH_ORDERS } from '../../types/lists';

export function PatchControls(): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const { patchOrder, patchQuery, isOnSite, isRemainingOnly } = useAppState(selectListOptions);
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  return (
    <View style={styles.controls}>
      <View style={styles.search}>
        <SearchField
          value={patchQuery}
          placeholder={translate('lists.patch.searchHint')}
          accessibilityLabel={translate('lists.patch.search')}
          onChangeText={(text) => updateListOptions(store, { patchQuery: text })}
        />
      </View>
      <View style={styles.chips}>
        <FilterChip
          hasMenu
          isSelected={false}
          label={translate(`lists.patch.orders.${patchOrder}`)}
          onPress={() => setIsChoosingOrder(true)}
        />
        <FilterChip
          icon={ListChecks}
          isSelected={isOnSite}
          label={translate('install.onSite')}
          onPress={() => setOnSiteMode(store, !isOnSite)}
        />
        {isOnSite && (
          <FilterChip
            isSelected={isRemainingOnly}
            label={translate('install.remaining')}
            onPress={() => updateListOptions(store, { isRemainingOnly: !isRemainingOnly })}
          />
        )}
      </View>
      {isChoosingOrder && (
        <OptionPicker
          title={translate('lists.patch.order')}
          options={PATCH_ORDERS.map((value) => ({
            value,
            label: translate(`lists.patch.orders.${value}`),
          }))}
          value={patchOrder}
          onSelect={(order) => updateListOptions(store, { patchOrder: order })}
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // With `flexShrink`, Yoga would ignore the basis and never wrap.
  search: { flexGrow: 1, flexBasis: 300, maxWidth: '100%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, maxWidth: '100%' },
});
