import type { SocketAnchor } from '../../../types/canvas';
import type { PathShape } from '../../../types/drawing';
import type { Highlight, Scene, SceneCable, SceneLayer } from '../../../types/scene';
import type { Selection, WorkspaceState } from '../../../types/workspace';
import { createCircle, formatPathData } from '../../drawing/contour';
import { getSocketKey, getSocketNodesById } from '../../graph/socketNodes';
import { TOUCH_RADIUS } from '../hitTesting';
import { getSocketAnchor } from '../layoutDevice';
import { createSquare } from '../rects';
import { MAX_HIGHLIGHT_CURVE_COUNT, MAX_HIGHLIGHT_PANEL_ELEMENT_COUNT } from './budgets';
import { positionCableTags, type TagRequest } from './cableTags';
import { cullCables, type SceneInput } from './createScene';
import { drawCables, drawPlainCables, drawStatusMarkers, getCableWidthMm } from './drawCables';
import { drawCableBundles, drawDeviceRects } from './drawOverview';
import { CAPTION_HEIGHT } from './sceneLabels';
import { countPanelElements } from './scenePanels';
import { GLOW_OPACITY } from './socketHighlight';

const CABLE_GLOW_WIDTH_RATIO = 4.5;
const SELECTION_OUTLINE_WIDTH = 1.5;
const HANDLE_DIAMETER = 34;

type Focus = Pick<WorkspaceState, 'selection' | 'highlightedCableIds'>;

function isEndSelected({ node }: SocketAnchor, selection: Selection | undefined): boolean {
  if (selection?.kind === 'device') return node.instance.id === selection.instanceId;
  return selection?.kind === 'socket' && node.key === getSocketKey(selection.socketRef);
}

/** Returns the ends of `cable` that get a tag; none when the cable is not in focus. */
function listNearEnds({ layout }: SceneCable, focus: Focus): TagRequest['nearEnd'][] {
  const { selection, highlightedCableIds } = focus;
  if (selection?.kind === 'cable' && selection.cableId === layout.cable.id) return ['from', 'to'];
  if (isEndSelected(layout.from, selection)) return ['from'];
  if (isEndSelected(layout.to, selection)) return ['to'];
  return highlightedCableIds?.has(layout.cable.id) ? ['from'] : [];
}

function findSelectedInstanceId(selection: Selection | undefined): string | undefined {
  if (selection?.kind === 'device') return selection.instanceId;
  return selection?.kind === 'socket' ? selection.socketRef.instanceId : undefined;
}

/** Redraws devices in the scene's detail, in the order of `instanceIds`, until the budget is used. */
function drawLitDevices(
  instanceIds: ReadonlySet<string>,
  scene: Scene,
  { layout, frame }: SceneInput,
): Pick<SceneLayer, 'backgroundPaths' | 'panels'> {
  if (scene.panels.length === 0) {
    const devices = [...instanceIds].flatMap((id) => layout.devicesById.get(id) ?? []);
    return { backgroundPaths: [drawDeviceRects(devices, frame)], panels: [] };
  }
  const panels = [...instanceIds].flatMap((id) =>
    scene.panels.filter(({ deviceLayout }) => deviceLayout.instance.id === id),
  );
  while (countPanelElements(panels) > MAX_HIGHLIGHT_PANEL_ELEMENT_COUNT) panels.pop();
  return { backgroundPaths: [], panels };
}

/** The dark outline keeps a handle visible on the light canvas. */
function drawHandles(
  anchors: readonly SocketAnchor[],
  { frame, palette }: SceneInput,
): PathShape[] {
  const diameterMm = HANDLE_DIAMETER / frame.pointsPerMm;
  const pathData = formatPathData(
    anchors.map(({ xMm, yMm }) => createCircle(diameterMm, xMm, yMm)),
  );
  const strokeWidthMm = SELECTION_OUTLINE_WIDTH / frame.pointsPerMm;
  const { handle, outline } = palette.cable;
  return [
    { pathData, strokeColor: outline, strokeWidthMm: 2 * strokeWidthMm },
    { pathData, fillColor: handle, fillOpacity: GLOW_OPACITY, strokeColor: handle, strokeWidthMm },
  ];
}

/** Outlines a selected device, and circles a selected socket or both ends of a selected cable. */
function drawSelectionMark(selection: Selection, input: SceneInput): PathShape[] {
  const { layout, frame, palette } = input;
  if (selection.kind === 'cable') {
    const cable = layout.cablesById.get(selection.cableId);
    return cable ? drawHandles([cable.from, cable.to], input) : [];
  }
  const device = layout.devicesById.get(findSelectedInstanceId(selection) ?? '');
  if (!device) return [];
  if (selection.kind === 'socket') {
    const node = getSocketNodesById(device.instance, device.device).get(
      selection.socketRef.socketId,
    );
    return node ? drawHandles([getSocketAnchor(device, node)], input) : [];
  }
  const { pathData } = drawDeviceRects([device], frame);
  const strokeWidthMm = SELECTION_OUTLINE_WIDTH / frame.pointsPerMm;
  return [{ pathData, strokeColor: palette.selection, strokeWidthMm }];
}

function drawFocusedCables(cables: SceneCable[], focus: Focus, input: SceneInput): PathShape[] {
  const { frame, palette } = input;
  if (cables.length > MAX_HIGHLIGHT_CURVE_COUNT) return drawCableBundles(cables, frame);
  const selectedCableId = focus.selection?.kind === 'cable' ? focus.selection.cableId : undefined;
  const selectedCables = cables.filter(({ layout }) => layout.cable.id === selectedCableId);
  const strokeWidthMm = getCableWidthMm(frame.pointsPerMm) * CABLE_GLOW_WIDTH_RATIO;
  return [
    ...drawPlainCables(selectedCables, { strokeWidthMm, strokeOpacity: GLOW_OPACITY }),
    ...drawCables(cables, frame.pointsPerMm, palette.cable),
    ...drawStatusMarkers(cables, frame.pointsPerMm, palette.cable),
  ];
}

/** Returns one outlined device without its cables. */
export function createDeviceLayer(instanceId: string, scene: Scene, input: SceneInput): SceneLayer {
  return {
    ...drawLitDevices(new Set([instanceId]), scene, input),
    foregroundPaths: drawSelectionMark({ kind: 'device', instanceId }, input),
  };
}

/** Lights the focused items, their cables and far ends. Returns undefined when none is on the canvas. */
export function createSelectionHighlight(
  focus: Focus,
  scene: Scene,
  input: SceneInput,
): Highlight | undefined {
  const { selection, highlightedCableIds } = focus;
  if (!selection && !highlightedCableIds) return undefined;
  const { layout, frame } = input;
  // The family filter thins out a device's cables, but never hides one that was asked for.
  const candidates = selection?.kind === 'device' ? input.cables : input.allCables;
  const cables = candidates.filter((cable) => listNearEnds(cable, focus).length > 0);
  const selectedDevice = layout.devicesById.get(findSelectedInstanceId(selection) ?? '');
  if (!selectedDevice && cables.length === 0) return undefined;

  const visibleCables = cullCables(cables, frame);
  const ends = visibleCables.flatMap(({ layout: { from, to } }) => [from, to]);
  const litKeys = new Set([
    ...(selectedDevice ? [selectedDevice.instance.id] : []),
    ...ends.map(({ node }) => node.instance.id),
  ]);
  const litDevices = drawLitDevices(litKeys, scene, input);

  const captionHeightMm = CAPTION_HEIGHT / frame.pointsPerMm;
  const tagObstacles = [
    ...(selection?.kind === 'device' && selectedDevice ? [selectedDevice.bounds] : []),
    ...litDevices.panels.map(({ rect }) => ({
      ...rect,
      yMm: rect.yMm - captionHeightMm,
      heightMm: captionHeightMm,
    })),
    ...ends.map((end) => createSquare(end, TOUCH_RADIUS / frame.pointsPerMm)),
  ];
  const tagRequests = visibleCables
    .slice(0, MAX_HIGHLIGHT_CURVE_COUNT)
    .flatMap((cable) => listNearEnds(cable, focus).map((nearEnd) => ({ cable, nearEnd })));
  return {
    ...litDevices,
    foregroundPaths: [
      ...drawFocusedCables(visibleCables, focus, input),
      ...(selection ? drawSelectionMark(selection, input) : []),
    ],
    litKeys,
    tags: positionCableTags(tagRequests, tagObstacles, frame),
  };
}
