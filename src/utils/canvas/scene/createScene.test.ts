import { createGraph } from '../../../../dev/factories/graph';
import { createCable, createInstance } from '../../../../dev/factories/records';
import { createSceneInput } from '../../../../dev/factories/scene';
import { createStudioInstances, STUDIO_DEVICE_IDS } from '../../../../dev/factories/studio';
import type { Cable } from '../../../types/records';
import { createScene } from './createScene';

function createStudioScene(cables: Cable[], pointsPerMm?: number) {
  const distantInstance = createInstance('Distant', STUDIO_DEVICE_IDS.router, { canvasXMm: 5000 });
  const graph = createGraph({ instances: [...createStudioInstances(), distantInstance], cables });
  return createScene(createSceneInput(graph, pointsPerMm));
}

it('omits panels outside the frame', () => {
  const names = createStudioScene([]).panels.map(({ deviceLayout }) => deviceLayout.instance.name);

  expect(names).toEqual(['Camera', 'Router', 'Monitor']);
});

it('draws a cable whose far end is outside the frame', () => {
  const scene = createStudioScene([createCable('Camera/sdi-out', 'Distant/sdi-in-1')]);

  expect(scene.foregroundPaths).toContainEqual(expect.objectContaining({ strokeColor: 'video' }));
});

it('marks an invalid cable', () => {
  const scene = createStudioScene([createCable('Camera/sdi-out', 'Monitor/sdi-in-1')]);

  expect(scene.foregroundPaths).toContainEqual(expect.objectContaining({ fillColor: 'error' }));
});

it('marks a cable that has a warning', () => {
  const scene = createStudioScene([
    createCable('Camera/sdi-out', 'Router/sdi-in-1'),
    createCable('Camera/sdi-out', 'Router/sdi-in-2'),
  ]);

  expect(scene.foregroundPaths).toContainEqual(expect.objectContaining({ fillColor: 'warning' }));
});

describe('a cable that is added to a dense frame', () => {
  const instances = createStudioInstances();
  const cables = Array.from({ length: 30 }, () =>
    createCable('Router/sdi-out-1', 'Monitor/sdi-in-1'),
  );
  const addedCable = createCable('Camera/sdi-out', 'Router/sdi-in-1');
  const graph = createGraph({ instances, cables });
  const createEditedScene = () =>
    createScene({
      ...createSceneInput(createGraph({ instances, cables: [...cables, addedCable] })),
      initialCables: graph.cables,
    });

  it('leaves the paths of the main bitmap unchanged', () => {
    const { foregroundPaths } = createScene(createSceneInput(graph));

    expect(createEditedScene().foregroundPaths).toEqual(foregroundPaths);
  });

  it('is drawn in the overlay', () => {
    const { foregroundPaths } = createStudioScene([addedCable]);

    expect(createEditedScene().overlay.foregroundPaths).toEqual(foregroundPaths);
  });

  it('can be tapped', () => {
    const cableIds = createEditedScene().foregroundCables.map(({ layout }) => layout.cable.id);

    expect(cableIds).toContain(addedCable.id);
  });
});

it('draws one line for each pair of devices in the overview', () => {
  const cables = [
    createCable('Router/sdi-out-1', 'Monitor/sdi-in-1'),
    createCable('Monitor/sdi-out-1', 'Router/sdi-in-2'),
  ];

  const [bundles] = createStudioScene(cables, 0.05).backgroundPaths;

  expect(bundles?.pathData).toMatch(/^M[\d. ]+L[\d. ]+$/);
});
