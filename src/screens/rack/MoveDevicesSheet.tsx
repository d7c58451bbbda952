import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { CheckboxRow } from '../../component/controls/CheckboxRow';
import { OptionSheet } from '../../component/controls/OptionSheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { moveToLocation } from '../../store/rack/locationCommands';
import type { DeviceInstance, Location } from '../../types/records';
import { sortNaturally } from '../../utils/format/textOrder';
import { describePosition } from '../../utils/rack/describePosition';

interface MoveDevicesSheetProps {
  location: Location;
  instances: readonly DeviceInstance[];
  onClose: () => void;
}

export function MoveDevicesSheet({
  location,
  instances,
  onClose,
}: MoveDevicesSheetProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const options = useMemo(
    () =>
      sortNaturally(instances, ({ name }) => name).map((instance) => ({
        value: instance.id,
        label: instance.name,
        description: describePosition(graph, instance, localization),
      })),
    [graph, instances, localization],
  );

  function setChecked(instanceId: string, isChecked: boolean): void {
    setCheckedIds((ids) =>
      isChecked ? [...ids, instanceId] : ids.filter((id) => id !== instanceId),
    );
  }

  function moveDevices(): void {
    dismissSheet(() => moveToLocation(store, location.id, checkedIds));
  }

  return (
    <OptionSheet
      {...dismissalProps}
      title={translate('rack.location.chooseDevices')}
      subtitle={location.name}
      options={options}
      onClose={onClose}
      footer={
        <Button
          label={translate('rack.location.moveHere')}
          isDisabled={checkedIds.length === 0}
          onPress={moveDevices}
        />
      }
      renderOption={({ value, label, description }) => (
        <CheckboxRow
          title={label}
          subtitle={description}
          isChecked={checkedIds.includes(value)}
          onChange={(isChecked) => setChecked(value, isChecked)}
        />
      )}
    />
  );
}
