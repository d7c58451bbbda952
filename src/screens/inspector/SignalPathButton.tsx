import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { showSignalPath } from '../../store/core/workspaceCommands';
import type { Selection } from '../../types/workspace';
import { findTraceOrigin } from '../../utils/trace/traceOrigins';

export function SignalPathButton({ selection }: { selection: Selection }): ReactElement | null {
  const store = useAppStore();
  const { translate } = useLocalization();
  const traceOrigin = findTraceOrigin(useSetupGraph(), selection);
  if (!traceOrigin) return null;
  return (
    <Button
      variant="secondary"
      icon={Route}
      label={translate('inspector.showSignalPath')}
      onPress={() => showSignalPath(store, traceOrigin)}
    />
  );
}
