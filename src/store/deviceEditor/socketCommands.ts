import type { UsageConflict } from '../../types/deviceEditor';
import type { PointMm } from '../../types/drawing';
import type { Socket } from '../../types/socket';
import { getPanel } from '../../utils/catalogue/getPanel';
import {
  addSockets,
  copySocket,
  createSocket,
  moveSocket,
  removeSocket,
  replaceSocket,
} from '../../utils/deviceEditor/socketEdits';
import { findFreeCenter } from '../../utils/deviceEditor/socketPositions';
import { getSocketFootprint } from '../../utils/drawing/socketGeometry';
import type { AppStore } from '../core/createAppStore';
import { readCableConflicts } from './customDeviceCommands';
import { editDraft, showSocket } from './draftCommands';
import { type EditorStore, selectPanel } from './editorStore';

function addAndShowSocket(editor: EditorStore, socket: Socket): void {
  editDraft(editor, (device) => addSockets(device, [socket]));
  showSocket(editor, socket);
}

/** Adds a socket of the current preset at `center`, or else in free space. */
export function placeSocket(editor: EditorStore, center?: PointMm): void {
  const { device, preset } = editor.getState();
  const panel = selectPanel(editor.getState());
  const socket = createSocket(device, panel.side, preset);
  const target = center ?? findFreeCenter(device, panel.side, getSocketFootprint(panel, socket));
  addAndShowSocket(editor, moveSocket(socket, panel, target));
}

export function duplicateSocket(editor: EditorStore, socket: Socket): void {
  addAndShowSocket(editor, copySocket(editor.getState().device, socket));
}

/** Ignores a `socketId` that has been deleted, and an `edit` that returns its argument. */
export function editSocket(
  editor: EditorStore,
  socketId: string,
  edit: (socket: Socket) => Socket,
): void {
  const socket = editor.getState().device.sockets.find(({ id }) => id === socketId);
  if (!socket) return;
  const editedSocket = edit(socket);
  if (editedSocket !== socket) editDraft(editor, (device) => replaceSocket(device, editedSocket));
}

export function moveSocketTo(editor: EditorStore, socketId: string, center: PointMm): void {
  const { device } = editor.getState();
  editSocket(editor, socketId, (socket) =>
    moveSocket(socket, getPanel(device, socket.panel), center),
  );
}

export function rotateSocket(editor: EditorStore, socketId: string): void {
  editSocket(editor, socketId, (socket) => ({
    ...socket,
    rotationDeg: ((socket.rotationDeg ?? 0) + 90) % 360,
  }));
}

/** Removes the socket from the draft, unless the result lists cables that are plugged into it. */
export async function deleteSocket(
  store: AppStore,
  editor: EditorStore,
  socketId: string,
): Promise<UsageConflict[]> {
  const conflicts = await readCableConflicts(
    store,
    removeSocket(editor.getState().device, socketId),
  );
  if (conflicts.length === 0) editDraft(editor, (device) => removeSocket(device, socketId));
  return conflicts;
}
