import type { ReactElement } from 'react';

import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { selectViewSide, updateRackView } from '../../store/rack/rackViewCommands';
import { RACK_SIDES } from '../../types/records';

export function ViewSideSwitch(): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  return (
    <SegmentedControl
      accessibilityLabel={translate('rack.viewSide')}
      options={RACK_SIDES.map((value) => ({ value, label: translate(`rack.side.${value}`) }))}
      value={useAppState(selectViewSide)}
      onChange={(viewSide) => updateRackView(store, { viewSide })}
    />
  );
}
