import type { SetupGraph, SocketNode } from '../../types/graph';
import type { CableEndpoint, DevicePosition } from '../../types/length';
import type { DeviceInstance, Location, RackCase, RackSide } from '../../types/records';
import type { PanelSide } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';
import { sortByOrder } from '../records/sortByOrder';

/** The first location is the default one. */
export const sortLocations = memoizeByObject(sortByOrder<Location>);

/**
 * A device whose case, shelf or location no longer exists is in the default location. The result is
 * undefined only for a setup without any location.
 */
export function findDevicePosition(
  graph: SetupGraph,
  instance: DeviceInstance,
): DevicePosition | undefined {
  const mountedItem = instance.shelfId ? graph.rackItems.get(instance.shelfId) : instance;
  const rackCase = mountedItem?.caseId ? graph.rackCases.get(mountedItem.caseId) : undefined;
  if (rackCase && mountedItem?.rackUnitTop !== undefined) {
    return { kind: 'rack', rackCase, rackUnitTop: mountedItem.rackUnitTop };
  }
  const assignedLocation = instance.locationId
    ? graph.locations.get(instance.locationId)
    : undefined;
  const location = assignedLocation ?? sortLocations(graph.locations)[0];
  return location && { kind: 'location', location };
}

export function getOppositeSide(side: RackSide): RackSide {
  return side === 'front' ? 'rear' : 'front';
}

/** Side, top and bottom panels count as rear. */
function getSocketFacing(
  panelSide: PanelSide,
  mountingSide: RackSide,
  rackCase: RackCase,
): RackSide {
  const caseSide = panelSide === 'front' ? mountingSide : getOppositeSide(mountingSide);
  return rackCase.flipped ? getOppositeSide(caseSide) : caseSide;
}

export function findCableEndpoint(
  graph: SetupGraph,
  { instance, socket }: SocketNode,
): CableEndpoint | undefined {
  const position = findDevicePosition(graph, instance);
  if (position?.kind !== 'rack') return position;
  const { rackCase, rackUnitTop } = position;
  const facing = getSocketFacing(socket.panel, instance.side, rackCase);
  return { kind: 'rack', rackCase, rackUnitTop, facing };
}
