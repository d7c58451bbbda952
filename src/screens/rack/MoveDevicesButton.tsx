import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useMemo, useState } from 'react';

import { IconButton } from '../../component/controls/IconButton';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { Location } from '../../types/records';
import { listContainedInstances } from '../../utils/rack/rackIndex';
import { MoveDevicesSheet } from './MoveDevicesSheet';

/** Fills a location in one step. It is hidden while every device is already there. */
export function MoveDevicesButton({ location }: { location: Location }): ReactElement | null {
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const instances = useMemo(() => {
    const containedInstances = new Set(listContainedInstances(graph, location.id));
    return [...graph.instances.values()].filter((instance) => !containedInstances.has(instance));
  }, [graph, location.id]);
  if (instances.length === 0) return null;
  return (
    <>
      <IconButton
        variant="secondary"
        icon={ListPlus}
        accessibilityLabel={translate('rack.location.chooseDevices')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MoveDevicesSheet
          location={location}
          instances={instances}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
