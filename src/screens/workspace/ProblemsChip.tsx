import { type ReactElement, useDeferredValue } from 'react';

import { WarningCountChip } from '../../component/controls/WarningCountChip';
import { useAppStore, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { SetupGraph } from '../../types/graph';
import { listSetupProblems } from '../../utils/problems/listSetupProblems';

export function ProblemsChip(): ReactElement | null {
  const store = useAppStore();
  // Deferred, so that checking the whole setup delays neither its first frame nor an edit.
  const graph = useDeferredValue<SetupGraph | null>(useSetupGraph(), null);
  if (!graph || graph.instances.size + graph.cables.size === 0) return null;
  return (
    <WarningCountChip
      warningCount={listSetupProblems(graph).length}
      onPress={() => openInspector(store, { kind: 'problems' })}
    />
  );
}
