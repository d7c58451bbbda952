import { getSocketNode } from '../../../dev/factories/graph';
import { createWiredGraph } from '../../../dev/factories/wiring';
import { listConnectionTargets, listTargetInstances } from './listConnectionTargets';

const graph = createWiredGraph({
  camera: 'marshall-cv503',
  display: 'generic-display',
  microphone: 'shure-sm58',
  monitor: 'blackmagic-smartview-duo',
  panel: 'generic-xlr-patch-panel-16',
});

function listTargetNames(socketKey) {
  return listTargetInstances(graph, getSocketNode(graph, socketKey)).map(({ name }) => name);
}

it('offers devices with a common signal before those that need a converter', () => {
  expect(listTargetNames('camera/sdi-out')).toEqual(['monitor', 'display']);
});

it('offers a patch panel to its own sockets', () => {
  expect(listTargetNames('panel/front-1')).toContain('panel');
});

it('offers an output only inputs', () => {
  const targets = listConnectionTargets(graph, getSocketNode(graph, 'camera/sdi-out'), 'monitor');

  expect(targets.map(({ node }) => node.socket.id).sort()).toEqual(['sdi-in-1', 'sdi-in-2']);
});
