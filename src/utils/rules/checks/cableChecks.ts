import type { CableTypeEnd } from '../../../types/cabling';
import type { SocketNode } from '../../../types/graph';
import type { Finding, Link, ReasonParameter } from '../../../types/rules';
import type { Socket } from '../../../types/socket';
import { findConnectorType } from '../../catalogue/cablingTypes';
import { isPassiveSocket, listSpeeds } from '../../graph/socketSignals';
import { getRunLimit } from '../cableMating';
import { areDifferent, isAbove } from './compareValues';

/** Returns the socket of a node on the run, in the mode that `link` tests. */
function getSocket(link: Link, node: SocketNode): Socket {
  if (node === link.sourceNode) return link.sourceSocket;
  return node === link.destinationNode ? link.destinationSocket : node.socket;
}

function getConnectorName({ socket }: SocketNode): ReasonParameter {
  return findConnectorType(socket.connectorTypeId) ?? socket.connectorTypeId;
}

export function checkFibreMode(link: Link): Finding | undefined {
  const { fromNode, toNode, cableType } = link.segment;
  if (!cableType?.fibreMode && !link.sourceSocket.fibreMode) return undefined;
  const modes = [
    link.sourceSocket.fibreMode,
    getSocket(link, fromNode).fibreMode,
    cableType?.fibreMode,
    getSocket(link, toNode).fibreMode,
    link.destinationSocket.fibreMode,
  ];
  return modes.includes('single') && modes.includes('multi') ? {} : undefined;
}

export function checkCableMating({ segment }: Link): Finding | undefined {
  const { fromNode, toNode, cableType, plugs } = segment;
  // One socket cannot take both plugs of a cable.
  if (plugs && fromNode.key !== toNode.key) return undefined;
  const parameters = { source: getConnectorName(fromNode), destination: getConnectorName(toNode) };
  return cableType && !plugs
    ? { variant: 'chosenType', parameters: { ...parameters, cable: cableType } }
    : { parameters };
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function checkPinout(link: Link): Finding | undefined {
  const { fromNode, toNode, cableType } = link.segment;
  const source = getSocket(link, fromNode).pinout;
  const destination = source && getSocket(link, toNode).pinout;
  if (!source || !destination) return undefined;
  // A cable without `pinouts` is wired straight through.
  const [first, second] = cableType?.pinouts ?? [source, source];
  if (first === source && second === destination) return undefined;
  if (first === destination && second === source) return undefined;
  return { parameters: { source: capitalize(source), destination: capitalize(destination) } };
}

/** Returns the fastest SDI rate that covers the run, where the originating device is known. */
function findRateCapForRun(link: Link): Finding['rateCap'] {
  const { activeOrigin, segment, sourceSocket, runLengthM } = link;
  if (activeOrigin?.signal.standard !== 'sdi') return undefined;
  const { instance, socket } = activeOrigin.node;
  const signal = listSpeeds(socket.signalTypeIds, 'sdi').find(
    (speed) =>
      !isAbove(runLengthM, getRunLimit(speed, segment.cableType, sourceSocket.level).errorAboveM),
  );
  // Nobody falls back to standard definition for the sake of a cable.
  return signal && signal.id !== 'sdi-sd' ? { instance, signal } : undefined;
}

export function checkRunLength(link: Link): Finding | undefined {
  const { signal, runLengthM } = link;
  const limitM = link.runLimit.errorAboveM;
  if (!signal || limitM === undefined || runLengthM <= limitM) return undefined;
  // Behind an open patch point the source, and with it the rate, is unknown.
  if (isPassiveSocket(link.sourceSocket)) return undefined;
  return {
    parameters: { signal, length: { lengthM: runLengthM }, limit: { lengthM: limitM } },
    rateCap: findRateCapForRun(link),
  };
}

function findMarginalComponent(
  link: Link,
  rateGbps: number | undefined,
): ReasonParameter | undefined {
  const { cableType } = link.segment;
  if (isAbove(rateGbps, cableType?.maxRateGbps)) return cableType;
  for (const { fromNode, toNode } of link.runSegments) {
    if (isUnderratedPoint(fromNode, rateGbps)) return fromNode.instance.name;
    if (isUnderratedPoint(toNode, rateGbps)) return toNode.instance.name;
  }
  const { warningAboveM, errorAboveM } = link.runLimit;
  const isMarginal =
    isAbove(link.runLengthM, warningAboveM) && !isAbove(link.runLengthM, errorAboveM);
  return isMarginal ? cableType : undefined;
}

function isUnderratedPoint({ socket }: SocketNode, rateGbps: number | undefined): boolean {
  return isPassiveSocket(socket) && isAbove(rateGbps, socket.maxRateGbps);
}

export function checkCableRating(link: Link): Finding | undefined {
  const { signal } = link;
  if (!signal || isPassiveSocket(link.sourceSocket)) return undefined;
  const component = findMarginalComponent(link, signal.rateGbps);
  return component === undefined ? undefined : { parameters: { component, signal } };
}

function compareImpedances(socket: Socket, plug: CableTypeEnd | undefined): Finding | undefined {
  if (!areDifferent(socket.impedanceOhm, plug?.impedanceOhm)) return undefined;
  return { parameters: { socket: String(socket.impedanceOhm), cable: String(plug?.impedanceOhm) } };
}

export function checkImpedance(link: Link): Finding | undefined {
  for (const { fromNode, toNode, plugs } of link.runSegments) {
    const finding =
      compareImpedances(getSocket(link, fromNode), plugs?.[0]) ??
      compareImpedances(getSocket(link, toNode), plugs?.[1]);
    if (finding) return finding;
  }
  return undefined;
}
