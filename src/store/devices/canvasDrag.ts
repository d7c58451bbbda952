import type { ScreenPoint, SocketAnchor, Viewport } from '../../types/canvas';
import type { PointMm } from '../../types/drawing';
import { type ConnectionPlan, getMoveOptions } from '../../utils/cables/planConnection';
import type { CableDragSubject } from '../../utils/canvas/cableDrag';
import { findSocketAt, TOUCH_RADIUS } from '../../utils/canvas/hitTesting';
import { layoutCanvas } from '../../utils/canvas/layoutCanvas';
import { measureDistanceMm } from '../../utils/canvas/rects';
import {
  type DragSubject,
  findHandleSubject,
  findPressSubject,
} from '../../utils/canvas/resolveDrag';
import { convertToCanvas } from '../../utils/canvas/viewport';
import {
  findSocketNode,
  getFarSocketRef,
  getSocketRef,
  isSameSocket,
} from '../../utils/graph/socketNodes';
import { connectSockets } from '../cables/cableCommands';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import { openInspector, updateWorkspace } from '../core/workspaceCommands';
import { updateInstance } from './deviceCommands';

const GRID_STEP_MM = 5;

export interface CanvasDrag {
  subject: DragSubject;
  startScreenPoint: ScreenPoint;
  startPoint: PointMm;
  /** The socket that the preview describes, and that a release therefore connects or refuses. */
  target?: SocketAnchor;
}

export interface ConnectionResult extends ConnectionPlan {
  movedCableId?: string;
}

interface DragStart {
  screenPoint: ScreenPoint;
  viewport: Viewport;
  /** True for a finger that moved on the selection without a long press. */
  isOnHandle: boolean;
}

/** Returns undefined when there is nothing to drag at the point. */
export function startDrag(
  store: AppStore,
  { screenPoint, viewport, isOnHandle }: DragStart,
): CanvasDrag | undefined {
  const layout = layoutCanvas(getOpenGraph(store));
  const { selection } = store.getState().workspace;
  const startPoint = convertToCanvas(screenPoint, viewport);
  const findSubject = isOnHandle ? findHandleSubject : findPressSubject;
  const subject = findSubject({ layout, selection, pointsPerMm: viewport.pointsPerMm }, startPoint);
  if (!subject) return undefined;
  store.services.triggerHaptic('impact');
  return { subject, startScreenPoint: screenPoint, startPoint };
}

/** Returns `drag` itself unless its target changes. The nearest socket is the target, valid or not. */
export function moveDrag(
  store: AppStore,
  drag: CanvasDrag,
  point: PointMm,
  pointsPerMm: number,
): CanvasDrag {
  if (drag.subject.kind !== 'cable') return drag;
  const socket = findSocketAt(layoutCanvas(getOpenGraph(store)), point, TOUCH_RADIUS / pointsPerMm);
  const target = socket?.node.key === drag.subject.origin.node.key ? undefined : socket;
  if (target === drag.target) return drag;
  if (target) store.services.triggerHaptic('selection');
  return { ...drag, target };
}

function dropCable(
  store: AppStore,
  subject: CableDragSubject,
  target: SocketAnchor,
): ConnectionResult | undefined {
  const { origin, movedCable } = subject;
  const graph = getOpenGraph(store);
  const originRef = getSocketRef(origin.node);
  const targetRef = getSocketRef(target.node);
  // A sync can delete either device during the drag.
  if (!findSocketNode(graph, originRef) || !findSocketNode(graph, targetRef)) return undefined;
  if (movedCable && isSameSocket(getFarSocketRef(movedCable, originRef), targetRef)) {
    return undefined;
  }

  const plan = connectSockets(store, originRef, targetRef, getMoveOptions(movedCable));
  store.services.triggerHaptic(plan.cable ? 'success' : 'error');
  // An earlier selection would dim the new cable.
  if (!movedCable) updateWorkspace(store, { selection: undefined, highlightedCableIds: undefined });
  return { ...plan, movedCableId: movedCable?.id };
}

/** Releases `drag` at `point`. Returns the outcome when a cable was released on a socket. */
export function finishDrag(
  store: AppStore,
  { subject, startPoint, target }: CanvasDrag,
  point: PointMm,
): ConnectionResult | undefined {
  if (subject.kind === 'cable') return target && dropCable(store, subject, target);

  const { id, canvasXMm, canvasYMm } = subject.device.instance;
  const snapToGrid = (valueMm: number): number => Math.round(valueMm / GRID_STEP_MM) * GRID_STEP_MM;
  if (measureDistanceMm(startPoint, point) < GRID_STEP_MM / 2) {
    openInspector(store, { kind: 'device', instanceId: id });
  } else {
    updateInstance(store, id, {
      canvasXMm: snapToGrid(canvasXMm + point.xMm - startPoint.xMm),
      canvasYMm: snapToGrid(canvasYMm + point.yMm - startPoint.yMm),
    });
  }
  return undefined;
}
