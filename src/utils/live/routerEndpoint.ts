import { z } from 'zod';

import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { DeviceInstance, RouterProtocol } from '../../types/records';
import type { RouterEndpoint } from '../../types/router';
import { acceptInput, type ParseResult, rejectInput } from '../format/parseInput';

export const DEFAULT_PORTS: Record<RouterProtocol, number> = { videohub: 9990, lw2: 10_001 };

const PROTOCOLS_BY_MAKER: ReadonlyMap<string, RouterProtocol> = new Map([
  ['Blackmagic Design', 'videohub'],
  ['Lightware', 'lw2'],
]);

const MAX_PORT = 65_535;
/** A resolver would read an incomplete address such as 192.168.1 as a different, valid one. */
const NUMERIC_HOST_PATTERN = /^[\d.]+$/;

/** Returns the remembered endpoint of `router`. Its `host` is empty until the first connect. */
export function getRouterEndpoint(graph: SetupGraph, router: DeviceInstance): RouterEndpoint {
  const device = graph.catalogue.findDevice(router.catalogueDeviceId);
  const makerProtocol = device && PROTOCOLS_BY_MAKER.get(device.maker);
  const protocol = router.routerProtocol ?? makerProtocol ?? 'videohub';
  return {
    protocol,
    host: router.routerHost ?? '',
    port: router.routerPort ?? DEFAULT_PORTS[protocol],
  };
}

/** Only the user knows the protocol of a custom router, so it is never reported as unsupported. */
export function isUnsupportedRouter(graph: SetupGraph, router: DeviceInstance): boolean {
  const device = graph.catalogue.findDevice(router.catalogueDeviceId);
  return device !== undefined && !device.isCustom && !PROTOCOLS_BY_MAKER.has(device.maker);
}

/** Accepts an IPv4 address or a host name. */
export function parseHost(text: string, { translate }: Localization): ParseResult<string> {
  const host = text.trim();
  if (host === '') return rejectInput(translate('live.form.hostEmpty'));
  const schema = NUMERIC_HOST_PATTERN.test(host) ? z.ipv4() : z.hostname();
  return schema.safeParse(host).success
    ? acceptInput(host)
    : rejectInput(translate('live.form.hostInvalid'));
}

export function parsePort(text: string, { translate }: Localization): ParseResult<number> {
  const port = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return port >= 1 && port <= MAX_PORT
    ? acceptInput(port)
    : rejectInput(translate('live.form.portInvalid', { maximum: MAX_PORT }));
}
