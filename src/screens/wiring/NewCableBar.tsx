import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useEffect } from 'react';

import { CanvasNotice } from '../../component/canvas/CanvasNotice';
import { Button } from '../../component/controls/Button';
import { IconButton } from '../../component/controls/IconButton';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import { countFreeRangePairs } from '../../utils/patching/planCableRange';
import { checkCable } from '../../utils/rules/checkConnection';
import { describeCheck, describeTypeAndLength } from './describeCheck';

const DURATION_MS = 8000;

interface NewCableBarProps {
  cableId: string;
  onDismiss: () => void;
}

/** Confirms a cable that was just drawn or moved, and leads to its sheet. */
export function NewCableBar({ cableId, onDismiss }: NewCableBarProps): ReactElement | null {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const cable = graph.cables.get(cableId);

  useEffect(() => {
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [cable, onDismiss]);

  const check = cable && checkCable(graph, cable);
  if (!check) return null;
  const { tone, message = describeTypeAndLength(check, localization) } = describeCheck(
    check,
    localization,
  );
  const { cableNumber } = cable;

  function openSheet(kind: 'cable' | 'repeat'): void {
    onDismiss();
    openInspector(store, { kind, cableId });
  }

  return (
    <CanvasNotice
      tone={tone}
      title={translate('wiring.connected', { cableNumber })}
      message={message}
    >
      <IconButton
        icon={Pencil}
        accessibilityLabel={translate('wiring.editCable', { cableNumber })}
        onPress={() => openSheet('cable')}
      />
      {countFreeRangePairs(graph, cable) > 0 && (
        <Button
          label={translate('inspector.repeat.action')}
          variant="plain"
          size="compact"
          onPress={() => openSheet('repeat')}
        />
      )}
    </CanvasNotice>
  );
}
