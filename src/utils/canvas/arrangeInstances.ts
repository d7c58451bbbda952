import type { PointMm, RectMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { DeviceInstance, Location, RackCase } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { sortNaturally } from '../format/textOrder';
import { findDevicePosition, sortLocations } from '../length/cableEndpoints';
import { sortCases } from '../rack/rackIndex';
import { getFootprint, getSquareWidthMm } from './freeSpace';
import { layoutDevice } from './layoutDevice';
import { packRows } from './packRows';
import { getBounds } from './rects';

const GROUP_GAP_MM = 70;
/** Cases are tall, so their row may be this much wider than a square drawing. */
const GROUP_ROW_WIDTH_FACTOR = 1.6;

interface Slot extends RectMm {
  instance: DeviceInstance;
}

function offsetSlots({ slots, xMm, yMm }: PointMm & { slots: readonly Slot[] }): Slot[] {
  return slots.map((slot) => ({ ...slot, xMm: slot.xMm + xMm, yMm: slot.yMm + yMm }));
}

/** Packs groups of already positioned slots, each as one block. */
function packGroups(groups: readonly Slot[][], maxWidthMm: number, gapMm: number): Slot[] {
  const blocks = groups
    .filter((slots) => slots.length > 0)
    .map((slots) => ({ ...getBounds(slots), slots }));
  return packRows(blocks, { maxWidthMm, gapMm }).flatMap(offsetSlots);
}

/** Stacks a case's devices from its top unit down; those that share a unit form one row. */
function arrangeCase(graph: SetupGraph, slots: readonly Slot[]): Slot[] {
  const slotsByUnit = groupBy(slots, ({ instance }) => {
    const position = findDevicePosition(graph, instance);
    return position?.kind === 'rack' ? position.rackUnitTop : 0;
  });
  const getColumnIndex = ({ instance }: Slot): number => instance.columnIndex ?? 0;
  const rows = [...slotsByUnit]
    .sort(([firstUnit], [secondUnit]) => secondUnit - firstUnit)
    .map(([, row]) => row.sort((first, second) => getColumnIndex(first) - getColumnIndex(second)))
    .map((row) => packRows(row, { maxWidthMm: Infinity, gapMm: 0 }));
  return packGroups(rows, 0, 0);
}

function arrangeLocation(slots: readonly Slot[]): Slot[] {
  return packRows(slots, { maxWidthMm: getSquareWidthMm(slots), gapMm: 0 });
}

/** Returns every instance laid out as installed: blocks of locations above columns of cases. */
export function arrangeInstances(graph: SetupGraph): DeviceInstance[] {
  const slots = sortNaturally(graph.instances.values(), ({ name }) => name).map((instance) => ({
    ...getFootprint(layoutDevice(instance, graph.catalogue)),
    instance,
  }));
  const slotsByContainer = groupBy(slots, ({ instance }) => {
    const position = findDevicePosition(graph, instance);
    return position?.kind === 'rack' ? position.rackCase : position?.location;
  });
  const listSlots = (container: RackCase | Location | undefined): Slot[] =>
    slotsByContainer.get(container) ?? [];

  const locations = [undefined, ...sortLocations(graph.locations)];
  const rackCases = sortCases(graph.rackCases);
  const bands = [
    locations.map((location) => arrangeLocation(listSlots(location))),
    rackCases.map((rackCase) => arrangeCase(graph, listSlots(rackCase))),
  ];

  const maxWidthMm = getSquareWidthMm(bands.flat().map(getBounds)) * GROUP_ROW_WIDTH_FACTOR;
  const packedBands = bands.map((groups) => packGroups(groups, maxWidthMm, GROUP_GAP_MM));
  return packGroups(packedBands, 0, GROUP_GAP_MM).map(({ instance, xMm, yMm }) => ({
    ...instance,
    canvasXMm: xMm,
    canvasYMm: yMm,
  }));
}
