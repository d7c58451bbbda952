import type { ReactElement } from 'react';

import type { SocketProperties } from '../../types/socket';
import { getSocketFamily } from '../../utils/graph/socketSignals';
import { CABLE_COLORS } from '../theme/colors';
import { DIRECTION_ICONS } from '../theme/icons';
import { ConnectorBadge } from './ConnectorBadge';

/** The connector beside its direction, in the colour of its signal family. */
export function SocketBadge({ socket }: { socket: SocketProperties }): ReactElement {
  const DirectionIcon = DIRECTION_ICONS[socket.direction];
  return (
    <ConnectorBadge connectorTypeIds={[socket.connectorTypeId]}>
      <DirectionIcon size={16} color={CABLE_COLORS[getSocketFamily(socket)]} />
    </ConnectorBadge>
  );
}
