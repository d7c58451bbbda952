import type { CableLayout } from '../../types/canvas';
import type { PointMm } from '../../types/drawing';
import type { Selection } from '../../types/workspace';
import { getSocketRef } from '../graph/socketNodes';
import { findCableAt, findDeviceAt, findSocketAt, TOUCH_RADIUS } from './hitTesting';
import type { CanvasLayout } from './layoutCanvas';

/** Below this scale, neighbouring BNC sockets are closer together than a finger can tell apart. */
const MIN_SOCKET_TAP_POINTS_PER_MM = 0.9;
/** Where targets compete, one within this many points of the tap takes precedence. */
const PRECISE_RADIUS = 7;

type TapResult = Selection | { kind: 'zoom' } | { kind: 'background' };

/** Decides what a tap at `point` means. `cables` are those drawn above the panels. */
export function resolveTap(
  layout: CanvasLayout,
  cables: readonly CableLayout[],
  point: PointMm,
  pointsPerMm: number,
): TapResult {
  const touchRadiusMm = TOUCH_RADIUS / pointsPerMm;
  const preciseRadiusMm = PRECISE_RADIUS / pointsPerMm;
  const canHitSockets = pointsPerMm >= MIN_SOCKET_TAP_POINTS_PER_MM;

  const preciseSocket = findSocketAt(layout, point, preciseRadiusMm);
  if (preciseSocket && !canHitSockets) return { kind: 'zoom' };

  const device = findDeviceAt(layout, point, touchRadiusMm);
  const cable = findCableAt(cables, point, device ? preciseRadiusMm : touchRadiusMm);
  if (cable && !preciseSocket) return { kind: 'cable', cableId: cable.cable.id };

  const socket = canHitSockets ? findSocketAt(layout, point, touchRadiusMm) : undefined;
  if (socket) return { kind: 'socket', socketRef: getSocketRef(socket.node) };
  return device ? { kind: 'device', instanceId: device.instance.id } : { kind: 'background' };
}
