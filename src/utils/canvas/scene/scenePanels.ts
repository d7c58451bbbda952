import type { DeviceLayout } from '../../../types/canvas';
import type { Drawing } from '../../../types/drawing';
import type { RenderFrame, ScenePanel } from '../../../types/scene';
import { sumBy } from '../../collections/sumBy';
import { drawPanel } from '../../drawing/drawPanel';
import { selectConnectorDetail } from '../../drawing/legibility';
import type { CanvasLayout } from '../layoutCanvas';
import { containsRect, getRectCenter, intersectsRect } from '../rects';
import { MAX_CAPTION_COUNT, MAX_SCENE_PANEL_ELEMENT_COUNT } from './budgets';
import { measureCenterOffset } from './renderFrame';

/** A BNC socket is 6 points wide where connectors appear, and 3 points where dots do. */
const MIN_POINTS_PER_MM = { connectors: 0.5, dots: 0.25 };
/** A small setup keeps its detail further out, since a phone shows it whole only there. */
const SMALL_SETUP_THRESHOLD_FACTOR = 0.4;

export function getMinPointsPerMm(
  detail: keyof typeof MIN_POINTS_PER_MM,
  layout: CanvasLayout,
): number {
  const isSmallSetup = layout.devicesById.size <= MAX_CAPTION_COUNT;
  return MIN_POINTS_PER_MM[detail] * (isSmallSetup ? SMALL_SETUP_THRESHOLD_FACTOR : 1);
}

/** An overview has no grid, so a pan uncovers nothing beyond a frame that holds all of it. */
export function isCompleteOverview(layout: CanvasLayout, frame: RenderFrame): boolean {
  return (
    frame.pointsPerMm < getMinPointsPerMm('dots', layout) &&
    containsRect(frame.region, layout.bounds)
  );
}

/** A drawing mounts one group, one element for each path, and two more for each gradient. */
function countDrawingElements({ paths }: Drawing): number {
  return 1 + sumBy(paths, ({ fillGradient }) => (fillGradient ? 3 : 1));
}

export function countPanelElements(panels: readonly ScenePanel[]): number {
  return sumBy(panels, ({ drawing }) => countDrawingElements(drawing));
}

function listDotPanels(deviceLayout: DeviceLayout, { region }: RenderFrame): ScenePanel[] {
  return deviceLayout.panels
    .filter(({ rect }) => intersectsRect(rect, region))
    .map(({ panel, rect }) => ({
      key: `${deviceLayout.instance.id} ${panel.side}`,
      deviceLayout,
      panel,
      rect,
      drawing: drawPanel(deviceLayout.device, panel.side, 'dots'),
    }));
}

/**
 * Returns the panels in `frame`, in full detail from the centre outward for as long as the element
 * budget lasts. Returns undefined where scale or budget allows only the overview.
 */
export function listScenePanels(
  layout: CanvasLayout,
  frame: RenderFrame,
): ScenePanel[] | undefined {
  if (frame.pointsPerMm < getMinPointsPerMm('dots', layout)) return undefined;
  const panels = layout.deviceIndex
    .listItems(frame.region)
    .flatMap((device) => listDotPanels(device, frame));
  let spareElementCount = MAX_SCENE_PANEL_ELEMENT_COUNT - countPanelElements(panels);
  if (spareElementCount < 0) return undefined;
  if (frame.pointsPerMm < getMinPointsPerMm('connectors', layout)) return panels;

  const measureOffset = ({ rect }: ScenePanel): number =>
    measureCenterOffset(getRectCenter(rect), frame);
  const panelsFromCenter = [...panels].sort(
    (first, second) => measureOffset(first) - measureOffset(second),
  );
  const detail = selectConnectorDetail(frame.pointsPerMm);
  for (const scenePanel of panelsFromCenter) {
    const drawing = drawPanel(scenePanel.deviceLayout.device, scenePanel.panel.side, detail);
    spareElementCount -= countDrawingElements(drawing) - countDrawingElements(scenePanel.drawing);
    if (spareElementCount < 0) break;
    scenePanel.drawing = drawing;
  }
  return panels;
}
