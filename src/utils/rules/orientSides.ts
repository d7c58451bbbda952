import type { Socket } from '../../types/socket';
import { createDirectSide, type CableSide } from './runEnds';
import { getSocketDirection } from './socketModes';

/** Of two sides, the one with the lower rank is the source. */
const RANK = {
  output: 0,
  supplyingPort: 1,
  peerPort: 2,
  consumingPort: 3,
  openPatchPoint: 4,
  patchedInput: 5,
  input: 6,
};

/** Each side has at least one run end. */
export interface OrientedSides {
  sourceSide: CableSide;
  destinationSide: CableSide;
  /** True for two bidirectional ports of equal rank, which are tested in both orientations. */
  isSymmetric: boolean;
}

function getRunEndRank(socket: Socket): number {
  const direction = getSocketDirection(socket);
  if (direction !== 'bidi') return direction === 'out' ? RANK.output : RANK.patchedInput;
  if (socket.portRole === 'device' || socket.poeDemandClass) return RANK.consumingPort;
  return socket.portRole === 'host' || socket.poeSupplyClass ? RANK.supplyingPort : RANK.peerPort;
}

function getSideRank({ touchedNode, runEnds }: CableSide): number {
  const direction = getSocketDirection(touchedNode.socket);
  if (direction !== 'bidi') return direction === 'out' ? RANK.output : RANK.input;
  if (runEnds.length === 0) return RANK.openPatchPoint;
  return runEnds.reduce((rank, { node }) => Math.min(rank, getRunEndRank(node.socket)), RANK.input);
}

/** Drops the inputs that share the source's patch point. Without a source, that point stands in. */
function selectSourceEnds(side: CableSide): CableSide {
  const { touchedNode } = side;
  const runEnds = side.runEnds.filter(({ node }) => getSocketDirection(node.socket) !== 'in');
  return runEnds.length > 0 ? { touchedNode, runEnds } : createDirectSide(touchedNode);
}

/** The sockets decide which side is the source; the argument order only breaks a tie. */
export function orientSides(firstSide: CableSide, secondSide: CableSide): OrientedSides {
  const firstRank = getSideRank(firstSide);
  const secondRank = getSideRank(secondSide);
  const sourceSide = firstRank <= secondRank ? firstSide : secondSide;
  const destinationSide = firstRank <= secondRank ? secondSide : firstSide;
  return {
    sourceSide: selectSourceEnds(sourceSide),
    destinationSide:
      destinationSide.runEnds.length > 0
        ? destinationSide
        : createDirectSide(destinationSide.touchedNode),
    isSymmetric:
      firstRank === secondRank && firstRank > RANK.output && firstRank < RANK.openPatchPoint,
  };
}
