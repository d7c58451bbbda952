import { type ReactElement, useState } from 'react';

import { Row } from '../../component/controls/Row';
import { useLocalization } from '../../store/core/storeContext';
import type { DeviceInstance } from '../../types/records';
import { PlannedRoutingSheet } from './PlannedRoutingSheet';

/** The entry to the planned routing in a router's device sheet. */
export function PlannedRoutingRow({ router }: { router: DeviceInstance }): ReactElement {
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const count = router.plannedCrosspoints?.length ?? 0;
  return (
    <>
      <Row
        title={translate('live.planned.title')}
        value={
          count > 0
            ? translate('live.planned.outputCount', { count })
            : translate('live.planned.unset')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlannedRoutingSheet router={router} onClose={() => setIsOpen(false)} />}
    </>
  );
}
