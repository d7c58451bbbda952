import type { Catalogue } from '../../types/catalogue';
import type { Socket } from '../../types/socket';
import { findBundledEntry } from '../catalogue/createCatalogue';
import { findSocketProfile } from '../catalogue/socketProfiles';

type SocketCabling = Partial<Pick<Socket, 'connectorTypeId' | 'signalTypeIds'>>;

export interface DeviceCabling {
  connectorTypeIds: readonly string[];
  signalTypeIds: readonly string[];
}

function listSocketCabling(catalogue: Catalogue, deviceId: string): readonly SocketCabling[] {
  const entry = findBundledEntry(deviceId);
  if (!entry) return catalogue.findDevice(deviceId)?.sockets ?? [];
  return entry.panels
    .flatMap((panel) => panel.sockets ?? [])
    .map((socket) => {
      const defaults = findSocketProfile(socket.profile)?.properties;
      return {
        connectorTypeId: socket.connectorTypeId ?? defaults?.connectorTypeId,
        signalTypeIds: socket.signalTypeIds ?? defaults?.signalTypeIds,
      };
    });
}

/** Lists a device's distinct connectors and signals without expanding a bundled device. */
export function listDeviceCabling(catalogue: Catalogue, deviceId: string): DeviceCabling {
  const sockets = listSocketCabling(catalogue, deviceId);
  return {
    connectorTypeIds: [...new Set(sockets.flatMap((socket) => socket.connectorTypeId ?? []))],
    signalTypeIds: [...new Set(sockets.flatMap((socket) => socket.signalTypeIds ?? []))],
  };
}
