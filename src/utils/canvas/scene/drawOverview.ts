import type { DeviceLayout } from '../../../types/canvas';
import type { PathShape, RectMm } from '../../../types/drawing';
import type { RenderFrame, SceneCable } from '../../../types/scene';
import { groupBy } from '../../collections/groupBy';
import { memoizeByObject } from '../../collections/memoize';
import { type Contour, createRect, formatPathData } from '../../drawing/contour';
import { MATERIAL_COLORS } from '../../drawing/panelColors';
import { createLinePathData } from '../cableCurves';
import { getBounds, getRectCenter, intersectsRect } from '../rects';
import { clampValue } from '../viewport';

/** With more 1-point lines than this, each fades in proportion, so that the devices remain visible. */
const OPAQUE_LINE_COUNT = 160;
const MIN_LINE_OPACITY = 0.25;

interface CableBundle {
  color: string;
  bounds: RectMm;
  pathData: string;
}

function createRectContour(rect: RectMm): Contour {
  const { xMm, yMm } = getRectCenter(rect);
  return createRect(rect.widthMm, rect.heightMm, 0, xMm, yMm);
}

/** Returns one physical pixel, or just under: the rasterisers draw such a line without outlining it. */
function getHairlineWidthMm({ pointsPerMm, pixelRatio }: RenderFrame): number {
  return 0.98 / (pointsPerMm * pixelRatio);
}

export function createHairlineStyle(
  lineCount: number,
  frame: RenderFrame,
): Pick<PathShape, 'strokeWidthMm' | 'strokeOpacity'> {
  return {
    strokeOpacity: clampValue(
      (OPAQUE_LINE_COUNT * frame.pixelRatio) / lineCount,
      MIN_LINE_OPACITY,
      1,
    ),
    strokeWidthMm: getHairlineWidthMm(frame),
  };
}

const getRectPathData = memoizeByObject(({ panels }: DeviceLayout) =>
  formatPathData(panels.map(({ rect }) => createRectContour(rect))),
);

/** Returns one line for each pair of devices. An invalid cable gives its bundle its colour. */
const listBundles = memoizeByObject((cables: readonly SceneCable[]): CableBundle[] => {
  const cablesByPair = new Map<string, SceneCable>();
  for (const cable of cables) {
    const fromId = cable.layout.cable.fromSocketRef.instanceId;
    const toId = cable.layout.cable.toSocketRef.instanceId;
    const pairKey = fromId < toId ? `${fromId} ${toId}` : `${toId} ${fromId}`;
    if (cable.status === 'error' || !cablesByPair.has(pairKey)) cablesByPair.set(pairKey, cable);
  }
  return Array.from(cablesByPair.values(), ({ color, layout: { from, to } }) => ({
    color,
    bounds: getBounds([from, to]),
    pathData: createLinePathData(from, to),
  }));
});

export function drawCableBundles(cables: readonly SceneCable[], frame: RenderFrame): PathShape[] {
  const bundles = listBundles(cables).filter(({ bounds }) => intersectsRect(bounds, frame.region));
  return Array.from(
    groupBy(bundles, ({ color }) => color),
    ([strokeColor, group]) => ({
      pathData: group.map(({ pathData }) => pathData).join(''),
      strokeColor,
      ...createHairlineStyle(bundles.length, frame),
    }),
  );
}

export function drawDeviceRects(devices: readonly DeviceLayout[], frame: RenderFrame): PathShape {
  return {
    pathData: devices.map(getRectPathData).join(''),
    fillColor: MATERIAL_COLORS.plastic,
    strokeColor: MATERIAL_COLORS.darkMetal,
    strokeWidthMm: getHairlineWidthMm(frame),
  };
}
