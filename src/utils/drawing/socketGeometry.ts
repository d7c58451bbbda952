import type { PointMm, RectMm, SizeMm } from '../../types/drawing';
import type { Socket } from '../../types/socket';
import { findConnectorType } from '../catalogue/cablingTypes';
import type { Footprint } from './footprint';

type SocketPlacement = Pick<Socket, 'x' | 'y' | 'connectorTypeId' | 'rotationDeg'>;

/** A custom device synced from a newer app version may name a connector that this one lacks. */
const UNKNOWN_CONNECTOR_SIZE = { widthMm: 10, heightMm: 10, isRound: true };

export function getSocketCenterMm(panel: SizeMm, socket: Pick<Socket, 'x' | 'y'>): PointMm {
  return { xMm: socket.x * panel.widthMm, yMm: socket.y * panel.heightMm };
}

/** Returns the area that the socket covers after its rotation. */
export function getSocketFootprint(panel: SizeMm, socket: SocketPlacement): Footprint {
  const { widthMm, heightMm, isRound } =
    findConnectorType(socket.connectorTypeId) ?? UNKNOWN_CONNECTOR_SIZE;
  const rotationRad = isRound ? 0 : ((socket.rotationDeg ?? 0) * Math.PI) / 180;
  const cosine = Math.abs(Math.cos(rotationRad));
  const sine = Math.abs(Math.sin(rotationRad));
  return {
    ...getSocketCenterMm(panel, socket),
    widthMm: widthMm * cosine + heightMm * sine,
    heightMm: widthMm * sine + heightMm * cosine,
    isRound,
  };
}

/** Returns the socket's bounding rectangle after its rotation. */
export function getSocketRectMm(panel: SizeMm, socket: SocketPlacement): RectMm {
  const { xMm, yMm, widthMm, heightMm } = getSocketFootprint(panel, socket);
  return { xMm: xMm - widthMm / 2, yMm: yMm - heightMm / 2, widthMm, heightMm };
}
