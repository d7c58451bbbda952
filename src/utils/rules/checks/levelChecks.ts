import type { SocketNode } from '../../../types/graph';
import type { Finding, Link } from '../../../types/rules';
import { isAnalogLevel, isPassiveSocket } from '../../graph/socketSignals';

/** These plugs short their contacts while they are inserted. */
const SHORTING_CONNECTOR_TYPE_IDS = ['jack-635', 'bantam'];

export function checkSpeakerLevel({ sourceSocket, destinationSocket }: Link): Finding | undefined {
  if (sourceSocket.level !== 'speaker' || destinationSocket.level === 'speaker') return undefined;
  return isAnalogLevel(destinationSocket.level) ? {} : undefined;
}

export function checkLevel({ sourceSocket, destinationSocket }: Link): Finding | undefined {
  const sourceLevel = sourceSocket.level;
  const destinationLevel = destinationSocket.level;
  if (sourceLevel === destinationLevel || sourceLevel === 'speaker') return undefined;
  if (!isAnalogLevel(sourceLevel) || !isAnalogLevel(destinationLevel)) return undefined;
  return {
    parameters: { source: { level: sourceLevel }, destination: { level: destinationLevel } },
  };
}

function isShortingPatchPoint({ socket }: SocketNode): boolean {
  return isPassiveSocket(socket) && SHORTING_CONNECTOR_TYPE_IDS.includes(socket.connectorTypeId);
}

export function checkPhantomHazard(link: Link): Finding | undefined {
  if (link.sourceSocket.phantomDemand !== 'forbidden') return undefined;
  const { phantomSupply } = link.destinationSocket;
  if (phantomSupply === 'grouped' || phantomSupply === 'always') return {};
  const hasShortingPatchPoint = link.runSegments.some(
    ({ fromNode, toNode }) => isShortingPatchPoint(fromNode) || isShortingPatchPoint(toNode),
  );
  return phantomSupply === 'switched' && hasShortingPatchPoint ? {} : undefined;
}

export function checkPhantomSupply({ sourceSocket, destinationSocket }: Link): Finding | undefined {
  const isMissing =
    sourceSocket.phantomDemand === 'required' && destinationSocket.phantomSupply === 'none';
  return isMissing ? {} : undefined;
}

export function checkBalance(link: Link): Finding | undefined {
  if (link.signal?.id !== 'analog-audio') return undefined;
  const socketValues = [link.sourceSocket.isBalanced, link.destinationSocket.isBalanced];
  const isUnbalanced = socketValues.includes(false) || link.segment.cableType?.isBalanced === false;
  return socketValues.includes(true) && isUnbalanced ? {} : undefined;
}
