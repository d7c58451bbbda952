import { createStore } from 'zustand/vanilla';

import { createRouterClient } from '../../api/router/createRouterClient';
import type { LinkFailure, LinkState, LinkTarget } from '../../types/live';
import type { Crosspoints, LinkEvent, RouterClient, RouterInfo } from '../../types/router';
import type { OpenSocket } from '../../types/services';
import { updateSnapshot } from '../../utils/live/updateSnapshot';
import { NamedTimers } from './NamedTimers';

const KEEP_ALIVE_INTERVAL_MS = 3000;
const STALE_TIMEOUT_MS = 10_000;
const STALE_RECONNECT_DELAY_MS = 2000;
const INITIAL_RETRY_DELAYS_MS = [2000, 5000];
const MAX_RETRY_DELAY_MS = 15_000;
/** The screen gets at most one new table in this interval, however fast the router is switched. */
const PUBLISH_INTERVAL_MS = 200;

/** The state machine of the router link: idle, connecting, live, stale and error. */
export class RouterLink {
  readonly stateStore = createStore<LinkState>(() => ({ status: 'idle', isOnline: true }));

  private readonly openSocket: OpenSocket;
  private readonly timers = new NamedTimers<'keepAlive' | 'stale' | 'retry' | 'publish'>();
  private client: RouterClient | undefined;
  private routerInfo: RouterInfo | undefined;
  private pendingCrosspoints: Crosspoints | undefined;
  private failureCount = 0;
  private isSuspended = false;
  private ignoresNetworkState = false;

  constructor(openSocket: OpenSocket) {
    this.openSocket = openSocket;
  }

  connect(target: LinkTarget): void {
    this.disconnect();
    this.stateStore.setState({ target });
    this.reconnect();
  }

  /** Leaves no socket and no timer. */
  disconnect(): void {
    this.closeClient();
    this.ignoresNetworkState = false;
    this.stateStore.setState(({ isOnline }) => ({ status: 'idle', isOnline }), true);
  }

  /** Connects at once and restarts the backoff. The last snapshot stays until a dump replaces it. */
  reconnect(): void {
    if (!this.stateStore.getState().target) return;
    this.closeClient();
    this.failureCount = 0;
    this.stateStore.setState({ status: 'connecting', failure: undefined });
    this.openClient();
  }

  /** A static address without a gateway can be reported as offline while the router is reachable. */
  reconnectWhileOffline(): void {
    this.ignoresNetworkState = true;
    this.reconnect();
  }

  /** Going offline does not end an open connection: only the absence of data does. */
  setIsOnline(isOnline: boolean): void {
    this.stateStore.setState({ isOnline });
    if (isOnline && this.stateStore.getState().failure === 'offline') this.reconnect();
  }

  /** The link is suspended in the background, where iOS closes sockets without an event. */
  setIsSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isSuspended) return;
    this.isSuspended = isSuspended;
    this.reconnect();
  }

  private openClient(): void {
    this.stateStore.setState({ retryAt: undefined });
    const { target, isOnline } = this.stateStore.getState();
    if (!target || this.isSuspended) return;
    if (!isOnline && !this.ignoresNetworkState) {
      this.stateStore.setState({ status: 'error', failure: 'offline' });
      return;
    }
    this.client = createRouterClient({ ...target, openSocket: this.openSocket });
    this.client.onLinkEvent((event) => this.handleLinkEvent(event));
    this.client.onCrosspoints((crosspoints, monitoringCrosspoints) =>
      this.handleCrosspoints(
        monitoringCrosspoints.size > 0
          ? new Map([...crosspoints, ...monitoringCrosspoints])
          : crosspoints,
      ),
    );
    this.client.connect();
    this.scheduleKeepAlive();
  }

  private closeClient(): void {
    this.publishCrosspoints();
    this.timers.clearAllTimers();
    this.client?.close();
    this.client = undefined;
  }

  private scheduleKeepAlive(): void {
    this.timers.startTimer('keepAlive', KEEP_ALIVE_INTERVAL_MS, () => {
      this.scheduleKeepAlive();
      this.client?.keepAlive();
    });
  }

  private handleLinkEvent(event: LinkEvent): void {
    switch (event.kind) {
      case 'routerInfo':
        this.routerInfo = event.routerInfo;
        break;
      case 'keepAliveReply':
        this.restartStaleTimer();
        this.stateStore.setState({ receivedAt: Date.now() });
        break;
      case 'close':
        // A live link reports the close at once, and its stale timer starts the reconnect.
        if (this.timers.isRunning('stale')) this.stateStore.setState({ failure: 'closed' });
        else this.handleFailure('closed');
        break;
      case 'error':
        this.handleFailure(event.reason);
        break;
    }
  }

  private handleCrosspoints(crosspoints: Crosspoints): void {
    if (this.stateStore.getState().status !== 'live') {
      this.failureCount = 0;
      this.stateStore.setState({ failure: undefined });
    }
    this.restartStaleTimer();
    this.pendingCrosspoints = crosspoints;
    if (!this.timers.isRunning('publish')) this.publishCrosspoints();
  }

  private publishCrosspoints(): void {
    const { pendingCrosspoints, routerInfo } = this;
    if (!pendingCrosspoints || !routerInfo) return;
    this.pendingCrosspoints = undefined;
    this.timers.startTimer('publish', PUBLISH_INTERVAL_MS, () => this.publishCrosspoints());
    const receivedAt = Date.now();
    this.stateStore.setState(({ snapshot }) => ({
      status: 'live',
      receivedAt,
      snapshot: updateSnapshot(
        snapshot,
        { routerInfo, crosspoints: pendingCrosspoints },
        receivedAt,
      ),
    }));
  }

  private restartStaleTimer(): void {
    this.timers.startTimer('stale', STALE_TIMEOUT_MS, () => {
      const { failure = 'dataTimeout' } = this.stateStore.getState();
      this.scheduleRetry({ status: 'stale', failure }, STALE_RECONNECT_DELAY_MS);
    });
  }

  private handleFailure(failure: LinkFailure): void {
    const delayMs = INITIAL_RETRY_DELAYS_MS[this.failureCount] ?? MAX_RETRY_DELAY_MS;
    this.failureCount += 1;
    this.scheduleRetry({ status: 'error', failure }, delayMs);
  }

  private scheduleRetry(state: Pick<LinkState, 'status' | 'failure'>, delayMs: number): void {
    this.closeClient();
    this.timers.startTimer('retry', delayMs, () => this.openClient());
    this.stateStore.setState({ ...state, retryAt: Date.now() + delayMs });
  }
}
