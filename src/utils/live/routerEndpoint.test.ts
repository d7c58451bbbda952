import { createLocalization } from '../../../dev/factories/localization';
import { createWiredGraph } from '../../../dev/factories/wiring';
import { getRouterEndpoint, isUnsupportedRouter, parseHost, parsePort } from './routerEndpoint';

const localization = createLocalization();

it.each([' 192.168.10.150 ', 'videohub.local', 'hub-1'])('accepts the host "%s"', (text) => {
  expect(parseHost(text, localization)).toEqual({ isValid: true, value: text.trim() });
});

it.each(['', '192.168.1', '192.168.1.256', '192.168.1.5:9990', 'http://hub', 'video hub'])(
  'rejects the host "%s"',
  (text) => {
    expect(parseHost(text, localization).isValid).toBe(false);
  },
);

it.each(['1', '9990', '65535'])('accepts the port %s', (text) => {
  expect(parsePort(text, localization)).toEqual({ isValid: true, value: Number(text) });
});

it.each(['', '0', '65536', '99.5', '1e3', '-1'])('rejects the port "%s"', (text) => {
  expect(parsePort(text, localization).isValid).toBe(false);
});

it.each([
  ['blackmagic-videohub-10x10-12g', 'videohub', 9990],
  ['lightware-mx2-8x8-hdmi20-l', 'lw2', 10_001],
])('proposes for %s the protocol %s on port %i', (deviceId, protocol, port) => {
  const graph = createWiredGraph({ Router: deviceId });

  expect(getRouterEndpoint(graph, graph.instances.get('Router'))).toEqual({
    protocol,
    host: '',
    port,
  });
});

it.each([
  ['aja-kumo-1616', true],
  ['blackmagic-videohub-10x10-12g', false],
  ['lightware-mx2-8x8-hdmi20-l', false],
])('reports whether %s is unsupported', (deviceId, expected) => {
  const graph = createWiredGraph({ Router: deviceId });

  expect(isUnsupportedRouter(graph, graph.instances.get('Router'))).toBe(expected);
});
