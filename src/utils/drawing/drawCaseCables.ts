import type { Curve, SocketAnchor } from '../../types/canvas';
import type { Drawing, PointMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { CaseLayout } from '../../types/rack';
import type { Cable } from '../../types/records';
import type { CanvasPalette } from '../../types/scene';
import { createCableCurve, createCurvePathData, createLinePathData } from '../canvas/cableCurves';
import { containsPoint, intersectsRect } from '../canvas/rects';
import { createCablePathData, strokeCables } from '../canvas/scene/drawCables';
import { groupBy } from '../collections/groupBy';
import { getSocketKey, listSocketNodes } from '../graph/socketNodes';
import { RAIL_WIDTH_MM, SIDE_WALL_MM } from '../rack/caseGeometry';
import { checkCable } from '../rules/checkConnection';
import { createCircle, formatPathData } from './contour';
import { getSocketCenterMm } from './socketGeometry';

const CABLE_WIDTH_MM = 2.4;
const PLUG_DIAMETER_MM = 9;
const EXIT_SAG_MM = 26;

type CableColors = CanvasPalette['cable'];

/** Returns the cabled sockets that show and that no later item covers, by socket key. */
function collectAnchors(graph: SetupGraph, { items }: CaseLayout): Map<string, SocketAnchor> {
  const anchors = new Map<string, SocketAnchor>();
  items.forEach((item, index) => {
    if (item.kind !== 'device' || !item.visiblePanel) return;
    const { panel, rect } = item.visiblePanel;
    const coveringItems = items
      .slice(index + 1)
      .filter((other) => intersectsRect(other.rect, rect));
    for (const node of listSocketNodes(graph, item.instance)) {
      if (node.socket.panel !== panel.side || !graph.cablesBySocketKey.has(node.key)) continue;
      const center = getSocketCenterMm(rect, node.socket);
      const anchor = {
        node,
        isHidden: false,
        xMm: rect.xMm + center.xMm,
        yMm: rect.yMm + center.yMm,
      };
      if (!coveringItems.some((other) => containsPoint(other.rect, anchor))) {
        anchors.set(node.key, anchor);
      }
    }
  });
  return anchors;
}

/** The cable hangs as on the wiring canvas, but no lower than the floor of the case. */
function createInnerPathData(from: SocketAnchor, to: SocketAnchor, layout: CaseLayout): string {
  const [start, first, second, end] = createCableCurve(from, to);
  const limitSag = ({ xMm, yMm }: PointMm): PointMm => ({
    xMm,
    yMm: Math.min(yMm, layout.heightMm),
  });
  return createCablePathData([start, limitSag(first), limitSag(second), end]);
}

/** A cable whose other end does not show runs to the nearer rail, and up it to the top of the case. */
function createExitPathData(anchor: SocketAnchor, { widthMm }: CaseLayout): string {
  const railXMm = anchor.xMm < widthMm / 2 ? SIDE_WALL_MM : widthMm - SIDE_WALL_MM - RAIL_WIDTH_MM;
  // Each socket column gets its own lane on the rail, so that a loom shows all of its colours.
  const laneXMm = railXMm + (anchor.xMm % RAIL_WIDTH_MM);
  const sagYMm = anchor.yMm + EXIT_SAG_MM;
  const laneStart = { xMm: laneXMm, yMm: anchor.yMm - EXIT_SAG_MM };
  const curve: Curve = [
    anchor,
    { xMm: anchor.xMm, yMm: sagYMm },
    { xMm: laneXMm, yMm: sagYMm + EXIT_SAG_MM },
    laneStart,
  ];
  return (
    formatPathData([createCircle(PLUG_DIAMETER_MM, anchor.xMm, anchor.yMm)]) +
    createCurvePathData(curve) +
    createLinePathData(laneStart, { xMm: laneXMm, yMm: 0 })
  );
}

function getCableColor(graph: SetupGraph, cable: Cable, colors: CableColors): string {
  const check = checkCable(graph, cable);
  return !check || check.status === 'error' ? colors.error : colors[check.family];
}

/** Draws every cable that has a visible socket in `layout`, merged into two paths a colour. */
export function drawCaseCables(
  graph: SetupGraph,
  layout: CaseLayout,
  colors: CableColors,
): Drawing {
  const anchors = collectAnchors(graph, layout);
  const cables = new Set(
    [...anchors.keys()].flatMap((key) => graph.cablesBySocketKey.get(key) ?? []),
  );

  function createPathData(cable: Cable): string {
    const from = anchors.get(getSocketKey(cable.fromSocketRef));
    const to = anchors.get(getSocketKey(cable.toSocketRef));
    if (from && to) return createInnerPathData(from, to, layout);
    const anchor = from ?? to;
    return anchor ? createExitPathData(anchor, layout) : '';
  }

  const paths = [...groupBy(cables, (cable) => getCableColor(graph, cable, colors))].flatMap(
    ([color, group]) =>
      strokeCables(group.map(createPathData).join(''), CABLE_WIDTH_MM, color, colors.outline),
  );
  return { widthMm: layout.widthMm, heightMm: layout.heightMm, paths, texts: [] };
}
