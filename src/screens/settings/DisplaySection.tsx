import type { ReactElement } from 'react';

import { RowGroup } from '../../component/controls/RowGroup';
import { SegmentedRow } from '../../component/controls/SegmentedRow';
import { updatePreferences } from '../../store/core/preferences';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { APPEARANCES, LANGUAGES, LENGTH_UNITS } from '../../types/preferences';

export function DisplaySection(): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const preferences = useAppState((state) => state.preferences);
  return (
    <RowGroup title={translate('settings.display')}>
      <SegmentedRow
        title={translate('settings.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: translate(`settings.languages.${value}`),
        }))}
        value={preferences.language}
        onChange={(language) => updatePreferences(store, { language })}
      />
      <SegmentedRow
        title={translate('settings.units')}
        options={LENGTH_UNITS.map((value) => ({
          value,
          label: translate(`settings.lengthUnits.${value}`),
        }))}
        value={preferences.lengthUnit}
        onChange={(lengthUnit) => updatePreferences(store, { lengthUnit })}
      />
      <SegmentedRow
        title={translate('settings.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: translate(`settings.appearances.${value}`),
        }))}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences(store, { appearance })}
      />
    </RowGroup>
  );
}
