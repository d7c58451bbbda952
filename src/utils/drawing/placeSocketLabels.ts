import type { Panel } from '../../types/catalogue';
import type { TextShape } from '../../types/drawing';
import type { Socket } from '../../types/socket';
import { groupBy } from '../collections/groupBy';
import {
  createFootprintIndex,
  measureEdgeMarginMm,
  type Footprint,
  type FootprintIndex,
} from './footprint';
import { getLabelStem, listLabelVariants, type LabelLines } from './labelVariants';
import { measurePanelTextMm } from './measurePanelText';
import { getSocketFootprint } from './socketGeometry';

export const MAX_LABEL_FONT_SIZE_MM = 2.8;
const FONT_SIZES_MM = [MAX_LABEL_FONT_SIZE_MM, 2.3, 1.9];
const POSITIONS = ['below', 'above', 'left', 'right', 'aboveLeft'] as const;
type Position = (typeof POSITIONS)[number];

const SOCKET_GAP_MM = 0.5;
const HORIZONTAL_PADDING_MM = 0.9;
const MAX_LABEL_WIDTH_MM = 60;

interface LabelTarget {
  socket: Socket;
  footprint: Footprint;
  variants: LabelLines[];
  /** The socket's share of its row; a wider label would take the space of a neighbour's. */
  maxWidthMm: number;
}

interface Label extends Footprint {
  socketId: string;
  lines: LabelLines;
  fontSizeMm: number;
}

interface LabelStyle {
  variantIndex: number;
  fontSizeMm: number;
}

type FreeSpaceTest = (label: Label) => boolean;

function measureRowShareMm(footprint: Footprint, socketIndex: FootprintIndex<Footprint>): number {
  const row = { ...footprint, widthMm: 2 * MAX_LABEL_WIDTH_MM, isRound: false };
  const sharesMm = socketIndex
    .listOverlaps(row)
    .filter((neighbor) => Math.abs(neighbor.xMm - footprint.xMm) > footprint.widthMm / 2)
    .map(
      (neighbor) =>
        Math.abs(neighbor.xMm - footprint.xMm) + (footprint.widthMm - neighbor.widthMm) / 2,
    );
  return Math.min(MAX_LABEL_WIDTH_MM, ...sharesMm);
}

function createLabel(
  { socket, footprint, variants }: LabelTarget,
  { variantIndex, fontSizeMm }: LabelStyle,
  position: Position,
): Label {
  const lines = variants[variantIndex] ?? [];
  const widthMm =
    Math.max(...lines.map((line) => measurePanelTextMm(line, fontSizeMm))) + HORIZONTAL_PADDING_MM;
  const heightMm = lines.length * fontSizeMm;
  const distanceXMm = (footprint.widthMm + widthMm + SOCKET_GAP_MM) / 2;
  const distanceYMm = (footprint.heightMm + heightMm) / 2 + SOCKET_GAP_MM;
  // A round socket leaves the corners of its bounding box free.
  const cornerMm = footprint.isRound ? (footprint.widthMm / 2) * (1 - Math.SQRT1_2) : 0;
  const offsetsMm: Record<Position, [number, number]> = {
    below: [0, distanceYMm],
    above: [0, -distanceYMm],
    left: [-distanceXMm, 0],
    right: [distanceXMm, 0],
    aboveLeft: [cornerMm - distanceXMm, cornerMm - distanceYMm],
  };
  const [offsetXMm, offsetYMm] = offsetsMm[position];
  return {
    socketId: socket.id,
    lines,
    fontSizeMm,
    widthMm,
    heightMm,
    xMm: footprint.xMm + offsetXMm,
    yMm: footprint.yMm + offsetYMm,
  };
}

/** Returns a label for every target at the first of `positions` that suits them all. */
function fitLabels(
  targets: readonly LabelTarget[],
  style: LabelStyle,
  positions: readonly Position[],
  isFree: FreeSpaceTest,
): Label[] | undefined {
  const position = positions.find((candidate) =>
    targets.every((target) => {
      const label = createLabel(target, style, candidate);
      return label.widthMm <= target.maxWidthMm && isFree(label);
    }),
  );
  return position && targets.map((target) => createLabel(target, style, position));
}

/** Labels two stacked rows from the outside, as on a network switch. */
function fitStackedRows(
  rows: readonly LabelTarget[][],
  style: LabelStyle,
  isFree: FreeSpaceTest,
): Label[] | undefined {
  const [upperRow, lowerRow] = rows;
  if (rows.length !== 2 || !upperRow || !lowerRow) {
    return undefined;
  }
  const upperLabels = fitLabels(upperRow, style, ['above'], isFree);
  const lowerLabels = upperLabels && fitLabels(lowerRow, style, ['below'], isFree);
  return lowerLabels && [...upperLabels, ...lowerLabels];
}

/** Returns the most complete labels that fit all sockets of `run` in one style. */
function fitRun(run: readonly LabelTarget[], isFree: FreeSpaceTest): Label[] | undefined {
  const sortedRun = [...run].sort((first, second) => first.footprint.yMm - second.footprint.yMm);
  const rows = [...groupBy(sortedRun, (target) => Math.round(target.footprint.yMm)).values()];
  const variantCount = run[0]?.variants.length ?? 0;
  for (let variantIndex = 0; variantIndex < variantCount; variantIndex += 1) {
    for (const fontSizeMm of FONT_SIZES_MM) {
      const style = { variantIndex, fontSizeMm };
      const labels =
        fitLabels(run, style, POSITIONS, isFree) ?? fitStackedRows(rows, style, isFree);
      if (labels) {
        return labels;
      }
    }
  }
  return undefined;
}

function splitLines({
  socketId,
  lines,
  fontSizeMm,
  xMm,
  yMm,
  widthMm,
}: Label): Omit<TextShape, 'color'>[] {
  return lines.map((text, index) => ({
    text,
    socketId,
    fontSizeMm,
    xMm,
    yMm: yMm + (index - (lines.length - 1) / 2) * fontSizeMm,
    maxWidthMm: widthMm,
  }));
}

/**
 * Returns one text a line of each label. A label touches no socket, no other label and none of
 * `obstacles`; it is shortened where necessary, and omitted where nothing fits.
 */
export function placeSocketLabels(
  panel: Panel,
  sockets: readonly Socket[],
  obstacles: readonly Footprint[],
): Omit<TextShape, 'color'>[] {
  const placements = sockets.map((socket) => ({
    socket,
    footprint: getSocketFootprint(panel, socket),
  }));
  const footprints = placements.map(({ footprint }) => footprint);
  const socketIndex = createFootprintIndex(footprints);
  const occupiedAreas = createFootprintIndex([...footprints, ...obstacles]);
  const isFree: FreeSpaceTest = (label) =>
    measureEdgeMarginMm(label, panel) >= 0 && occupiedAreas.listOverlaps(label).length === 0;
  const targets = placements.map(({ socket, footprint }) => ({
    socket,
    footprint,
    variants: listLabelVariants(socket.label),
    maxWidthMm: measureRowShareMm(footprint, socketIndex),
  }));

  const runs = groupBy(
    targets,
    ({ socket }) => `${socket.connectorTypeId} ${getLabelStem(socket.label)}`,
  );
  const placedLabels: Label[] = [];
  for (const run of runs.values()) {
    const runLabels = new Map(fitRun(run, isFree)?.map((label) => [label.socketId, label]));
    for (const target of run) {
      // The labels of a run were fitted independently, so one may collide with its predecessor.
      const runLabel = runLabels.get(target.socket.id);
      const label = runLabel && isFree(runLabel) ? runLabel : fitRun([target], isFree)?.[0];
      if (label) {
        occupiedAreas.insertItem(label);
        placedLabels.push(label);
      }
    }
  }
  return placedLabels.flatMap(splitLines);
}
