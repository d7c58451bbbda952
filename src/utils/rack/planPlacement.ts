import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type {
  PlacementSubject,
  PlacementTarget,
  RackContent,
  RackEdit,
  RackItemKind,
  RackOccupant,
  SlotTarget,
} from '../../types/rack';
import type { DeviceInstance, RackItem, RackSide, RecordChange } from '../../types/records';
import { RACK_UNIT_MM } from '../length/listRouteLegs';
import { createRecordMeta, putRecord } from '../records/recordChanges';
import { findConflict } from './conflicts';
import { selectShelfPanel, SHELF_FLOOR_MM } from './layoutShelf';
import { createDeviceOccupant, createItemOccupant } from './occupants';
import { listContainedInstances, listOccupants } from './rackIndex';

const DEFAULT_HEIGHTS_RU: Record<RackItemKind, number> = { shelf: 1, drawer: 2, blank: 1 };
const MAX_AUTOMATIC_SHELF_HEIGHT_RU = 4;
const EMPTY_EDIT: RackEdit = { changes: [] };

type PlacementFields = Partial<
  Pick<DeviceInstance, 'caseId' | 'rackUnitTop' | 'side' | 'columnIndex' | 'shelfId' | 'locationId'>
>;

/** Replaces the whole placement. Without `fields`, the device is in the default location. */
export function replacePlacement(
  instance: DeviceInstance,
  fields: PlacementFields = {},
): DeviceInstance {
  const { caseId, rackUnitTop, side = 'front', columnIndex, shelfId, locationId } = fields;
  return { ...instance, caseId, rackUnitTop, side, columnIndex, shelfId, locationId };
}

/** Returns the changes that move the devices of a deleted container to the default location. */
export function listPlacementResets(graph: SetupGraph, containerId: string): RecordChange[] {
  return listContainedInstances(graph, containerId).map((instance) =>
    putRecord('instance', replacePlacement(instance)),
  );
}

/** The item gets its case and units when it is placed. */
function createUnplacedItem(graph: SetupGraph, kind: RackItemKind, heightRU: number): RackItem {
  const setupId = graph.setup.id;
  return { ...createRecordMeta(), setupId, kind, heightRU, caseId: '', rackUnitTop: heightRU };
}

/** Returns the records that `subject` stands for; undefined when they have been deleted. */
export function findSubjectContent(
  graph: SetupGraph,
  subject: PlacementSubject,
): RackContent | undefined {
  if (subject.kind === 'device') {
    const instance = graph.instances.get(subject.instanceId);
    const device = instance && graph.catalogue.findDevice(instance.catalogueDeviceId);
    return instance && { kind: 'device', id: instance.id, instance, device };
  }
  const rackItem =
    subject.kind === 'rackItem'
      ? graph.rackItems.get(subject.rackItemId)
      : createUnplacedItem(graph, subject.itemKind, DEFAULT_HEIGHTS_RU[subject.itemKind]);
  return rackItem && { kind: 'rackItem', id: rackItem.id, rackItem };
}

export function needsShelf(content: RackContent): boolean {
  return content.kind === 'device' && content.device?.rackUnits === 0;
}

function measureShelfHeightRU(device: CatalogueDevice): number {
  const heightMm = selectShelfPanel(device, 'front').heightMm + SHELF_FLOOR_MM;
  return Math.min(Math.ceil(heightMm / RACK_UNIT_MM), MAX_AUTOMATIC_SHELF_HEIGHT_RU);
}

/** Returns what `content` puts on the rails at `slot`: a new shelf for a device that needs one. */
export function createSlotOccupant(
  graph: SetupGraph,
  content: RackContent,
  slot: SlotTarget,
): RackOccupant {
  const { caseId, rackUnitTop } = slot;
  if (content.kind === 'rackItem') {
    return createItemOccupant({ ...content.rackItem, caseId, rackUnitTop });
  }
  const { instance, device } = content;
  if (device && needsShelf(content)) {
    const shelf = createUnplacedItem(graph, 'shelf', measureShelfHeightRU(device));
    return createItemOccupant({ ...shelf, caseId, rackUnitTop });
  }
  return createDeviceOccupant(replacePlacement(instance, slot), device, rackUnitTop);
}

function listSlotChanges(content: RackContent, occupant: RackOccupant): RecordChange[] {
  if (occupant.kind === 'device') {
    const columnIndex = occupant.widthFraction === 'full' ? undefined : occupant.columnIndex;
    return [putRecord('instance', { ...occupant.instance, columnIndex })];
  }
  const itemChange = putRecord('rackItem', occupant.rackItem);
  if (content.kind === 'rackItem') return [itemChange];
  const instance = replacePlacement(content.instance, { shelfId: occupant.id });
  return [itemChange, putRecord('instance', instance)];
}

function planSlotPlacement(graph: SetupGraph, content: RackContent, slot: SlotTarget): RackEdit {
  const rackCase = graph.rackCases.get(slot.caseId);
  if (!rackCase) return EMPTY_EDIT;
  const occupant = createSlotOccupant(graph, content, slot);
  const conflict = findConflict(rackCase, occupant, listOccupants(graph, rackCase.id), {
    canShareUnits: slot.isMountedBehind ?? false,
  });
  return conflict ? { changes: [], conflict } : { changes: listSlotChanges(content, occupant) };
}

/** Only a device goes into a location, and only one without rack ears onto a shelf or into a drawer. */
export function planPlacement(
  graph: SetupGraph,
  content: RackContent,
  target: PlacementTarget,
): RackEdit {
  if (target.kind === 'slot') return planSlotPlacement(graph, content, target);
  if (content.kind !== 'device') return EMPTY_EDIT;
  if (target.kind === 'shelf') {
    const shelf = graph.rackItems.get(target.shelfId);
    if (!shelf || shelf.kind === 'blank' || !needsShelf(content)) return EMPTY_EDIT;
  }
  return { changes: [putRecord('instance', replacePlacement(content.instance, target))] };
}

/** The item keeps its lowest unit where the space above permits, and otherwise grows downward. */
export function planItemResize(graph: SetupGraph, rackItem: RackItem, heightRU: number): RackEdit {
  const { caseId, rackUnitTop } = rackItem;
  const content = createItemOccupant({ ...rackItem, heightRU });
  const planAt = (top: number): RackEdit =>
    planSlotPlacement(graph, content, { kind: 'slot', caseId, rackUnitTop: top });

  const preferredTop = rackUnitTop + heightRU - rackItem.heightRU;
  const edits = [planAt(preferredTop)];
  for (let top = preferredTop - 1; top >= rackUnitTop; top -= 1) edits.push(planAt(top));
  return (
    edits.find(({ conflict }) => !conflict) ??
    edits.find(({ conflict }) => conflict?.kind === 'overlap') ??
    planAt(preferredTop)
  );
}

/** Moves a device to the other rails of its units, or turns it around on its shelf. */
export function planSideChange(
  graph: SetupGraph,
  instance: DeviceInstance,
  side: RackSide,
): RackEdit {
  const { caseId, rackUnitTop, columnIndex } = instance;
  if (caseId === undefined || rackUnitTop === undefined || instance.shelfId) {
    return { changes: [putRecord('instance', { ...instance, side })] };
  }
  const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
  return planSlotPlacement(graph, createDeviceOccupant(instance, device, rackUnitTop), {
    kind: 'slot',
    caseId,
    rackUnitTop,
    columnIndex,
    side,
    isMountedBehind: true,
  });
}
