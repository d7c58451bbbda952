import type { ReactElement } from 'react';

import { findCableType } from '../../utils/catalogue/cablingTypes';
import { ConnectorBadge } from './ConnectorBadge';

/** The two sockets that a cable joins. */
export function CableTypeBadge({ cableTypeId }: { cableTypeId: string }): ReactElement | null {
  const cableType = findCableType(cableTypeId);
  if (!cableType) return null;
  return (
    <ConnectorBadge
      connectorTypeIds={cableType.ends.flatMap((end) => end.matingConnectorTypeIds.slice(0, 1))}
    />
  );
}
