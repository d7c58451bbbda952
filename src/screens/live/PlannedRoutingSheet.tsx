import { FlashList } from '@shopify/flash-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useMemo, useState } from 'react';

import { Divider } from '../../component/controls/Divider';
import { IconButton } from '../../component/controls/IconButton';
import { Row } from '../../component/controls/Row';
import { Sheet } from '../../component/controls/Sheet';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { savePlannedRouting } from '../../store/live/liveCommands';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { DeviceInstance } from '../../types/records';
import { describePort, listPortOptions } from '../../utils/live/describeComparison';
import { getCabledPorts } from '../../utils/live/getCabledPorts';
import { useUndoToast } from '../workspace/useUndoToast';
import { PlannedSourcePicker } from './PlannedSourcePicker';
import { SaveRoutingButton } from './SaveRoutingButton';

interface PlannedRoutingSheetProps {
  router: DeviceInstance;
  onClose: () => void;
}

/** Edits the routing that Live compares with. It needs no connection and writes only to the setup. */
export function PlannedRoutingSheet({ router, onClose }: PlannedRoutingSheetProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const showUndoToast = useUndoToast();
  const [editedOutputIndex, setEditedOutputIndex] = useState<number>();
  const liveCrosspoints = useLinkState((state) =>
    selectIsReceiving(state) && state.target?.instanceId === router.id
      ? state.snapshot?.crosspoints
      : undefined,
  );
  const plannedCrosspoints = new Map(router.plannedCrosspoints);
  const outputs = useMemo(
    () => listPortOptions(graph, router, 'output', localization),
    [graph, router, localization],
  );

  function describePlannedSource(outputIndex: number): string {
    const inputIndex = plannedCrosspoints.get(outputIndex);
    if (inputIndex === undefined) return translate('live.planned.unset');
    return `← ${describePort(getCabledPorts(graph, router), 'input', inputIndex, localization)}`;
  }

  function clearRouting(): void {
    savePlannedRouting(store, router.id, new Map());
    showUndoToast(translate('live.planned.cleared'));
  }

  return (
    <Sheet
      hasList
      title={translate('live.planned.title')}
      subtitle={translate('live.planned.subtitle')}
      headerAccessory={
        plannedCrosspoints.size > 0 && (
          <IconButton
            icon={Trash2}
            color="error"
            accessibilityLabel={translate('live.planned.clear')}
            onPress={clearRouting}
          />
        )
      }
      footer={
        liveCrosspoints && <SaveRoutingButton router={router} crosspoints={liveCrosspoints} />
      }
      onClose={onClose}
    >
      <FlashList
        data={outputs}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => (
          <Row
            title={item.label}
            subtitle={item.description}
            value={describePlannedSource(item.value)}
            onPress={() => setEditedOutputIndex(item.value)}
          />
        )}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {editedOutputIndex !== undefined && (
        <PlannedSourcePicker
          router={router}
          outputIndex={editedOutputIndex}
          onClose={() => setEditedOutputIndex(undefined)}
        />
      )}
    </Sheet>
  );
}
