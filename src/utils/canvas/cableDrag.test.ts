import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createWiredGraph } from '../../../dev/factories/wiring';
import { hasAcceptingSocket } from './cableDrag';
import { listSocketsInRegion } from './hitTesting';
import { layoutCanvas } from './layoutCanvas';

const region = { xMm: 0, yMm: 0, widthMm: 2000, heightMm: 2000 };

it.each([
  ['monitor12g', true],
  ['monitor3g', false],
])('reports whether a %s accepts the cable of a 12G camera', (monitorType, expected) => {
  const graph = createWiredGraph({
    camera: DEVICE_IDS.camera12g,
    monitor: DEVICE_IDS[monitorType],
  });
  const origin = listSocketsInRegion(layoutCanvas(graph), region).find(
    ({ node }) => node.key === 'camera/sdi-out',
  );

  expect(hasAcceptingSocket(graph, { kind: 'cable', origin }, { region })).toBe(expected);
});
