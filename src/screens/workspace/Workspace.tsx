import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../component/controls/Screen';
import { useAppState } from '../../store/core/storeContext';
import { RouterLinkProvider } from '../live/RouterLinkProvider';
import { ExportPdfSheet } from '../pdf/ExportPdfSheet';
import { ActiveView } from './ActiveView';
import { Inspector } from './Inspector';
import { WorkspaceHeader } from './WorkspaceHeader';

/** The tree is the same in both layouts, so rotation and split view keep every view's state. */
export const Workspace = memo(function Workspace(): ReactElement {
  const isPdfExportOpen = useAppState((state) => state.workspace.isPdfExportOpen);
  return (
    <RouterLinkProvider>
      <Screen>
        <WorkspaceHeader />
        <View style={styles.body}>
          <View style={styles.view}>
            <ActiveView />
          </View>
          <Inspector />
        </View>
        {isPdfExportOpen && <ExportPdfSheet />}
      </Screen>
    </RouterLinkProvider>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  view: { flex: 1 },
});
