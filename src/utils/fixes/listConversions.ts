import type {
  Catalogue,
  CatalogueDevice,
  DeviceCategory,
  InternalRoute,
} from '../../types/catalogue';
import type { Socket } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';

/** One way through a device that could stand between two sockets. */
export interface Conversion {
  device: CatalogueDevice;
  route: InternalRoute;
  inputSocket: Socket;
  outputSocket: Socket;
}

/** A monitor or a recorder may convert too, but nobody adds one for that purpose. */
const INLINE_CATEGORIES: readonly DeviceCategory[] = [
  'converter',
  'distributionAmplifier',
  'videoProcessor',
  'streaming',
  'stageBox',
  'audioInterface',
  'audioProcessor',
  'amplifier',
  'network',
  'power',
  'accessory',
];

/** Of sockets with the same connector, signals, level and PoE class, only the first is worth trying. */
function listDistinctSockets(device: CatalogueDevice, socketIds: readonly string[]): Socket[] {
  const socketsByKind = new Map<string, Socket>();
  for (const socket of device.sockets.filter(({ id }) => socketIds.includes(id))) {
    const { connectorTypeId, level, poeSupplyClass, signalTypeIds } = socket;
    const kind = [connectorTypeId, level, poeSupplyClass, ...signalTypeIds].join();
    if (!socketsByKind.has(kind)) socketsByKind.set(kind, socket);
  }
  return [...socketsByKind.values()];
}

function listDeviceConversions(device: CatalogueDevice): Conversion[] {
  return device.routes.flatMap((route) => {
    const outputSockets = listDistinctSockets(device, route.toSocketIds);
    return listDistinctSockets(device, route.fromSocketIds).flatMap((inputSocket) =>
      outputSockets
        .filter((outputSocket) => outputSocket !== inputSocket)
        .map((outputSocket) => ({ device, route, inputSocket, outputSocket })),
    );
  });
}

/** Nobody adds a power amplifier for its Dante output, or an encoder for its monitor output. */
function isIntendedUse({ device, inputSocket, outputSocket }: Conversion): boolean {
  if (device.category === 'amplifier') return outputSocket.level === 'speaker';
  if (device.category !== 'streaming') return true;
  return inputSocket.direction === 'bidi' || outputSocket.direction === 'bidi';
}

function compareComplexity(first: Conversion, second: Conversion): number {
  return (
    Number(first.route.mode === 'matrix') - Number(second.route.mode === 'matrix') ||
    first.device.sockets.length - second.device.sockets.length ||
    (first.outputSocket.maxRateGbps ?? 0) - (second.outputSocket.maxRateGbps ?? 0)
  );
}

/** Returns the conversions of bundled and custom devices, the simplest device first. */
export const listConversions = memoizeByObject((catalogue: Catalogue): readonly Conversion[] =>
  catalogue
    .listDeviceHeaders()
    .filter(({ isCustom, category }) => isCustom || INLINE_CATEGORIES.includes(category))
    .flatMap(({ id }) => catalogue.findDevice(id) ?? [])
    .flatMap(listDeviceConversions)
    .filter(isIntendedUse)
    .sort(compareComplexity),
);
