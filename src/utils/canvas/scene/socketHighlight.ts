import type { VisibleSocket } from '../../../types/canvas';
import type { PathShape } from '../../../types/drawing';
import type { Highlight } from '../../../types/scene';
import { groupBy } from '../../collections/groupBy';
import { formatPathData, transformContour } from '../../drawing/contour';
import { drawSockets } from '../../drawing/drawSockets';
import { createSilhouette } from '../../drawing/footprint';
import { mergeFills } from '../../drawing/mergeFills';
import { MATERIAL_COLORS } from '../../drawing/panelColors';
import { getCableWidthMm } from './drawCables';

const RING_MARGIN_MM = 0.8;
const RING_WIDTH_RATIO = 0.6;
const GLOW_WIDTH_RATIO = 1.9;
const DIMMED_RING_OPACITY = 0.55;
export const GLOW_OPACITY = 0.25;
/** Beyond either limit, a lit socket is a plain disc instead of its connector. */
const MIN_CONNECTOR_POINTS_PER_MM = 0.5;
const MAX_CONNECTOR_COUNT = 200;

export interface LitSocket {
  socket: VisibleSocket;
  ringColor: string;
  /** A socket that only a warning applies to has a ring, but its connector stays dimmed. */
  isRingOnly?: boolean;
}

function formatSilhouettes(litSockets: readonly LitSocket[]): string {
  return formatPathData(litSockets.map(({ socket }) => createSilhouette(socket, RING_MARGIN_MM)));
}

function drawConnectors(litSockets: readonly LitSocket[], pointsPerMm: number): PathShape[] {
  if (litSockets.length === 0) return [];
  const pathData = formatSilhouettes(litSockets);
  if (pointsPerMm < MIN_CONNECTOR_POINTS_PER_MM || litSockets.length > MAX_CONNECTOR_COUNT) {
    return [{ pathData, fillColor: MATERIAL_COLORS.brightMetal }];
  }
  const fills = litSockets.flatMap(({ socket: { node, panelLayout } }) => {
    const { panel, rect } = panelLayout;
    return drawSockets(panel, [node.socket]).map((fill) => ({
      ...fill,
      contours: fill.contours.map((contour) => transformContour(contour, rect.xMm, rect.yMm)),
    }));
  });
  return [{ pathData, fillColor: MATERIAL_COLORS.plastic }, ...mergeFills(fills)];
}

function drawRings(
  litSockets: readonly LitSocket[],
  strokeWidthMm: number,
  strokeOpacity: number,
): PathShape[] {
  return Array.from(
    groupBy(litSockets, ({ ringColor }) => ringColor),
    ([strokeColor, group]) => ({
      pathData: formatSilhouettes(group),
      strokeColor,
      strokeWidthMm,
      strokeOpacity,
    }),
  );
}

function drawLitSockets(litSockets: readonly LitSocket[], pointsPerMm: number): PathShape[] {
  const widthMm = getCableWidthMm(pointsPerMm);
  const brightSockets = litSockets.filter(({ isRingOnly }) => !isRingOnly);
  const dimmedSockets = litSockets.filter(({ isRingOnly }) => isRingOnly);
  return [
    ...drawRings(dimmedSockets, widthMm * RING_WIDTH_RATIO, DIMMED_RING_OPACITY),
    ...drawRings(brightSockets, widthMm * GLOW_WIDTH_RATIO, GLOW_OPACITY),
    ...drawConnectors(brightSockets, pointsPerMm),
    ...drawRings(brightSockets, widthMm * RING_WIDTH_RATIO, 1),
  ];
}

/** Returns the highlight of a cable drag: only the given sockets stay lit. */
export function createSocketHighlight(
  litSockets: readonly LitSocket[],
  pointsPerMm: number,
): Highlight {
  return {
    backgroundPaths: [],
    panels: [],
    foregroundPaths: drawLitSockets(litSockets, pointsPerMm),
    litKeys: new Set(litSockets.map(({ socket }) => socket.node.key)),
    tags: [],
  };
}
