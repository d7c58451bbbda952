import { getSocketNode } from '../../../dev/factories/graph';
import { createWiredGraph } from '../../../dev/factories/wiring';
import {
  findRefusalTarget,
  listConnectionTargets,
  listTargetInstances,
} from './listConnectionTargets';

const graph = createWiredGraph({
  camera: 'marshall-cv503',
  display: 'generic-display',
  microphone: 'shure-sm58',
  mixer: 'behringer-x-air-xr18',
  loudspeaker: 'qsc-k12',
  monitor: 'blackmagic-smartview-duo',
  panel: 'generic-xlr-patch-panel-16',
});

function listTargetNames(socketKey) {
  return listTargetInstances(graph, getSocketNode(graph, socketKey)).map(({ name }) => name);
}

it('offers devices with a common signal before those that need a converter', () => {
  expect(listTargetNames('camera/sdi-out')).toEqual(['monitor', 'display']);
});

it('offers a microphone the mixer first, and the patch panel after the other devices', () => {
  expect(listTargetNames('microphone/out').slice(0, 3)).toEqual(['mixer', 'loudspeaker', 'panel']);
});

it('offers a patch panel to its own sockets', () => {
  expect(listTargetNames('panel/front-1')).toContain('panel');
});

it('offers an output only inputs', () => {
  const targets = listConnectionTargets(graph, getSocketNode(graph, 'camera/sdi-out'), 'monitor');

  expect(targets.map(({ node }) => node.socket.id).sort()).toEqual(['sdi-in-1', 'sdi-in-2']);
});

it('refers a refusal to a free socket, so that its fix causes no double patch', () => {
  const wiredGraph = createWiredGraph(
    {
      hdCamera: 'marshall-cv503',
      uhdCamera: 'blackmagic-studio-camera-4k-pro-g2',
      monitor: 'blackmagic-smartview-duo',
    },
    [['hdCamera/sdi-out', 'monitor/sdi-in-1']],
  );
  const originNode = getSocketNode(wiredGraph, 'uhdCamera/sdi-out');

  const targets = listConnectionTargets(wiredGraph, originNode, 'monitor');

  expect(findRefusalTarget(wiredGraph, targets).node.socket.id).toBe('sdi-in-2');
});
