import { type ReactElement, useMemo } from 'react';

import { OptionPicker } from '../../component/controls/OptionPicker';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { setPlannedInput } from '../../store/live/liveCommands';
import type { DeviceInstance } from '../../types/records';
import { describePort, listPortOptions } from '../../utils/live/describeComparison';
import { getCabledPorts } from '../../utils/live/getCabledPorts';

interface PlannedSourcePickerProps {
  router: DeviceInstance;
  outputIndex: number;
  onClose: () => void;
}

export function PlannedSourcePicker({
  router,
  outputIndex,
  onClose,
}: PlannedSourcePickerProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const options = useMemo(
    () => [
      { value: undefined, label: localization.translate('live.planned.unset') },
      ...listPortOptions(graph, router, 'input', localization),
    ],
    [graph, router, localization],
  );
  return (
    <OptionPicker<number | undefined>
      title={localization.translate('live.planned.source')}
      subtitle={describePort(getCabledPorts(graph, router), 'output', outputIndex, localization)}
      options={options}
      value={new Map(router.plannedCrosspoints).get(outputIndex)}
      onSelect={(inputIndex) => setPlannedInput(store, router.id, outputIndex, inputIndex)}
      onClose={onClose}
    />
  );
}
