import { type ReactElement, useState } from 'react';

import { FilterChip } from '../../component/controls/FilterChip';
import { MultiOptionPicker } from '../../component/controls/MultiOptionPicker';
import type { PickerOption } from '../../component/controls/OptionSheet';
import { ConnectorBadge } from '../../component/panel/ConnectorBadge';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { selectCatalogue } from '../../store/core/selectors';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { DeviceCategory } from '../../types/catalogue';
import type { Localization } from '../../types/localization';
import { findConnectorType } from '../../utils/catalogue/cablingTypes';
import { localizeName } from '../../utils/catalogue/localizeName';
import { localizeMaker } from '../../utils/deviceText/describeDevice';
import { sortNaturally } from '../../utils/format/textOrder';
import {
  countFacetValues,
  type DeviceFacet,
  type DeviceQuery,
} from '../../utils/search/searchDevices';

function createOption(
  facet: DeviceFacet,
  value: string,
  localization: Localization,
): PickerOption<string> {
  switch (facet) {
    case 'categories': {
      const category = value as DeviceCategory;
      return {
        value,
        label: localization.translate(`common.category.${category}`),
        icon: CATEGORY_ICONS[category],
      };
    }
    case 'makers':
      return { value, label: localizeMaker(value, localization) };
    case 'connectorTypeIds':
      return {
        value,
        label: localizeName(findConnectorType(value) ?? { name: value }, localization.language),
        picture: <ConnectorBadge connectorTypeIds={[value]} />,
      };
  }
}

interface FacetFilterProps {
  facet: DeviceFacet;
  query: DeviceQuery;
  onChange: (query: DeviceQuery) => void;
}

export function FacetFilter({ facet, query, onChange }: FacetFilterProps): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  const catalogue = useAppState(selectCatalogue);
  // Listed on opening, so that rows do not move while the user selects them.
  const [options, setOptions] = useState<PickerOption<string>[]>();

  function openPicker(): void {
    const countedOptions = Array.from(
      countFacetValues(catalogue, query, facet),
      ([value, count]) => ({
        ...createOption(facet, value, localization),
        description: translate('common.deviceCount', { count }),
        count,
      }),
    );
    const sortedOptions = sortNaturally(countedOptions, (option) => option.label);
    // By name, rare connectors would precede BNC and XLR.
    if (facet === 'connectorTypeIds')
      sortedOptions.sort((first, second) => second.count - first.count);
    setOptions(sortedOptions);
  }

  const title = translate(`catalogue.facets.${facet}`);
  const selectedLabels = query[facet].map(
    (value) => createOption(facet, value, localization).label,
  );
  const label =
    selectedLabels.length > 1
      ? `${title} · ${selectedLabels.length}`
      : (selectedLabels[0] ?? title);
  return (
    <>
      <FilterChip
        hasMenu
        label={label}
        accessibilityLabel={[title, ...selectedLabels].join(', ')}
        isSelected={selectedLabels.length > 0}
        onPress={openPicker}
      />
      {options && (
        <MultiOptionPicker
          title={title}
          options={options}
          emptyMessage={translate('catalogue.noFacetValues')}
          values={query[facet]}
          onChange={(values) => onChange({ ...query, [facet]: values })}
          onClose={() => setOptions(undefined)}
        />
      )}
    </>
  );
}
