/**
 * A browser has no TCP, so the preview opens a WebSocket at this path with `host` and `port` in the
 * query. One text message signals the TCP connect, and binary messages carry the received bytes.
 */
export const BRIDGE_PATH = '/tcp-bridge';
