import type { WidthFraction } from '../../types/catalogue';
import type { PointMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type {
  CaseDrop,
  CaseLayout,
  Drop,
  RackContent,
  SlotCell,
  SlotTarget,
} from '../../types/rack';
import type { Location, RackCase } from '../../types/records';
import { getRectCenter } from '../canvas/rects';
import { clampValue } from '../canvas/viewport';
import { findDevicePosition, getOppositeSide, sortLocations } from '../length/cableEndpoints';
import {
  getFootprintRect,
  getUnitAt,
  mirrorColumnIndex,
  RACK_WIDTH_MM,
  SIDE_WALL_MM,
} from './caseGeometry';
import { canHoldDevices, COLUMN_COUNTS, listUnits } from './occupants';
import { createSlotOccupant, needsShelf, planPlacement } from './planPlacement';
import { listOccupants } from './rackIndex';

function getWidthFraction(content: RackContent): WidthFraction {
  if (content.kind === 'rackItem' || needsShelf(content)) return 'full';
  return content.device?.widthFraction ?? 'full';
}

function getColumnIndexAt(layout: CaseLayout, widthFraction: WidthFraction, xMm: number): number {
  const columnCount = COLUMN_COUNTS[widthFraction];
  const viewColumnIndex = Math.floor(((xMm - SIDE_WALL_MM) / RACK_WIDTH_MM) * columnCount);
  const columnIndex = clampValue(viewColumnIndex, 0, columnCount - 1);
  return mirrorColumnIndex(layout, { widthFraction, columnIndex });
}

/**
 * A mounted device keeps its rails, and any other takes those that face the viewer. A device that
 * is released where it already is may go on sharing its units.
 */
function createSlot(
  { rackCase, caseSide }: CaseLayout,
  content: RackContent,
  position: Required<Pick<SlotTarget, 'rackUnitTop' | 'columnIndex'>>,
): SlotTarget {
  const slot = { kind: 'slot', caseId: rackCase.id, ...position } as const;
  if (content.kind !== 'device' || !content.instance.caseId) return { ...slot, side: caseSide };
  const { caseId, rackUnitTop, columnIndex = 0, side } = content.instance;
  const isUnmoved =
    caseId === slot.caseId && rackUnitTop === slot.rackUnitTop && columnIndex === slot.columnIndex;
  return { ...slot, side, isMountedBehind: isUnmoved };
}

/** Returns each `rackUnitTop` at which `heightRU` units cover `unit`, nearest to `preferredTop` first. */
function listCoveringTops(unit: number, heightRU: number, preferredTop: number): number[] {
  return listUnits({ rackUnitTop: unit + heightRU - 1, heightRU }).sort(
    (first, second) => Math.abs(first - preferredTop) - Math.abs(second - preferredTop),
  );
}

function createSlotDrop(
  graph: SetupGraph,
  rackCase: RackCase,
  content: RackContent,
  target: SlotTarget,
): CaseDrop {
  const { conflict } = planPlacement(graph, content, target);
  return {
    kind: 'case',
    rackCase,
    target,
    footprint: createSlotOccupant(graph, content, target),
    conflict,
  };
}

/**
 * Returns what a release at `point` does. The result always covers the unit at `point`, shifted into
 * free space where that is possible. `grabFraction` is where the subject is held, 0 being its top.
 */
export function resolveCaseDrop(
  graph: SetupGraph,
  layout: CaseLayout,
  content: RackContent,
  point: PointMm,
  grabFraction = 0,
): CaseDrop {
  const { rackCase } = layout;
  const unit = getUnitAt(layout, point.yMm);
  const shelf = listOccupants(graph, rackCase.id).find(
    (occupant) => canHoldDevices(occupant) && listUnits(occupant).includes(unit),
  );
  if (shelf && needsShelf(content)) {
    return {
      kind: 'case',
      rackCase,
      target: { kind: 'shelf', shelfId: shelf.id },
      footprint: shelf,
    };
  }

  const columnIndex = getColumnIndexAt(layout, getWidthFraction(content), point.xMm);
  const createSlotAt = (rackUnitTop: number): SlotTarget =>
    createSlot(layout, content, { rackUnitTop, columnIndex });
  const { heightRU } = createSlotOccupant(graph, content, createSlotAt(unit));
  const grabbedTop = unit + Math.min(Math.floor(grabFraction * heightRU), heightRU - 1);
  const preferredTop = Math.min(Math.max(grabbedTop, heightRU), rackCase.heightRU);
  const target =
    listCoveringTops(unit, heightRU, preferredTop)
      .map(createSlotAt)
      .find((slot) => !planPlacement(graph, content, slot).conflict) ?? createSlotAt(preferredTop);

  const drop = createSlotDrop(graph, rackCase, content, target);
  if (drop.conflict?.kind !== 'overlap') return drop;
  const side = getOppositeSide(drop.conflict.obstacles[0].side);
  const behindDrop = createSlotDrop(graph, rackCase, content, {
    ...target,
    side,
    isMountedBehind: true,
  });
  return behindDrop.conflict ? drop : { ...drop, behindDrop };
}

/** Divides the case into the cells that a tap can place `content` on, free or not. */
export function listSlotCells(
  graph: SetupGraph,
  layout: CaseLayout,
  content: RackContent,
): SlotCell[] {
  const { heightRU } = layout.rackCase;
  const widthFraction = getWidthFraction(content);
  return listUnits({ rackUnitTop: heightRU, heightRU }).flatMap((unit) =>
    Array.from({ length: COLUMN_COUNTS[widthFraction] }, (_, viewColumnIndex) => {
      const columnIndex = mirrorColumnIndex(layout, {
        widthFraction,
        columnIndex: viewColumnIndex,
      });
      const rect = getFootprintRect(layout, {
        rackUnitTop: unit,
        heightRU: 1,
        widthFraction,
        columnIndex,
      });
      const drop = resolveCaseDrop(graph, layout, content, getRectCenter(rect));
      return { unit, viewColumnIndex, rect, drop };
    }),
  );
}

/** Only a device can go into a location. */
export function resolveLocationDrop(location: Location, content: RackContent): Drop | undefined {
  if (content.kind !== 'device') return undefined;
  return { kind: 'location', location, target: { kind: 'location', locationId: location.id } };
}

/** The tray takes a device out of its case, into the default location. Any other stays where it is. */
export function resolveTrayDrop(graph: SetupGraph, content: RackContent): Drop | undefined {
  const [defaultLocation] = sortLocations(graph.locations);
  const isInCase =
    content.kind === 'device' && findDevicePosition(graph, content.instance)?.kind === 'rack';
  return isInCase && defaultLocation ? resolveLocationDrop(defaultLocation, content) : undefined;
}
