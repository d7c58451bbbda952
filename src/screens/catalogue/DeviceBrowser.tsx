import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGrid } from '../../component/controls/CardGrid';
import { ChipBar } from '../../component/controls/ChipBar';
import { NoResultsState } from '../../component/controls/NoResultsState';
import { SearchField } from '../../component/controls/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { selectCatalogue } from '../../store/core/selectors';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { CatalogueDevice, DeviceCategory } from '../../types/catalogue';
import {
  DEVICE_FACETS,
  type DeviceQuery,
  EMPTY_DEVICE_QUERY,
  searchDevices,
} from '../../utils/search/searchDevices';
import { FacetFilter } from './FacetFilter';

interface DeviceBrowserProps {
  /** These devices are listed first among equally good matches. */
  recentDeviceIds?: readonly string[];
  initialCategory?: DeviceCategory;
  /** Offered when nothing is found. */
  onCreateDevice?: (searchText: string) => void;
  /** `deviceId` is undefined when nothing is found. */
  onFirstResultChange?: (deviceId: string | undefined) => void;
  renderCard: (device: CatalogueDevice, cardWidth: number) => ReactElement;
}

/** The search field, filters and results that the Catalogue tab and the picker share. */
export function DeviceBrowser({
  recentDeviceIds,
  initialCategory,
  onCreateDevice,
  onFirstResultChange,
  renderCard,
}: DeviceBrowserProps): ReactElement {
  const { translate } = useLocalization();
  const catalogue = useAppState(selectCatalogue);
  const [query, setQuery] = useState<DeviceQuery>({
    ...EMPTY_DEVICE_QUERY,
    categories: initialCategory ? [initialCategory] : [],
  });

  // Do not defer `query`: FlashList drops layouts during a render, and throws if a cell of the
  // previous results reports its size before that render commits.
  const headers = useMemo(
    () => searchDevices(catalogue, query, recentDeviceIds),
    [catalogue, query, recentDeviceIds],
  );
  const firstDeviceId = headers[0]?.id;
  useLayoutEffect(() => onFirstResultChange?.(firstDeviceId), [onFirstResultChange, firstDeviceId]);

  const results = useMemo(() => {
    if (headers.length === 0) {
      const creationProps = onCreateDevice && {
        message: translate('editor.notFoundHint'),
        action: {
          icon: Plus,
          label: translate('editor.newDevice'),
          onPress: () => onCreateDevice(query.text.trim()),
        },
      };
      return <NoResultsState {...creationProps} onShowAll={() => setQuery(EMPTY_DEVICE_QUERY)} />;
    }
    return (
      <CardGrid
        items={headers}
        scrollResetKey={query}
        renderCard={({ id }, cardWidth) => {
          const device = catalogue.findDevice(id);
          if (!device) throw new Error(`The catalogue lists deviceId ${id} but cannot find it`);
          return renderCard(device, cardWidth);
        }}
      />
    );
  }, [catalogue, headers, query, renderCard, onCreateDevice, translate]);

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            accessibilityLabel={translate('catalogue.search')}
            placeholder={translate('catalogue.searchPlaceholder')}
            value={query.text}
            onChangeText={(text) => setQuery({ ...query, text })}
          />
        </View>
        <View style={styles.filters}>
          <ChipBar>
            {DEVICE_FACETS.map((facet) => (
              <FacetFilter key={facet} facet={facet} query={query} onChange={setQuery} />
            ))}
          </ChipBar>
        </View>
      </View>
      {results}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  search: { flexGrow: 1, flexBasis: 320, paddingHorizontal: SCREEN_MARGIN },
  filters: { maxWidth: '100%' },
});
