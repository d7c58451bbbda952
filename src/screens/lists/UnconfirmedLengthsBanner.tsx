import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import {
  countUnconfirmedLengths,
  describeUnconfirmedLengths,
} from '../../utils/lists/unconfirmedLengths';

export function UnconfirmedLengthsBanner(): ReactElement | null {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const [location] = countUnconfirmedLengths(graph).locations;
  const title = describeUnconfirmedLengths(graph, localization);
  if (!location || !title) return null;
  return (
    <Banner
      tone="warning"
      icon={Ruler}
      title={title}
      action={{
        label: localization.translate('lists.checkDistances'),
        onPress: () => openInspector(store, { kind: 'location', locationId: location.id }),
      }}
    />
  );
}
