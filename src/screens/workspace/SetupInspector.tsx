import type { ReactElement } from 'react';

import { CommitTextField } from '../../component/controls/CommitTextField';
import { PickerRow } from '../../component/controls/PickerRow';
import { RowGroup } from '../../component/controls/RowGroup';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { updateSetup } from '../../store/setups/setupCommands';
import { MAINS_REGIONS } from '../../types/records';
import { parseName, parseOptional } from '../../utils/format/parseInput';
import { MAINS_VOLTAGE_V } from '../../utils/records/mainsRegion';
import { InspectorPage } from './InspectorPage';
import { SdiRateRow } from './SdiRateRow';

export function SetupInspector(): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const { setup, instances, cables } = useSetupGraph();

  const counts = [
    translate('common.deviceCount', { count: instances.size }),
    translate('common.cableCount', { count: cables.size }),
  ];
  return (
    <InspectorPage title={translate('workspace.details.title')} subtitle={counts.join(' · ')}>
      <CommitTextField
        label={translate('common.name')}
        value={setup.name}
        parse={(text) => parseName(text, localization)}
        onCommit={(name) => updateSetup(store, setup.id, { name })}
      />
      <RowGroup footnote={translate('workspace.details.sdiRateHint')}>
        <PickerRow
          title={translate('workspace.details.mainsRegion')}
          options={MAINS_REGIONS.map((value) => ({
            value,
            label: translate(`workspace.mainsRegions.${value}`),
            description: `${MAINS_VOLTAGE_V[value]} V`,
          }))}
          value={setup.mainsRegion}
          onChange={(mainsRegion) => updateSetup(store, setup.id, { mainsRegion })}
        />
        <SdiRateRow
          unsetLabel={translate('workspace.details.fastestRate')}
          rateGbps={setup.maxSdiRateGbps}
          onChange={(maxSdiRateGbps) => updateSetup(store, setup.id, { maxSdiRateGbps })}
        />
      </RowGroup>
      <CommitTextField
        label={translate('workspace.details.author')}
        autoCapitalize="words"
        value={setup.author ?? ''}
        parse={(text) => parseOptional(text, parseName, localization)}
        onCommit={(author) => updateSetup(store, setup.id, { author })}
      />
      <CommitTextField
        label={translate('workspace.details.revision')}
        hint={translate('workspace.details.printHint')}
        value={setup.revision ?? ''}
        parse={(text) => parseOptional(text, parseName, localization)}
        onCommit={(revision) => updateSetup(store, setup.id, { revision })}
      />
    </InspectorPage>
  );
}
