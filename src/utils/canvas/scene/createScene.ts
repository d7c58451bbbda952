import type { PathShape } from '../../../types/drawing';
import type { SetupGraph } from '../../../types/graph';
import type { CanvasPalette, RenderFrame, Scene, SceneCable } from '../../../types/scene';
import { crossesRegion } from '../cableCurves';
import type { CanvasLayout } from '../layoutCanvas';
import {
  clipRect,
  containsPoint,
  expandRect,
  getBounds,
  intersectsRect,
  measureDistanceMm,
} from '../rects';
import { MAX_SCENE_CURVE_COUNT, MAX_SCENE_LABEL_COUNT } from './budgets';
import { drawCables, drawPlainCables, drawStatusMarkers } from './drawCables';
import { drawGrid } from './drawGrid';
import { createHairlineStyle, drawCableBundles, drawDeviceRects } from './drawOverview';
import { listCaptions, listLegibleTexts } from './sceneLabels';
import { listScenePanels } from './scenePanels';

/** With more cables than this, those that only pass through run thin and behind the panels. */
const MAX_UNCLUTTERED_CABLE_COUNT = 120;
/** With more cables than this plugged in within the frame, the longest of them do too. */
const MAX_FOREGROUND_CABLE_COUNT = 250;
const MAX_OVERLAY_CABLE_COUNT = 20;
/** Covers a status marker. */
const OVERLAY_MARGIN_MM = 20;
const CULLING_TOLERANCE = 60;

export interface SceneInput {
  layout: CanvasLayout;
  allCables: readonly SceneCable[];
  /** The cables that the signal family filter admits. */
  cables: readonly SceneCable[];
  /** The cables that existed when `frame` was first drawn. Defaults to all of them. */
  initialCables?: SetupGraph['cables'];
  frame: RenderFrame;
  palette: CanvasPalette;
}

type CableLayers = Pick<
  Scene,
  'backgroundPaths' | 'foregroundPaths' | 'foregroundCables' | 'overlay'
>;

export function cullCables(cables: readonly SceneCable[], frame: RenderFrame): SceneCable[] {
  const { region, pointsPerMm } = frame;
  return cables.filter(
    ({ layout: { bounds, curve } }) =>
      intersectsRect(bounds, region) &&
      crossesRegion(curve, region, CULLING_TOLERANCE / pointsPerMm),
  );
}

function listForegroundCables(cables: SceneCable[], { region }: RenderFrame): SceneCable[] {
  if (cables.length <= MAX_UNCLUTTERED_CABLE_COUNT) return cables;
  return cables
    .filter(({ layout: { from, to } }) => containsPoint(region, from) || containsPoint(region, to))
    .map((cable) => ({ cable, spanMm: measureDistanceMm(cable.layout.from, cable.layout.to) }))
    .sort((first, second) => first.spanMm - second.spanMm)
    .slice(0, MAX_FOREGROUND_CABLE_COUNT)
    .map(({ cable }) => cable);
}

function drawForeground(
  cables: readonly SceneCable[],
  { frame, palette }: SceneInput,
): PathShape[] {
  return [
    ...drawCables(cables, frame.pointsPerMm, palette.cable),
    ...drawStatusMarkers(cables, frame.pointsPerMm, palette.cable),
  ];
}

/** A sparse frame is quick to rasterise, so it needs no overlay. */
function listOverlayCables(cables: SceneCable[], { initialCables }: SceneInput): SceneCable[] {
  if (!initialCables || cables.length <= MAX_OVERLAY_CABLE_COUNT) return [];
  const addedCables = cables.filter(({ layout }) => !initialCables.has(layout.cable.id));
  return addedCables.length <= MAX_OVERLAY_CABLE_COUNT ? addedCables : [];
}

function createOverlay(cables: readonly SceneCable[], input: SceneInput): Scene['overlay'] {
  if (cables.length === 0) return undefined;
  const bounds = getBounds(cables.map(({ layout }) => layout.bounds));
  return {
    region: clipRect(expandRect(bounds, OVERLAY_MARGIN_MM), input.frame.region),
    backgroundPaths: [],
    panels: [],
    foregroundPaths: drawForeground(cables, input),
  };
}

function createCableLayers(input: SceneInput): CableLayers {
  const { frame } = input;
  const visibleCables = cullCables(input.cables, frame);
  const overlayCables = listOverlayCables(visibleCables, input);
  const cables = visibleCables.filter((cable) => !overlayCables.includes(cable));
  const foregroundCables = listForegroundCables(cables, frame);
  const foregroundSet = new Set(foregroundCables);
  const backgroundCables = cables.filter((cable) => !foregroundSet.has(cable));
  return {
    foregroundCables: [...foregroundCables, ...overlayCables],
    backgroundPaths:
      visibleCables.length > MAX_SCENE_CURVE_COUNT
        ? drawCableBundles(backgroundCables, frame)
        : drawPlainCables(backgroundCables, createHairlineStyle(cables.length, frame)),
    foregroundPaths: drawForeground(foregroundCables, input),
    overlay: createOverlay(overlayCables, input),
  };
}

/** Returns the display list of one frame: culled, and reduced in detail until it fits the budgets. */
export function createScene(input: SceneInput): Scene {
  const { layout, frame, palette } = input;
  const panels = listScenePanels(layout, frame);
  if (!panels) {
    return {
      backgroundPaths: drawCableBundles(input.cables, frame),
      panels: [],
      foregroundPaths: [drawDeviceRects(layout.deviceIndex.listItems(frame.region), frame)],
      foregroundCables: [],
      captions: [],
      texts: [],
    };
  }
  const cableLayers = createCableLayers(input);
  const captions = listCaptions(panels, layout, frame);
  return {
    ...cableLayers,
    backgroundPaths: [drawGrid(frame, palette.grid), ...cableLayers.backgroundPaths],
    panels,
    captions,
    texts: listLegibleTexts(panels, frame, MAX_SCENE_LABEL_COUNT - captions.length),
  };
}
