import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../component/controls/EmptyState';
import { useMeasuredWidth } from '../../component/controls/useMeasuredWidth';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { createThemedStyles } from '../../component/theme/theme';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { useLinkState } from '../../store/live/routerLinkContext';
import type { RootNavigation } from '../../types/navigation';
import { listRouters } from '../../utils/live/routerSockets';
import { ConnectionForm } from './ConnectionForm';
import { LinkPanel } from './LinkPanel';
import { PlanPane } from './PlanPane';

/** The side inspector can leave less than this, even in the wide layout. */
const MIN_WIDTH_WITH_PLAN = 680;

export function LiveView(): ReactElement {
  const styles = useStyles();
  const graph = useSetupGraph();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const [width = MIN_WIDTH_WITH_PLAN, handleLayout] = useMeasuredWidth();
  const isBesidePlan = useIsWideLayout() && width >= MIN_WIDTH_WITH_PLAN;
  const target = useLinkState((state) => state.target);
  const [selectedRouterId, setSelectedRouterId] = useState(target?.instanceId);

  const routers = listRouters(graph);
  const linkedRouter = target && graph.instances.get(target.instanceId);
  const router =
    linkedRouter ??
    routers.find(({ id }) => id === selectedRouterId) ??
    routers.find(({ routerHost }) => routerHost) ??
    routers[0];

  if (!router) {
    return (
      <EmptyState
        icon={CATEGORY_ICONS.router}
        title={translate('live.empty.title')}
        message={translate('live.empty.message')}
        action={{
          label: translate('live.empty.action'),
          icon: Plus,
          onPress: () => navigation.navigate('DevicePicker'),
        }}
      />
    );
  }
  return (
    <View style={styles.view} onLayout={handleLayout}>
      {isBesidePlan && <PlanPane />}
      <View style={isBesidePlan ? styles.sidePanel : styles.fullPanel}>
        {linkedRouter ? (
          <LinkPanel router={router} endpoint={target} isBesidePlan={isBesidePlan} />
        ) : (
          <ConnectionForm key={router.id} router={router} onSelectRouter={setSelectedRouterId} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: { flex: 1, flexDirection: 'row' },
  fullPanel: { flex: 1 },
  sidePanel: {
    width: '40%',
    minWidth: 360,
    maxWidth: 480,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
