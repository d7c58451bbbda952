import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';

import { MultiOptionPicker } from '../../component/controls/MultiOptionPicker';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { updateWorkspace } from '../../store/core/workspaceCommands';
import { SIGNAL_FAMILIES } from '../../types/cabling';
import { groupBy } from '../../utils/collections/groupBy';
import { checkCable } from '../../utils/rules/checkConnection';

/** With no family chosen, every cable is shown. */
export function SignalFilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const visibleFamilies = useAppState(({ workspace }) => workspace.visibleSignalFamilies);
  const cablesByFamily = groupBy(
    graph.cables.values(),
    (cable) => checkCable(graph, cable)?.family,
  );
  return (
    <MultiOptionPicker
      title={translate('wiring.filter.title')}
      subtitle={translate('wiring.filter.subtitle')}
      options={SIGNAL_FAMILIES.map((family) => ({
        value: family,
        label: translate(`common.family.${family}`),
        description: translate('common.cableCount', {
          count: cablesByFamily.get(family)?.length ?? 0,
        }),
        icon: Cable,
        iconColor: family,
      }))}
      values={visibleFamilies ?? []}
      onChange={(families) =>
        updateWorkspace(store, {
          visibleSignalFamilies: families.length > 0 ? families : undefined,
        })
      }
      onClose={onClose}
    />
  );
}
