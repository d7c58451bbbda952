import type { ReactElement } from 'react';

import { LoadingState } from '../../component/controls/LoadingState';
import { ScrollColumn } from '../../component/controls/ScrollColumn';
import { useLocalization } from '../../store/core/storeContext';
import { useLinkState } from '../../store/live/routerLinkContext';
import type { DeviceInstance } from '../../types/records';
import type { RouterEndpoint } from '../../types/router';
import { CrosspointTable } from './CrosspointTable';
import { LinkCard } from './LinkCard';

interface LinkPanelProps {
  router: DeviceInstance;
  endpoint: RouterEndpoint;
  isBesidePlan: boolean;
}

/** The Live view between Connect and Disconnect. */
export function LinkPanel({ router, endpoint, isBesidePlan }: LinkPanelProps): ReactElement {
  const { translate } = useLocalization();
  const snapshot = useLinkState((state) => state.snapshot);
  const isConnecting = useLinkState(({ status }) => status === 'connecting');
  const linkCard = <LinkCard router={router} endpoint={endpoint} />;
  if (snapshot) {
    return (
      <CrosspointTable
        router={router}
        snapshot={snapshot}
        isBesidePlan={isBesidePlan}
        header={linkCard}
      />
    );
  }
  return (
    <ScrollColumn>
      {linkCard}
      {isConnecting && <LoadingState label={translate('live.link.waiting')} />}
    </ScrollColumn>
  );
}
