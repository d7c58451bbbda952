import type { CatalogueDevice, InternalRoute, Panel } from '../../types/catalogue';
import type { PanelSide, Socket, SocketDirection } from '../../types/socket';
import { indexById } from '../collections/indexById';
import { listDuplicates } from '../collections/listDuplicates';
import {
  createFootprintIndex,
  measureEdgeMarginMm,
  measureGapMm,
  type Footprint,
} from '../drawing/footprint';
import { getSocketFootprint } from '../drawing/socketGeometry';
import { findConnectorType, findSignalType } from './cablingTypes';
import { listPanelSockets } from './listPanelSockets';
import { getRackPanelHeightMm, isRackPanel, RACK_PANEL_WIDTHS_MM } from './panelSize';
import { findTunnelRole } from './tunnelRoutes';

/** Connector sizes are nominal, and real panels pack some connectors more tightly. */
const SOCKET_TOLERANCE_MM = 1.5;
const PANEL_SIZE_TOLERANCE_MM = 1;

export type DeviceProblem =
  | { code: 'duplicate-panel-side' | 'panel-size-mismatch'; side: PanelSide }
  | {
      code:
        | 'duplicate-socket-id'
        | 'duplicate-socket-label'
        | 'socket-without-panel'
        | 'socket-outside-panel'
        | 'unknown-connector-type';
      socketId: string;
    }
  | { code: 'sockets-overlap'; socketId: string; otherSocketId: string }
  | { code: 'unsupported-signal'; socketId: string; signalTypeId: string }
  | { code: 'route-unknown-socket' | 'route-direction-mismatch'; routeId: string; socketId: string }
  | { code: 'route-without-sockets' | 'route-unknown-signal'; routeId: string };

function validateUniqueness({ panels, sockets }: CatalogueDevice): DeviceProblem[] {
  return [
    ...listDuplicates(panels, (panel) => panel.side).map(({ side }): DeviceProblem => ({
      code: 'duplicate-panel-side',
      side,
    })),
    ...listDuplicates(sockets, (socket) => socket.id).map(({ id }): DeviceProblem => ({
      code: 'duplicate-socket-id',
      socketId: id,
    })),
    ...listDuplicates(sockets, (socket) => socket.label).map(({ id }): DeviceProblem => ({
      code: 'duplicate-socket-label',
      socketId: id,
    })),
  ];
}

function validatePanelSize(device: CatalogueDevice, panel: Panel): DeviceProblem[] {
  if (!isRackPanel(device, panel.side)) {
    return [];
  }
  const excessesMm = [
    panel.widthMm - RACK_PANEL_WIDTHS_MM[device.widthFraction],
    panel.heightMm - getRackPanelHeightMm(device.rackUnits),
  ];
  // A half-width or third-width chassis stands on a tray and may be smaller than its slot.
  const errorsMm = device.widthFraction === 'full' ? excessesMm.map(Math.abs) : excessesMm;
  return Math.max(...errorsMm) > PANEL_SIZE_TOLERANCE_MM
    ? [{ code: 'panel-size-mismatch', side: panel.side }]
    : [];
}

function validateSocketPositions(device: CatalogueDevice, panel: Panel): DeviceProblem[] {
  const problems: DeviceProblem[] = [];
  const earlierSockets = createFootprintIndex<Footprint & { socketId: string }>();
  for (const socket of listPanelSockets(device, panel.side)) {
    const footprint = getSocketFootprint(panel, socket);
    if (measureEdgeMarginMm(footprint, panel) < -SOCKET_TOLERANCE_MM) {
      problems.push({ code: 'socket-outside-panel', socketId: socket.id });
    }
    const overlapped = earlierSockets
      .listOverlaps(footprint)
      .find((other) => measureGapMm(footprint, other) < -SOCKET_TOLERANCE_MM);
    if (overlapped) {
      problems.push({
        code: 'sockets-overlap',
        socketId: socket.id,
        otherSocketId: overlapped.socketId,
      });
    }
    earlierSockets.insertItem({ ...footprint, socketId: socket.id });
  }
  return problems;
}

function validateSocket(device: CatalogueDevice, socket: Socket): DeviceProblem[] {
  if (!device.panels.some((panel) => panel.side === socket.panel)) {
    return [{ code: 'socket-without-panel', socketId: socket.id }];
  }
  const connectorType = findConnectorType(socket.connectorTypeId);
  if (!connectorType) {
    return [{ code: 'unknown-connector-type', socketId: socket.id }];
  }
  const modeSignalTypeIds = (socket.socketModes ?? []).flatMap((mode) => mode.signalTypeIds ?? []);
  return [...new Set([...socket.signalTypeIds, ...modeSignalTypeIds])]
    .filter((signalTypeId) => !connectorType.signalTypeIds.includes(signalTypeId))
    .map((signalTypeId) => ({ code: 'unsupported-signal', socketId: socket.id, signalTypeId }));
}

function validateRoute(
  device: CatalogueDevice,
  route: InternalRoute,
  socketsById: ReadonlyMap<string, Socket>,
): DeviceProblem[] {
  const routeId = route.id;
  const validateEnds = (
    socketIds: readonly string[],
    invalidDirection?: SocketDirection,
  ): DeviceProblem[] =>
    socketIds.flatMap((socketId): DeviceProblem[] => {
      const socket = socketsById.get(socketId);
      if (!socket) {
        return [{ code: 'route-unknown-socket', routeId, socketId }];
      }
      return socket.direction === invalidDirection
        ? [{ code: 'route-direction-mismatch', routeId, socketId }]
        : [];
    });

  // Control data can travel against the direction of its link, as infrared does over HDBaseT.
  const tunnelRole = findTunnelRole(device, route);
  const problems = [
    ...validateEnds(route.fromSocketIds, tunnelRole === 'receive' ? undefined : 'out'),
    ...validateEnds(route.toSocketIds, tunnelRole === 'send' ? undefined : 'in'),
    ...validateEnds(route.breakSocketIds ?? []),
  ];
  if (route.fromSocketIds.length === 0 || route.toSocketIds.length === 0) {
    problems.push({ code: 'route-without-sockets', routeId });
  }
  if (route.outSignalTypeId !== undefined && !findSignalType(route.outSignalTypeId)) {
    problems.push({ code: 'route-unknown-signal', routeId });
  }
  return problems;
}

/** Returns the inconsistencies of a bundled or custom device; a valid device has none. */
export function validateDevice(device: CatalogueDevice): DeviceProblem[] {
  const socketsById = indexById(device.sockets);
  return [
    ...validateUniqueness(device),
    ...device.panels.flatMap((panel) => validatePanelSize(device, panel)),
    ...device.sockets.flatMap((socket) => validateSocket(device, socket)),
    ...device.panels.flatMap((panel) => validateSocketPositions(device, panel)),
    ...device.routes.flatMap((route) => validateRoute(device, route, socketsById)),
  ];
}
