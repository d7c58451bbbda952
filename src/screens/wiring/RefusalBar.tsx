import { type ReactElement, useEffect } from 'react';

import { CanvasNotice } from '../../component/canvas/CanvasNotice';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/controls/useAnnouncement';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { ConnectionResult } from '../../store/devices/canvasDrag';
import { getSocketRef } from '../../utils/graph/socketNodes';
import { describeCheck } from './describeCheck';

const DURATION_MS = 15_000;

interface RefusalBarProps {
  result: ConnectionResult;
  onDismiss: () => void;
}

/** States why a release drew no cable, and leads to the ways of resolving it. */
export function RefusalBar({ result, onDismiss }: RefusalBarProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { check, movedCableId } = result;
  const content = describeCheck(check, localization);
  useAnnouncement(content.message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [result, onDismiss]);

  function openRefusal(): void {
    onDismiss();
    openInspector(store, {
      kind: 'refusal',
      firstSocketRef: getSocketRef(check.fromNode),
      secondSocketRef: getSocketRef(check.toNode),
      movedCableId,
    });
  }

  return (
    <CanvasNotice {...content}>
      <Button
        label={localization.translate('wiring.details')}
        variant="plain"
        size="compact"
        onPress={openRefusal}
      />
    </CanvasNotice>
  );
}
