import Cable from 'lucide-react-native/icons/cable';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../component/controls/IconButton';
import { PageChips } from '../../component/rack/PageChips';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { showRackPage, updateRackView } from '../../store/rack/rackViewCommands';
import { RACK_UNIT_MM } from '../../utils/length/listRouteLegs';
import { listRackPages } from '../../utils/rack/rackPages';
import { AddMenu } from './AddMenu';
import { ViewSideSwitch } from './ViewSideSwitch';

interface RackToolbarProps {
  firstIndex: number;
  visibleCount: number;
  pointsPerMm: number;
  hasSideSwitch: boolean;
}

export const RackToolbar = memo(function RackToolbar({
  firstIndex,
  visibleCount,
  pointsPerMm,
  hasSideSwitch,
}: RackToolbarProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const areCablesVisible = useAppState((state) => state.workspace.rackView?.areCablesVisible);
  const areUnitsEnlarged = useAppState((state) => state.workspace.rackView?.areUnitsEnlarged);
  const hasSmallUnits = RACK_UNIT_MM * pointsPerMm < MIN_TOUCH_SIZE;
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
      {hasCases && hasSmallUnits && (
        <IconButton
          icon={UnfoldVertical}
          variant={areUnitsEnlarged ? 'primary' : 'plain'}
          accessibilityLabel={translate(
            areUnitsEnlarged ? 'rack.showTrueScale' : 'rack.enlargeUnits',
          )}
          onPress={() => updateRackView(store, { areUnitsEnlarged: !areUnitsEnlarged })}
        />
      )}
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
    gap: SPACING.xs,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
