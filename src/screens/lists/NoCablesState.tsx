import Cable from 'lucide-react-native/icons/cable';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { EmptyState } from '../../component/controls/EmptyState';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { showView } from '../../store/core/workspaceCommands';

const ICONS = { patch: Cable, requirements: Ruler, packing: Package };

export function NoCablesState({ kind }: { kind: keyof typeof ICONS }): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={translate(`lists.${kind}.empty`)}
      message={translate(`lists.${kind}.emptyHint`)}
      action={{ label: translate('lists.openWiring'), onPress: () => showView(store, 'wiring') }}
    />
  );
}
