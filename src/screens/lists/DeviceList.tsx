import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../component/controls/EmptyState';
import { NoResultsState } from '../../component/controls/NoResultsState';
import { SearchField } from '../../component/controls/SearchField';
import { createSectionGroups } from '../../component/lists/createSectionGroups';
import { GroupedList } from '../../component/lists/GroupedList';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { RootNavigation } from '../../types/navigation';
import { listDeviceSections } from '../../utils/lists/listDeviceSections';
import { listDeviceSearchTexts } from '../../utils/lists/searchSections';
import { DeviceListRow } from './DeviceListRow';
import { useSearchedSections } from './useSearchedSections';

export function DeviceList(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const [query, setQuery] = useState('');
  const allSections = listDeviceSections(useSetupGraph());
  const sections = useSearchedSections(allSections, query, listDeviceSearchTexts);

  if (allSections.length === 0) {
    return (
      <EmptyState
        icon={Server}
        title={translate('lists.devices.empty')}
        message={translate('lists.devices.emptyHint')}
        action={{
          label: translate('lists.devices.add'),
          icon: Plus,
          onPress: () => navigation.navigate('DevicePicker'),
        }}
      />
    );
  }

  const groups = createSectionGroups(
    sections,
    (rows) => translate('common.deviceCount', { count: rows.length }),
    (row) => <DeviceListRow row={row} />,
  );
  return (
    <GroupedList
      groups={groups}
      header={
        <SearchField
          value={query}
          placeholder={translate('lists.devices.searchHint')}
          accessibilityLabel={translate('lists.devices.search')}
          onChangeText={setQuery}
        />
      }
      footer={sections.length === 0 && <NoResultsState onShowAll={() => setQuery('')} />}
    />
  );
}
