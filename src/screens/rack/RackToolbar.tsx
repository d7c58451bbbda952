import Cable from 'lucide-react-native/icons/cable';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../component/controls/IconButton';
import { PageChips } from '../../component/rack/PageChips';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { showRackPage, updateRackView } from '../../store/rack/rackViewCommands';
import { listRackPages } from '../../utils/rack/rackPages';
import { AddMenu } from './AddMenu';
import { ViewSideSwitch } from './ViewSideSwitch';

interface RackToolbarProps {
  firstIndex: number;
  visibleCount: number;
  hasSideSwitch: boolean;
}

export const RackToolbar = memo(function RackToolbar({
  firstIndex,
  visibleCount,
  hasSideSwitch,
}: RackToolbarProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const areCablesVisible = useAppState((state) => state.workspace.rackView?.areCablesVisible);
  const pages = listRackPages(graph);
  const hasCases = graph.rackCases.size > 0;
  return (
    <View style={styles.toolbar}>
      <PageChips
        pages={pages}
        visiblePages={pages.slice(firstIndex, firstIndex + visibleCount)}
        onSelect={(pageId) => showRackPage(store, pageId)}
      />
      {hasCases && hasSideSwitch && <ViewSideSwitch />}
      {hasCases && (
        <IconButton
          icon={Cable}
          variant={areCablesVisible ? 'primary' : 'plain'}
          accessibilityLabel={translate(areCablesVisible ? 'rack.hideCables' : 'rack.showCables')}
          onPress={() => updateRackView(store, { areCablesVisible: !areCablesVisible })}
        />
      )}
      <AddMenu />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
