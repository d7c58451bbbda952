import type { CableLayout, SetupThumbnailData } from '../../types/canvas';
import type { RectMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import { getSocketFamily } from '../graph/socketSignals';
import { checkCable } from '../rules/checkConnection';
import { type CanvasLayout, layoutCanvas } from './layoutCanvas';
import { containsPoint, expandRect, getBounds, getRectCenter, intersectsRect } from './rects';
import { clampValue } from './viewport';

const ASPECT_RATIO = 2.8;
const MIN_WIDTH_MM = 540;
const MAX_WIDTH_MM = 640;
const MARGIN_MM = 24;
const MAX_PANEL_COUNT = 8;
const MAX_CABLE_COUNT = 40;
const MAX_CANDIDATE_COUNT = 40;

function createRegionAround(bounds: RectMm): RectMm {
  const paddedBounds = expandRect(bounds, MARGIN_MM);
  const requiredWidthMm = Math.max(paddedBounds.widthMm, paddedBounds.heightMm * ASPECT_RATIO);
  const widthMm = clampValue(requiredWidthMm, MIN_WIDTH_MM, MAX_WIDTH_MM);
  const heightMm = widthMm / ASPECT_RATIO;
  const { xMm, yMm } = getRectCenter(bounds);
  return { xMm: xMm - widthMm / 2, yMm: yMm - heightMm / 2, widthMm, heightMm };
}

function countPlugs({ from, to }: CableLayout, region: RectMm): number {
  return Number(containsPoint(region, from)) + Number(containsPoint(region, to));
}

/** Returns the region, around one of the first devices or cabled pairs, that shows the most plugs. */
function findBusiestRegion(layout: CanvasLayout, cables: readonly CableLayout[]): RectMm {
  const devices = [...layout.devicesById.values()].slice(0, MAX_CANDIDATE_COUNT);
  const sampleCables = cables.slice(0, MAX_CANDIDATE_COUNT * MAX_PANEL_COUNT);
  const cabledPairs = cables
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ from, to }) =>
      [from, to].flatMap(({ node }) => layout.devicesById.get(node.instance.id) ?? []),
    );
  const [busiest] = [...cabledPairs, ...devices.map((device) => [device])]
    .map((group) => createRegionAround(getBounds(group.map(({ bounds }) => bounds))))
    .map((region) => ({
      region,
      plugCount: sampleCables.reduce((count, cable) => count + countPlugs(cable, region), 0),
    }))
    .sort((first, second) => second.plugCount - first.plugCount);
  return busiest?.region ?? createRegionAround(layout.bounds);
}

/** The result has at most 8 panels and 40 signal cables, and no panel for an empty setup. */
export function createSetupThumbnail(graph: SetupGraph): SetupThumbnailData {
  const layout = layoutCanvas(graph);
  const cables = [...layout.cablesById.values()].filter(
    ({ from }) => getSocketFamily(from.node.socket) !== 'power',
  );
  const region = findBusiestRegion(layout, cables);
  return {
    region,
    panels: layout.deviceIndex
      .listItems(region)
      .flatMap(({ instance: { catalogueDeviceId }, panels }) =>
        panels
          .filter(({ rect }) => intersectsRect(rect, region))
          .map(({ panel: { side }, rect: { xMm, yMm } }) => ({
            catalogueDeviceId,
            side,
            xMm,
            yMm,
          })),
      )
      .slice(0, MAX_PANEL_COUNT),
    cables: cables
      .filter((cable) => countPlugs(cable, region) > 0)
      .slice(0, MAX_CABLE_COUNT)
      .map(({ cable, curve: [from, first, second, to] }) => ({
        family: checkCable(graph, cable)?.family ?? 'data',
        curve: [{ xMm: from.xMm, yMm: from.yMm }, first, second, { xMm: to.xMm, yMm: to.yMm }],
      })),
  };
}
