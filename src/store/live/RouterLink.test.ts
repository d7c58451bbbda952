import { FakeSockets } from '../../../dev/router/FakeSockets';
import {
  formatBlock,
  formatDeviceBlock,
  formatPreamble,
  formatRoutingBlock,
  formatVideohubDump,
} from '../../../dev/router/wireFormats';
import { RouterLink } from './RouterLink';

const TARGET = { instanceId: 'Router', protocol: 'videohub', host: '127.0.0.1', port: 9990 };

let sockets;
let link;

function getState() {
  return link.stateStore.getState();
}

function sendDump(dump = formatVideohubDump([1, 0])) {
  sockets.latestSocket.acceptConnection();
  sockets.latestSocket.receiveData(dump);
}

function connectLive(dump) {
  link.connect(TARGET);
  sendDump(dump);
}

/** Refuses the current attempt and returns the time until the next one starts. */
function measureRetryDelayMs() {
  const refusedAt = Date.now();
  sockets.latestSocket.closeRemotely();
  jest.advanceTimersToNextTimer();
  expect(sockets.latestSocket.isClosed).toBe(false);
  return Date.now() - refusedAt;
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  sockets = new FakeSockets();
  link = new RouterLink(sockets.openSocket);
});
afterEach(() => jest.useRealTimers());

describe('connecting', () => {
  it('lasts until the dump, not only until the TCP connect', () => {
    link.connect(TARGET);

    sockets.latestSocket.acceptConnection();

    expect(getState().status).toBe('connecting');
  });

  it('ends in error with the cause and the next retry when refused', () => {
    link.connect(TARGET);

    sockets.latestSocket.closeRemotely();

    expect(getState()).toMatchObject({ status: 'error', failure: 'refused', retryAt: 2000 });
  });

  it('is retried after 2, 5 and then every 15 s', () => {
    link.connect(TARGET);

    expect(Array.from({ length: 4 }, measureRetryDelayMs)).toEqual([2000, 5000, 15_000, 15_000]);
  });

  it('restarts the backoff after a successful dump', () => {
    link.connect(TARGET);
    measureRetryDelayMs();
    sendDump();

    jest.advanceTimersByTime(12_000);

    expect(measureRetryDelayMs()).toBe(2000);
  });
});

describe('live', () => {
  it('lasts on an idle router that answers a keep-alive every 3 s', () => {
    connectLive();
    sockets.latestSocket.replyText = formatBlock('ACK');

    jest.advanceTimersByTime(60_000);

    expect(getState()).toMatchObject({ status: 'live', receivedAt: 60_000 });
    expect(sockets.latestSocket.writtenText).toBe('PING:\n\n'.repeat(20));
  });

  it('records the time of a change for that output only', () => {
    connectLive();
    jest.advanceTimersByTime(1000);

    sockets.latestSocket.receiveData(formatRoutingBlock([[1, 1]]));

    expect([...getState().snapshot.changeTimesByOutputIndex]).toEqual([[1, 1000]]);
  });

  it('includes monitoring outputs in the snapshot', () => {
    connectLive(
      formatPreamble() +
        formatDeviceBlock(2, 1, ['Video monitoring outputs: 1']) +
        formatRoutingBlock([[0, 0]]) +
        formatBlock('VIDEO MONITORING OUTPUT ROUTING:', ['0 1']),
    );

    jest.advanceTimersByTime(200);

    expect(Object.fromEntries(getState().snapshot.crosspoints)).toEqual({ 0: 0, 1: 1 });
  });

  it('publishes 100 changes in one second as five updates and loses none', () => {
    connectLive(formatVideohubDump(Array(288).fill(0)));
    const listener = jest.fn();
    link.stateStore.subscribe(listener);

    for (let outputIndex = 0; outputIndex < 100; outputIndex += 1) {
      sockets.latestSocket.receiveData(formatRoutingBlock([[outputIndex, 287]]));
      jest.advanceTimersByTime(10);
    }

    expect(listener).toHaveBeenCalledTimes(5);
    expect(getState().snapshot.changeTimesByOutputIndex.size).toBe(100);
  });

  it('reports a closed socket at once', () => {
    connectLive();

    sockets.latestSocket.closeRemotely();

    expect(getState()).toMatchObject({ status: 'live', failure: 'closed' });
  });

  it('ends in error at once when the router is detached from its server', () => {
    connectLive();

    sockets.latestSocket.receiveData(formatBlock('VIDEOHUB DEVICE:', ['Device present: false']));

    expect(getState()).toMatchObject({ status: 'error', failure: 'noRouter' });
  });
});

describe('stale', () => {
  it.each([
    ['silence', 'dataTimeout', () => undefined],
    ['a close', 'closed', () => sockets.latestSocket.closeRemotely()],
  ])('begins 10 s after the last data, following %s', (_, failure, interruptLink) => {
    connectLive();
    jest.advanceTimersByTime(1000);
    interruptLink();
    jest.advanceTimersByTime(8999);
    expect(getState().status).toBe('live');

    jest.advanceTimersByTime(1);

    expect(getState()).toMatchObject({ status: 'stale', failure, retryAt: 12_000 });
  });

  it('closes the socket, since a pulled cable never does', () => {
    connectLive();

    jest.advanceTimersByTime(10_000);

    expect(sockets.latestSocket.isClosed).toBe(true);
  });

  it('turns into error when the reconnect fails, and keeps the last table', () => {
    connectLive();
    jest.advanceTimersByTime(12_000);

    sockets.latestSocket.closeRemotely();

    expect(getState().status).toBe('error');
    expect(getState().snapshot.crosspoints.get(0)).toBe(1);
  });

  it('recovers with the size of the router that answers now', () => {
    connectLive(formatVideohubDump(Array(12).fill(0)));
    jest.advanceTimersByTime(12_000);

    sendDump(formatVideohubDump(Array(40).fill(0)));

    expect(getState()).toMatchObject({ status: 'live', failure: undefined });
    expect(getState().snapshot.crosspoints.size).toBe(40);
  });
});

describe('offline', () => {
  beforeEach(() => {
    link.setIsOnline(false);
    link.connect(TARGET);
  });

  it('opens no socket', () => {
    jest.advanceTimersByTime(60_000);

    expect(getState().failure).toBe('offline');
    expect(sockets.sockets).toHaveLength(0);
  });

  it('connects when a network appears', () => {
    link.setIsOnline(true);

    expect(sockets.sockets).toHaveLength(1);
  });

  it('connects on request', () => {
    link.reconnectWhileOffline();

    expect(sockets.sockets).toHaveLength(1);
  });
});

it.each([
  ['disconnecting', () => link.disconnect()],
  ['suspending', () => link.setIsSuspended(true)],
])('%s leaves no socket, no timer and no live status', (_, stopLink) => {
  connectLive();

  stopLink();

  expect(sockets.latestSocket.isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
  expect(getState().status).not.toBe('live');
});

it('reconnects on resuming', () => {
  connectLive();
  link.setIsSuspended(true);

  link.setIsSuspended(false);

  expect(sockets.sockets).toHaveLength(2);
});

it('stays idle on resuming without a target', () => {
  link.setIsSuspended(true);

  link.setIsSuspended(false);

  expect(getState().status).toBe('idle');
});
