import type { SignalFamily } from '../../types/cabling';
import type { VisibleSocket } from '../../types/canvas';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { ConnectionCheck } from '../../types/rules';
import type { CanvasPalette, Highlight, RenderFrame } from '../../types/scene';
import { getMoveOptions } from '../cables/planConnection';
import { memoizeByObject } from '../collections/memoize';
import { memoizeByPair } from '../collections/memoizePair';
import { getSocketFamily } from '../graph/socketSignals';
import { listMatingCableTypes } from '../rules/cableMating';
import { checkConnection } from '../rules/checkConnection';
import { listSocketsInRegion } from './hitTesting';
import { layoutCanvas } from './layoutCanvas';
import type { DragSubject } from './resolveDrag';
import type { SceneInput } from './scene/createScene';
import { createSocketHighlight, type LitSocket } from './scene/socketHighlight';

/** With more sockets in a frame, those in its off-screen margin are not checked. */
const MAX_CHECKED_SOCKET_COUNT = 500;

export type CableDragSubject = Extract<DragSubject, { kind: 'cable' }>;

const getTargetChecker = memoizeByPair(
  (graph: SetupGraph, { origin, movedCable }: CableDragSubject) =>
    memoizeByObject((target: SocketNode): ConnectionCheck =>
      checkConnection(graph, origin.node, target, getMoveOptions(movedCable)),
    ),
);

/** Checks a release on `target`, once for each drag. */
export function checkDragTarget(
  graph: SetupGraph,
  subject: CableDragSubject,
  target: SocketNode,
): ConnectionCheck {
  return getTargetChecker(graph, subject)(target);
}

/** Returns undefined when `target` refuses the cable. Most do so because no cable type mates. */
export function findAcceptingCheck(
  graph: SetupGraph,
  subject: CableDragSubject,
  target: SocketNode,
): ConnectionCheck | undefined {
  if (listMatingCableTypes(subject.origin.node, target).length === 0) return undefined;
  const check = checkDragTarget(graph, subject, target);
  return check.status === 'error' ? undefined : check;
}

export function getOriginFamily({ origin }: CableDragSubject): SignalFamily {
  return getSocketFamily(origin.node.socket);
}

function listCheckedSockets(graph: SetupGraph, frame: RenderFrame): readonly VisibleSocket[] {
  const layout = layoutCanvas(graph);
  const frameSockets = listSocketsInRegion(layout, frame.region);
  return frameSockets.length <= MAX_CHECKED_SOCKET_COUNT
    ? frameSockets
    : listSocketsInRegion(layout, frame.visibleRegion);
}

export function hasAcceptingSocket(
  graph: SetupGraph,
  subject: CableDragSubject,
  frame: RenderFrame,
): boolean {
  return listCheckedSockets(graph, frame).some(
    ({ node }) => node.key !== subject.origin.node.key && findAcceptingCheck(graph, subject, node),
  );
}

/** Returns the drag's origin and the sockets in `frame` that accept the cable. */
export function listLitSockets(
  graph: SetupGraph,
  subject: CableDragSubject,
  frame: RenderFrame,
  colors: CanvasPalette['cable'],
): LitSocket[] {
  return listCheckedSockets(graph, frame).flatMap((socket): LitSocket[] => {
    if (socket.node.key === subject.origin.node.key) {
      return [{ socket, ringColor: colors[getOriginFamily(subject)] }];
    }
    const check = findAcceptingCheck(graph, subject, socket.node);
    if (check?.status === 'warning')
      return [{ socket, ringColor: colors.warning, isRingOnly: true }];
    return check ? [{ socket, ringColor: colors[check.family] }] : [];
  });
}

const getHighlighter = memoizeByPair(({ frame, palette }: SceneInput, graph: SetupGraph) =>
  memoizeByObject((subject: CableDragSubject): Highlight =>
    createSocketHighlight(listLitSockets(graph, subject, frame, palette.cable), frame.pointsPerMm),
  ),
);

/** The result is cached for as long as `sceneInput` is shown. */
export function getDragHighlight(
  graph: SetupGraph,
  sceneInput: SceneInput,
  subject: CableDragSubject,
): Highlight {
  return getHighlighter(sceneInput, graph)(subject);
}
