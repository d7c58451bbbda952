import type { PointMm } from '../../types/drawing';
import { containsPoint, expandRect } from '../../utils/canvas/rects';
import { listPanelSockets } from '../../utils/catalogue/listPanelSockets';
import { createRouteDraft, toggleRouteSocket } from '../../utils/deviceEditor/routeDraft';
import { findSocketAt, getPanelRect, snapPoint } from '../../utils/deviceEditor/socketPositions';
import { deselectSocket, showSocket } from './draftCommands';
import { type EditorStore, selectPanel } from './editorStore';
import { placeSocket } from './socketCommands';
import { startRoute, updateRoute, updateRow } from './toolCommands';

/** In points from a socket's edge. It is small, so that a tap beside a socket places the next one. */
export const SOCKET_HIT_DISTANCE = 10;
/** In points. */
export const SNAP_DISTANCE = 6;

/** Selects or places a socket, moves the new row, or adds a socket to a route, as the step requires. */
export function tapPanel(editor: EditorStore, point: PointMm, pointsPerMm: number): void {
  const { device, step, tool } = editor.getState();
  const panel = selectPanel(editor.getState());
  const hitDistanceMm = SOCKET_HIT_DISTANCE / pointsPerMm;
  const socket = findSocketAt(device, panel, point, hitDistanceMm);
  const isOnPanel = containsPoint(expandRect(getPanelRect(panel), hitDistanceMm), point);
  const neighbors = listPanelSockets(device, panel.side);
  const snappedPoint = snapPoint(point, panel, neighbors, SNAP_DISTANCE / pointsPerMm);

  if (tool?.kind === 'row') {
    if (isOnPanel) updateRow(editor, { origin: snappedPoint });
  } else if (tool?.kind === 'route') {
    if (socket) updateRoute(editor, toggleRouteSocket(tool.route, socket, tool.bidirectionalEnd));
  } else if (step === 'routes') {
    if (socket) {
      startRoute(editor, toggleRouteSocket(createRouteDraft(device), socket, 'fromSocketIds'));
    }
  } else if (socket) {
    showSocket(editor, socket);
  } else if (step === 'sockets' && isOnPanel) {
    placeSocket(editor, snappedPoint);
  } else {
    deselectSocket(editor);
  }
}
