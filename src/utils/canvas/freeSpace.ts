import type { DeviceLayout } from '../../types/canvas';
import type { PointMm, RectMm, SizeMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import { sumBy } from '../collections/sumBy';
import { layoutDevice, MIN_SLOT_WIDTH_MM, PANEL_GAP_MM } from './layoutDevice';
import { expandRect, getBounds, intersectsRect } from './rects';
import { SpatialIndex } from './SpatialIndex';

const COLUMN_GAP_MM = 50;
/** Leaves room for cables and for the caption of the device below. */
const ROW_GAP_MM = 90;
/** One 19-inch panel and its gap, so that a small setup fills the width of a phone. */
const MIN_DRAWING_WIDTH_MM = 560;

type CanvasContent = Pick<SetupGraph, 'instances' | 'catalogue'>;

/** Returns the device's bounds plus the space that it keeps free to its right and below. */
export function getFootprint({ bounds }: DeviceLayout): RectMm {
  return {
    ...bounds,
    widthMm: Math.ceil(Math.max(bounds.widthMm, MIN_SLOT_WIDTH_MM) + COLUMN_GAP_MM),
    heightMm: Math.ceil(bounds.heightMm + ROW_GAP_MM),
  };
}

/** Returns the width at which `sizes` form a roughly square drawing. */
export function getSquareWidthMm(sizes: readonly SizeMm[]): number {
  const areaMm2 = sumBy(sizes, ({ widthMm, heightMm }) => widthMm * heightMm);
  return Math.max(MIN_DRAWING_WIDTH_MM, Math.sqrt(areaMm2));
}

/** Returns the first free position, in reading order, beside or below one of `footprints`. */
function findFreePosition(footprints: readonly RectMm[], size: RectMm): PointMm {
  const drawing = getBounds(footprints);
  const rightLimitMm = drawing.xMm + Math.max(drawing.widthMm, getSquareWidthMm(footprints));
  const index = new SpatialIndex(footprints.map((bounds) => ({ bounds })));
  const isFree = (rect: RectMm): boolean =>
    !index.listItems(rect).some(({ bounds }) => intersectsRect(bounds, rect));

  const freePosition = footprints
    .flatMap(({ xMm, yMm, widthMm, heightMm }) => [
      { xMm: xMm + widthMm, yMm },
      { xMm, yMm: yMm + heightMm },
    ])
    .filter(({ xMm }) => xMm + size.widthMm <= rightLimitMm)
    .sort((first, second) => first.yMm - second.yMm || first.xMm - second.xMm)
    .find((position) => isFree({ ...size, ...position }));
  return freePosition ?? { xMm: drawing.xMm, yMm: drawing.yMm + drawing.heightMm };
}

/** Returns `newInstances` at positions that overlap no device, nor each other. */
export function positionInFreeSpace(
  { instances, catalogue }: CanvasContent,
  newInstances: readonly DeviceInstance[],
): DeviceInstance[] {
  const footprints = Array.from(instances.values(), (instance) =>
    getFootprint(layoutDevice(instance, catalogue)),
  );
  return newInstances.map((instance) => {
    const footprint = getFootprint(layoutDevice(instance, catalogue));
    const position = findFreePosition(footprints, footprint);
    footprints.push({ ...footprint, ...position });
    return { ...instance, canvasXMm: position.xMm, canvasYMm: position.yMm };
  });
}

/** Returns the other instances that must move down, because `resizedInstance` would cover them. */
export function displaceCoveredInstances(
  { instances, catalogue }: CanvasContent,
  resizedInstance: DeviceInstance,
): DeviceInstance[] {
  const obstacles = [layoutDevice(resizedInstance, catalogue).bounds];
  const otherInstances = [...instances.values()]
    .filter(({ id }) => id !== resizedInstance.id)
    .sort((first, second) => first.canvasYMm - second.canvasYMm);

  return otherInstances.flatMap((instance) => {
    const bounds = { ...layoutDevice(instance, catalogue).bounds };
    const findObstacle = (): RectMm | undefined =>
      obstacles.find((obstacle) => intersectsRect(obstacle, expandRect(bounds, PANEL_GAP_MM / 2)));
    for (let obstacle = findObstacle(); obstacle; obstacle = findObstacle()) {
      bounds.yMm = Math.ceil(obstacle.yMm + obstacle.heightMm + ROW_GAP_MM);
    }
    if (bounds.yMm === instance.canvasYMm) return [];
    obstacles.push(bounds);
    return [{ ...instance, canvasYMm: bounds.yMm }];
  });
}
