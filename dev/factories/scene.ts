import { SIGNAL_FAMILIES } from '../../src/types/cabling';
import type { SetupGraph } from '../../src/types/graph';
import type { CanvasPalette } from '../../src/types/scene';
import { layoutCanvas } from '../../src/utils/canvas/layoutCanvas';
import type { SceneInput } from '../../src/utils/canvas/scene/createScene';
import { createRenderFrame } from '../../src/utils/canvas/scene/renderFrame';
import { listSceneCables } from '../../src/utils/canvas/scene/sceneCables';

/** Each colour is its own name, so that a test can tell what a path stands for. */
const palette: CanvasPalette = {
  cable: Object.fromEntries(
    [...SIGNAL_FAMILIES, 'warning', 'error', 'outline', 'handle'].map((name) => [name, name]),
  ) as CanvasPalette['cable'],
  grid: 'grid',
  selection: 'selection',
};

/** Frames the canvas's origin on a phone. */
export function createSceneInput(graph: SetupGraph, pointsPerMm = 0.75): SceneInput {
  const viewport = { pointsPerMm, offsetX: 0, offsetY: 0 };
  const frame = createRenderFrame(viewport, { width: 390, height: 844 }, 3);
  const cables = listSceneCables(graph, palette.cable);
  return { layout: layoutCanvas(graph), allCables: cables, cables, frame, palette };
}
