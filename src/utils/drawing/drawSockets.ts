import type { SizeMm } from '../../types/drawing';
import type { Socket } from '../../types/socket';
import { findConnectorType } from '../catalogue/cablingTypes';
import { drawConnector, type ConnectorFill } from './connectors/drawConnector';
import { transformContour } from './contour';
import { getSocketCenterMm } from './socketGeometry';

/** Returns the connectors of `sockets` in panel coordinates. An unknown connector has no fills. */
export function drawSockets(panel: SizeMm, sockets: readonly Socket[]): ConnectorFill[] {
  return sockets.flatMap((socket) => {
    const connectorType = findConnectorType(socket.connectorTypeId);
    const { xMm, yMm } = getSocketCenterMm(panel, socket);
    return (connectorType ? drawConnector(connectorType) : []).map((fill) => ({
      ...fill,
      contours: fill.contours.map((contour) =>
        transformContour(contour, xMm, yMm, socket.rotationDeg),
      ),
    }));
  });
}
