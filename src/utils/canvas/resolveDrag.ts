import type { DeviceLayout, SocketAnchor } from '../../types/canvas';
import type { PointMm, RectMm } from '../../types/drawing';
import type { Cable } from '../../types/records';
import type { Selection } from '../../types/workspace';
import { memoizeByObject } from '../collections/memoize';
import { findDeviceAt, findSocketAt, TOUCH_RADIUS } from './hitTesting';
import type { CanvasLayout } from './layoutCanvas';
import { containsPoint, createSquare, expandRect, measureDistanceMm } from './rects';
import { getMinPointsPerMm } from './scene/scenePanels';

/** Keeps the space between the devices of an overview free for panning. */
const MAX_DEVICE_MARGIN_MM = 30;

export type DragSubject =
  | { kind: 'device'; device: DeviceLayout }
  /** `origin` is the end that stays plugged in. */
  | { kind: 'cable'; origin: SocketAnchor; movedCable?: Cable };

interface DragContext {
  layout: CanvasLayout;
  selection: Selection | undefined;
  pointsPerMm: number;
}

/** One subject for each socket, so that a drag reuses what was prepared during its long press. */
const getNewCableSubject = memoizeByObject((origin: SocketAnchor): DragSubject => ({
  kind: 'cable',
  origin,
}));

function getDeviceMarginMm(pointsPerMm: number): number {
  return Math.min(TOUCH_RADIUS / pointsPerMm, MAX_DEVICE_MARGIN_MM);
}

/** Returns where a finger drags without a long press: the selected device, or its cable's ends. */
export function listHandleRects({ layout, selection, pointsPerMm }: DragContext): RectMm[] {
  if (selection?.kind === 'device') {
    const device = layout.devicesById.get(selection.instanceId);
    return device ? [expandRect(device.bounds, getDeviceMarginMm(pointsPerMm))] : [];
  }
  const cable = selection?.kind === 'cable' && layout.cablesById.get(selection.cableId);
  const ends = cable ? [cable.from, cable.to] : [];
  return ends.map((end) => createSquare(end, TOUCH_RADIUS / pointsPerMm));
}

/** Returns what a drag from one of `listHandleRects` moves. */
export function findHandleSubject(context: DragContext, point: PointMm): DragSubject | undefined {
  const { layout, selection } = context;
  if (!listHandleRects(context).some((rect) => containsPoint(rect, point))) return undefined;
  if (selection?.kind === 'device') {
    const device = layout.devicesById.get(selection.instanceId);
    return device && { kind: 'device', device };
  }
  const cable = selection?.kind === 'cable' && layout.cablesById.get(selection.cableId);
  if (!cable) return undefined;
  const isSourceNearer = measureDistanceMm(cable.from, point) < measureDistanceMm(cable.to, point);
  return { kind: 'cable', origin: isSourceNearer ? cable.to : cable.from, movedCable: cable.cable };
}

/** Returns what a long press or a mouse drag at `point` moves: a cable's end, a new cable or a device. */
export function findPressSubject(context: DragContext, point: PointMm): DragSubject | undefined {
  const { layout, pointsPerMm } = context;
  const socket =
    pointsPerMm >= getMinPointsPerMm('connectors', layout)
      ? findSocketAt(layout, point, TOUCH_RADIUS / pointsPerMm)
      : undefined;

  // A handle also covers the neighbouring sockets, from which a press starts a new cable.
  const handleSubject = findHandleSubject(context, point);
  if (handleSubject?.kind === 'cable') {
    const cable = layout.cablesById.get(handleSubject.movedCable?.id ?? '');
    if (!socket || [cable?.from.node, cable?.to.node].includes(socket.node)) return handleSubject;
  }
  if (socket) return getNewCableSubject(socket);
  const device = findDeviceAt(layout, point, getDeviceMarginMm(pointsPerMm));
  return device && { kind: 'device', device };
}
