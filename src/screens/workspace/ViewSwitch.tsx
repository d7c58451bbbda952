import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { showView } from '../../store/core/workspaceCommands';
import { WORKSPACE_VIEWS } from '../../types/workspace';

export function ViewSwitch({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const activeView = useAppState((state) => state.workspace.view);
  return (
    <SegmentedControl
      segmentRole="tab"
      accessibilityLabel={translate('workspace.viewSwitch')}
      options={WORKSPACE_VIEWS.map((value) => ({
        value,
        label: translate(`workspace.views.${value}`),
      }))}
      value={activeView}
      onChange={(view) => showView(store, view)}
      style={style}
    />
  );
}
