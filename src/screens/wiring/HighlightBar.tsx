import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { CanvasNotice } from '../../component/canvas/CanvasNotice';
import { Button } from '../../component/controls/Button';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { updateWorkspace } from '../../store/core/workspaceCommands';

/** Says that cables are dimmed or hidden, so that none seems to be missing. */
export function HighlightBar(): ReactElement | null {
  const store = useAppStore();
  const { translate } = useLocalization();
  const cableIds = useAppState(({ workspace }) => workspace.highlightedCableIds);
  const families = useAppState(({ workspace }) => workspace.visibleSignalFamilies);
  if (!cableIds && !families) return null;

  const familyNames = families?.map((family) => translate(`common.family.${family}`)).join(', ');
  const title = cableIds
    ? translate('wiring.highlightedCableCount', { count: cableIds.size })
    : translate('wiring.filter.summary', { families: familyNames });
  return (
    <CanvasNotice tone="neutral" icon={Layers} title={title}>
      <Button
        label={translate('common.showAll')}
        variant="plain"
        size="compact"
        onPress={() =>
          updateWorkspace(store, {
            highlightedCableIds: undefined,
            visibleSignalFamilies: undefined,
          })
        }
      />
    </CanvasNotice>
  );
}
