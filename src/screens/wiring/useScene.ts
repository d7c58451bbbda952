import { useDeferredValue, useMemo } from 'react';

import { useCanvasPalette } from '../../component/canvas/canvasPalette';
import { useAppState, useSetupGraph } from '../../store/core/storeContext';
import type { RenderFrame, Scene } from '../../types/scene';
import { layoutCanvas } from '../../utils/canvas/layoutCanvas';
import { createScene, type SceneInput } from '../../utils/canvas/scene/createScene';
import { filterSceneCables, listSceneCables } from '../../utils/canvas/scene/sceneCables';

export function useScene(frame: RenderFrame): { scene: Scene; sceneInput: SceneInput } {
  const graph = useSetupGraph();
  const checkedGraph = useDeferredValue(graph);
  const palette = useCanvasPalette();
  const families = useAppState(({ workspace }) => workspace.visibleSignalFamilies);

  const allCables = useMemo(
    () => listSceneCables(graph, palette.cable, checkedGraph),
    [graph, palette, checkedGraph],
  );
  const cables = useMemo(() => filterSceneCables(allCables, families), [allCables, families]);
  return useMemo(() => {
    const sceneInput = { layout: layoutCanvas(graph), allCables, cables, frame, palette };
    return { sceneInput, scene: createScene(sceneInput) };
  }, [graph, allCables, cables, frame, palette]);
}
