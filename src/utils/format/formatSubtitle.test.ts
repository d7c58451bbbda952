import { createGraph, getSocketNode } from '../../../dev/factories/graph';
import { createInstance } from '../../../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../../../dev/factories/studio';
import { formatSocketSubtitle } from './formatSubtitle';

function createEthernetNode(name: string) {
  const instances = [createInstance('Router', STUDIO_DEVICE_IDS.router, { name })];
  return getSocketNode(createGraph({ instances }), 'Router/ethernet');
}

it('keeps a short device name', () => {
  expect(formatSocketSubtitle(createEthernetNode('Router'))).toBe('Router · ETHERNET');
});

it('drops the middle of a long device name', () => {
  const node = createEthernetNode('Outside broadcast truck, main router rack 2');

  expect(formatSocketSubtitle(node)).toBe('Outside broadcast t…rack 2 · ETHERNET');
});
