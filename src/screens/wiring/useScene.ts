import { useDeferredValue, useMemo, useState } from 'react';

import { useCanvasPalette } from '../../component/canvas/canvasPalette';
import { useAppState, useSetupGraph } from '../../store/core/storeContext';
import type { SetupGraph } from '../../types/graph';
import type { RenderFrame, Scene } from '../../types/scene';
import { layoutCanvas } from '../../utils/canvas/layoutCanvas';
import { createScene, type SceneInput } from '../../utils/canvas/scene/createScene';
import { filterSceneCables, listSceneCables } from '../../utils/canvas/scene/sceneCables';

/** Returns the cables as they were when `frame` last changed. */
function useInitialCables({ cables }: SetupGraph, frame: RenderFrame): SetupGraph['cables'] {
  const [snapshot, setSnapshot] = useState({ frame, cables, initialCables: cables });
  const initialCables = snapshot.frame === frame ? snapshot.initialCables : snapshot.cables;
  if (snapshot.cables !== cables) setSnapshot({ frame, cables, initialCables });
  return initialCables;
}

export function useScene(frame: RenderFrame): { scene: Scene; sceneInput: SceneInput } {
  const graph = useSetupGraph();
  const checkedGraph = useDeferredValue(graph);
  const initialCables = useInitialCables(graph, frame);
  const palette = useCanvasPalette();
  const families = useAppState(({ workspace }) => workspace.visibleSignalFamilies);

  const allCables = useMemo(
    () => listSceneCables(graph, palette.cable, checkedGraph),
    [graph, palette, checkedGraph],
  );
  const cables = useMemo(() => filterSceneCables(allCables, families), [allCables, families]);
  return useMemo(() => {
    const sceneInput = {
      layout: layoutCanvas(graph),
      allCables,
      cables,
      initialCables,
      frame,
      palette,
    };
    return { sceneInput, scene: createScene(sceneInput) };
  }, [graph, allCables, cables, initialCables, frame, palette]);
}
