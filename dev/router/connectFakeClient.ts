import { createRouterClient } from '../../src/api/router/createRouterClient';
import type { RouterProtocol } from '../../src/types/records';
import type { LinkEvent, RouterClient } from '../../src/types/router';
import { FakeSockets } from './FakeSockets';

interface FakeClientOptions {
  protocol?: RouterProtocol;
  /** Whether the remote end accepts the connection. */
  isAccepted?: boolean;
  /** What the remote end sends, in chunks of `chunkSize` bytes. */
  data?: Uint8Array | string;
  chunkSize?: number;
}

type Table = Record<number, number>;

interface FakeClient {
  client: RouterClient;
  socket: FakeSockets['latestSocket'];
  events: LinkEvent[];
  tables: Table[];
  monitoringTables: Table[];
}

/** Connects a real client to an in-memory socket, and records everything that it reports. */
export function connectFakeClient({
  protocol,
  isAccepted = true,
  data = '',
  chunkSize = 65_536,
}: FakeClientOptions): FakeClient {
  const sockets = new FakeSockets();
  const client = createRouterClient({
    protocol,
    host: '127.0.0.1',
    port: 9990,
    openSocket: sockets.openSocket,
  });
  const events: LinkEvent[] = [];
  const tables: Table[] = [];
  const monitoringTables: Table[] = [];
  client.onLinkEvent((event) => events.push(event));
  client.onCrosspoints((crosspoints, monitoringCrosspoints) => {
    tables.push(Object.fromEntries(crosspoints));
    monitoringTables.push(Object.fromEntries(monitoringCrosspoints));
  });

  client.connect();
  const socket = sockets.latestSocket;
  if (isAccepted) socket.acceptConnection();
  const bytes = Buffer.from(data);
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    socket.receiveData(bytes.subarray(offset, offset + chunkSize));
  }
  return { client, socket, events, tables, monitoringTables };
}
