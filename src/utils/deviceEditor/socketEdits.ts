import { v4 as createUuid } from 'uuid';

import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { SocketPreset } from '../../types/deviceEditor';
import type { PointMm } from '../../types/drawing';
import type { CustomDevice } from '../../types/records';
import type { PanelSide, Socket } from '../../types/socket';
import { getPanel } from '../catalogue/getPanel';
import { listPanelSockets } from '../catalogue/listPanelSockets';
import { measureGapMm } from '../drawing/footprint';
import { getSocketFootprint } from '../drawing/socketGeometry';
import { removeSocketFromRoutes } from './routeEdits';
import { createNextLabel, getLabelPrefix } from './socketLabels';
import { clampToPanel, CLEARANCE_MM, findFreeCenter, snapPoint } from './socketPositions';
import { createLabelPrefix, getPresetProperties } from './socketPresets';

/** Returns a socket with the next free label, at the top left corner of its panel. */
export function createSocket(
  device: CatalogueDevice,
  side: PanelSide,
  preset: SocketPreset,
): Socket {
  return {
    ...getPresetProperties(preset),
    id: createUuid(),
    deviceId: device.id,
    label: createNextLabel(device.sockets, createLabelPrefix(preset, side)),
    panel: side,
    x: 0,
    y: 0,
  };
}

/** Centres `socket` as near to `center` as the edges of `panel` allow. */
export function moveSocket(socket: Socket, panel: Panel, center: PointMm): Socket {
  const { xMm, yMm } = clampToPanel(center, getSocketFootprint(panel, socket), panel);
  return { ...socket, x: xMm / panel.widthMm, y: yMm / panel.heightMm };
}

/** Returns an unrouted copy to the right of `original`, or in free space when that is taken. */
export function copySocket(device: CatalogueDevice, original: Socket): Socket {
  const panel = getPanel(device, original.panel);
  const neighbors = listPanelSockets(device, panel.side);
  const footprint = getSocketFootprint(panel, original);
  const adjacentPoint = {
    xMm: footprint.xMm + footprint.widthMm + CLEARANCE_MM,
    yMm: footprint.yMm,
  };
  const snappedPoint = snapPoint(adjacentPoint, panel, neighbors, CLEARANCE_MM);
  const target = { ...footprint, ...clampToPanel(snappedPoint, footprint, panel) };
  const isFree = neighbors.every(
    (socket) => measureGapMm(target, getSocketFootprint(panel, socket)) >= 0,
  );
  const copy = {
    ...original,
    id: createUuid(),
    label: createNextLabel(device.sockets, getLabelPrefix(original.label)),
    passThrough: undefined,
    routerPortIndex: undefined,
  };
  return moveSocket(copy, panel, isFree ? target : findFreeCenter(device, panel.side, footprint));
}

export function addSockets(device: CustomDevice, sockets: readonly Socket[]): CustomDevice {
  return { ...device, sockets: [...device.sockets, ...sockets] };
}

export function replaceSocket(device: CustomDevice, socket: Socket): CustomDevice {
  return {
    ...device,
    sockets: device.sockets.map((candidate) => (candidate.id === socket.id ? socket : candidate)),
  };
}

export function reorderSocket(device: CustomDevice, socket: Socket, index: number): CustomDevice {
  const sockets = device.sockets.filter(({ id }) => id !== socket.id);
  sockets.splice(index, 0, socket);
  return { ...device, sockets };
}

export function removeSocket(device: CustomDevice, socketId: string): CustomDevice {
  const sockets = device.sockets.filter(({ id }) => id !== socketId);
  return removeSocketFromRoutes({ ...device, sockets }, socketId);
}
