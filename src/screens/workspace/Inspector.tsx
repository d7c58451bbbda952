import type { ReactElement } from 'react';

import { useAppState } from '../../store/core/storeContext';
import { InspectorContent } from './InspectorContent';
import { InspectorPanel } from './InspectorPanel';

export function Inspector(): ReactElement | null {
  const target = useAppState((state) => state.workspace.inspectorTarget);
  if (!target) return null;
  return (
    <InspectorPanel>
      {/* A new key unmounts the fields, which commits their text to the previous target. */}
      <InspectorContent key={JSON.stringify(target)} target={target} />
    </InspectorPanel>
  );
}
