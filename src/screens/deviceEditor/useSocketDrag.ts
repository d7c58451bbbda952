import { useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { ItemDrag } from '../../component/canvas/useCanvasGestures';
import { useAppStore } from '../../store/core/storeContext';
import { showSocket } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectPanel, selectSocket } from '../../store/deviceEditor/editorStore';
import { moveSocketTo } from '../../store/deviceEditor/socketCommands';
import { SNAP_DISTANCE, SOCKET_HIT_DISTANCE } from '../../store/deviceEditor/tapPanel';
import type { ScreenPoint, Viewport } from '../../types/canvas';
import type { PointMm } from '../../types/drawing';
import type { Socket } from '../../types/socket';
import { expandRect } from '../../utils/canvas/rects';
import { convertToCanvas } from '../../utils/canvas/viewport';
import { listPanelSockets } from '../../utils/catalogue/listPanelSockets';
import {
  clampToPanel,
  findSocketAt,
  type SnappedPoint,
  snapPoint,
} from '../../utils/deviceEditor/socketPositions';
import {
  getSocketCenterMm,
  getSocketFootprint,
  getSocketRectMm,
} from '../../utils/drawing/socketGeometry';

/** Makes the smallest connector a full touch target at the scale of a selected socket. */
const HANDLE_MARGIN_MM = 9;

export interface SocketDrag {
  socket: Socket;
  /** From the finger to the socket's centre. */
  grabOffset: PointMm;
  center: SnappedPoint;
}

/** The selected socket follows one finger; any other does after a long press. */
export function useSocketDrag(): { itemDrag: ItemDrag; drag: SocketDrag | undefined } {
  const { services } = useAppStore();
  const editor = useEditor();
  const panel = useEditorState(selectPanel);
  const selectedSocket = useEditorState(selectSocket);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const isActive = useSharedValue(false);
  const [drag, setDrag] = useState<SocketDrag>();
  // Start, move and end can follow each other without a render in between.
  const latestDrag = useRef<SocketDrag>(undefined);

  const itemDrag = useMemo((): ItemDrag => {
    function updateDrag(nextDrag: SocketDrag | undefined): void {
      latestDrag.current = nextDrag;
      setDrag(nextDrag);
    }

    function startDrag(screenPoint: ScreenPoint, viewport: Viewport, isOnHandle: boolean): void {
      const { device, step, tool } = editor.getState();
      const point = convertToCanvas(screenPoint, viewport);
      const socket = isOnHandle
        ? selectedSocket
        : findSocketAt(device, panel, point, SOCKET_HIT_DISTANCE / viewport.pointsPerMm);
      if (!socket || tool || step !== 'sockets') {
        isActive.set(false);
        return;
      }
      services.triggerHaptic('impact');
      const { xMm, yMm } = getSocketCenterMm(panel, socket);
      const grabOffset = { xMm: xMm - point.xMm, yMm: yMm - point.yMm };
      updateDrag({
        socket,
        grabOffset,
        center: { xMm, yMm, isSnappedX: false, isSnappedY: false },
      });
    }

    function moveDrag(screenPoint: ScreenPoint, viewport: Viewport): void {
      if (!latestDrag.current) return;
      const { socket, grabOffset } = latestDrag.current;
      const { xMm, yMm } = convertToCanvas(screenPoint, viewport);
      const point = { xMm: xMm + grabOffset.xMm, yMm: yMm + grabOffset.yMm };
      const sockets = listPanelSockets(editor.getState().device, panel.side);
      const center = snapPoint(
        clampToPanel(point, getSocketFootprint(panel, socket), panel),
        panel,
        sockets.filter(({ id }) => id !== socket.id),
        SNAP_DISTANCE / viewport.pointsPerMm,
      );
      updateDrag({ socket, grabOffset, center });
    }

    function endDrag(isCancelled: boolean): void {
      const endedDrag = latestDrag.current;
      updateDrag(undefined);
      if (!endedDrag || isCancelled) return;
      moveSocketTo(editor, endedDrag.socket.id, endedDrag.center);
      showSocket(editor, endedDrag.socket);
    }

    const handleRects = selectedSocket
      ? [expandRect(getSocketRectMm(panel, selectedSocket), HANDLE_MARGIN_MM)]
      : [];
    return { pointer, isActive, handleRects, onStart: startDrag, onMove: moveDrag, onEnd: endDrag };
  }, [editor, services, panel, selectedSocket, pointer, isActive]);

  return { itemDrag, drag };
}
