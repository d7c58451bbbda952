import { createCustomDevice } from '../../../dev/factories/devices';
import { createWiredGraph } from '../../../dev/factories/wiring';
import { getRouterSockets, listRouters } from './routerSockets';

it('lists routers, but no other device with a matrix', () => {
  const graph = createWiredGraph({
    Router: 'blackmagic-videohub-10x10-12g',
    Switcher: 'blackmagic-atem-1-me-constellation-hd',
    Switch: 'netgear-m4250-10g2f-poe-plus',
  });

  expect(listRouters(graph).map(({ name }) => name)).toEqual(['Router']);
});

it('numbers the matrix sockets of a custom router in socket order', () => {
  const device = createCustomDevice('custom-router', {
    category: 'router',
    sockets: [
      { id: 'reference' },
      { id: 'first' },
      { id: 'second' },
      { id: 'out', direction: 'out' },
    ],
    routes: [{ mode: 'matrix', fromSocketIds: ['second', 'first'], toSocketIds: ['out'] }],
  });
  const graph = createWiredGraph({ Router: device.id }, [], { customDevices: [device] });

  const { input } = getRouterSockets(graph, graph.instances.get('Router'));

  expect([input.get(0)[0].id, input.get(1)[0].id]).toEqual(['first', 'second']);
});
