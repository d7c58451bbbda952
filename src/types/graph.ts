import type { Catalogue, CatalogueDevice } from './catalogue';
import type { Cable, DeviceInstance, RecordTables, Setup } from './records';
import type { Socket } from './socket';

/** One socket of one device in a setup. */
export interface SocketNode {
  /** Unique within the setup; see `getSocketKey`. */
  key: string;
  instance: DeviceInstance;
  device: CatalogueDevice;
  socket: Socket;
}

export interface CableIndex {
  cablesBySocketKey: ReadonlyMap<string, readonly Cable[]>;
  cablesByInstanceId: ReadonlyMap<string, readonly Cable[]>;
}

/**
 * An immutable, indexed view of one setup. After a merge or an import any reference may dangle, so
 * every lookup can miss.
 */
export interface SetupGraph extends CableIndex {
  setup: Setup;
  catalogue: Catalogue;
  slackPercent: number;
  instances: RecordTables['instance'];
  rackCases: RecordTables['rackCase'];
  rackItems: RecordTables['rackItem'];
  locations: RecordTables['location'];
  cables: RecordTables['cable'];
}
