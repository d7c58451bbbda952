import type { SignalFamily } from '../../../types/cabling';
import type { SetupGraph } from '../../../types/graph';
import type { CanvasPalette, SceneCable } from '../../../types/scene';
import { checkCable } from '../../rules/checkConnection';
import { layoutCanvas } from '../layoutCanvas';

/**
 * Colours each cable by its signal family, or red when it breaks a rule. Cables that are unchanged
 * since `checkedGraph` keep their result there, so an edit is drawn before all are checked again.
 */
export function listSceneCables(
  graph: SetupGraph,
  colors: CanvasPalette['cable'],
  checkedGraph = graph,
): SceneCable[] {
  return [...layoutCanvas(graph).cablesById.values()].flatMap((layout) => {
    const { cable } = layout;
    const check = checkCable(
      checkedGraph.cables.get(cable.id) === cable ? checkedGraph : graph,
      cable,
    );
    if (!check) return [];
    const { family, status } = check;
    return { layout, family, status, color: colors[status === 'error' ? status : family] };
  });
}

/** Keeps every cable when `families` is undefined. */
export function filterSceneCables(
  cables: readonly SceneCable[],
  families: readonly SignalFamily[] | undefined,
): readonly SceneCable[] {
  return families ? cables.filter(({ family }) => families.includes(family)) : cables;
}
