import type { DeviceLayout } from '../../../types/canvas';
import type { PanelDetail } from '../../../types/drawing';
import type {
  CanvasPalette,
  RenderFrame,
  Scene,
  SceneCable,
  ScenePanel,
} from '../../../types/scene';
import { drawPanel } from '../../drawing/drawPanel';
import { crossesRegion } from '../cableCurves';
import type { CanvasLayout } from '../layoutCanvas';
import { containsPoint, intersectsRect, measureDistanceMm } from '../rects';
import {
  MAX_CAPTION_COUNT,
  MAX_SCENE_CURVE_COUNT,
  MAX_SCENE_LABEL_COUNT,
  MAX_SCENE_PANEL_ELEMENT_COUNT,
} from './budgets';
import { drawCables, drawPlainCables, drawStatusMarkers } from './drawCables';
import { drawGrid } from './drawGrid';
import { drawCableBundles, drawDeviceRects, getHairlineWidthMm } from './drawOverview';
import { listCaptions, listLegibleTexts } from './sceneLabels';

/** A BNC socket is 6 points wide where connectors appear, and 3 points where dots do. */
const MIN_POINTS_PER_MM: Record<PanelDetail, number> = { full: 0.5, dots: 0.25 };
/** More panels than this rarely fit the element budget, and drawing them to find out is slow. */
const MAX_PANEL_COUNTS: Record<PanelDetail, number> = { full: 40, dots: 170 };
/** A small setup keeps its detail further out, since a phone shows it whole only there. */
const SMALL_SETUP_THRESHOLD_FACTOR = 0.4;
/** With more cables than this, those that only pass through run thin and behind the panels. */
const MAX_UNCLUTTERED_CABLE_COUNT = 120;
/** With more cables than this plugged in within the frame, the longest of them do too. */
const MAX_FOREGROUND_CABLE_COUNT = 250;
const BACKGROUND_CABLE_OPACITY = 0.4;
const CULLING_TOLERANCE = 60;

export interface SceneInput {
  layout: CanvasLayout;
  allCables: readonly SceneCable[];
  /** The cables that the signal family filter admits. */
  cables: readonly SceneCable[];
  frame: RenderFrame;
  palette: CanvasPalette;
}

type CableLayers = Pick<Scene, 'backgroundPaths' | 'foregroundPaths' | 'foregroundCables'>;

export function getMinPointsPerMm(detail: PanelDetail, layout: CanvasLayout): number {
  const isSmallSetup = layout.devicesById.size <= MAX_CAPTION_COUNT;
  return MIN_POINTS_PER_MM[detail] * (isSmallSetup ? SMALL_SETUP_THRESHOLD_FACTOR : 1);
}

/** A panel mounts one group, and one element for each of its paths. */
export function countPanelElements(panels: readonly ScenePanel[]): number {
  return panels.reduce((count, { drawing }) => count + 1 + drawing.paths.length, 0);
}

/** Returns the panels in the most detail that scale and budget allow; undefined for the overview. */
function listScenePanels(
  devices: readonly DeviceLayout[],
  input: SceneInput,
): ScenePanel[] | undefined {
  const { layout, frame } = input;
  const framedPanels = devices.flatMap((deviceLayout) =>
    deviceLayout.panels
      .filter(({ rect }) => intersectsRect(rect, frame.region))
      .map((panelLayout) => ({ ...panelLayout, deviceLayout })),
  );
  for (const detail of ['full', 'dots'] as const) {
    if (frame.pointsPerMm < getMinPointsPerMm(detail, layout)) continue;
    if (framedPanels.length > MAX_PANEL_COUNTS[detail]) continue;
    const panels = framedPanels.map(({ deviceLayout, panel, rect }) => ({
      key: `${deviceLayout.instance.id} ${panel.side}`,
      deviceLayout,
      panel,
      rect,
      drawing: drawPanel(deviceLayout.device, panel.side, detail),
    }));
    if (countPanelElements(panels) <= MAX_SCENE_PANEL_ELEMENT_COUNT) return panels;
  }
  return undefined;
}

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

function createCableLayers(input: SceneInput): CableLayers {
  const { frame, palette } = input;
  const cables = cullCables(input.cables, frame);
  const foregroundCables = listForegroundCables(cables, frame);
  const foregroundSet = new Set(foregroundCables);
  const backgroundCables = cables.filter((cable) => !foregroundSet.has(cable));
  const strokeWidthMm = getHairlineWidthMm(frame);
  return {
    foregroundCables,
    backgroundPaths:
      cables.length > MAX_SCENE_CURVE_COUNT
        ? drawCableBundles(backgroundCables, frame)
        : drawPlainCables(backgroundCables, {
            strokeWidthMm,
            strokeOpacity: BACKGROUND_CABLE_OPACITY,
          }),
    foregroundPaths: [
      ...drawCables(foregroundCables, frame.pointsPerMm, palette.cable),
      ...drawStatusMarkers(foregroundCables, frame.pointsPerMm, palette.cable),
    ],
  };
}

/** Returns the display list of one frame: culled, and reduced in detail until it fits the budgets. */
export function createScene(input: SceneInput): Scene {
  const { layout, frame, palette } = input;
  const devices = layout.deviceIndex.listItems(frame.region);
  const panels = listScenePanels(devices, input);
  if (!panels) {
    return {
      backgroundPaths: drawCableBundles(input.cables, frame),
      panels: [],
      foregroundPaths: [drawDeviceRects(devices, frame)],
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
