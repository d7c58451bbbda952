import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { RackContent, RackOccupant, UnitRange } from '../../types/rack';
import type { DeviceInstance, RackCase } from '../../types/records';
import { findDevicePosition } from '../length/cableEndpoints';
import { createDeviceOccupant, createItemOccupant, getBottomUnit } from './occupants';

type Translation = Pick<Localization, 'translate'>;

/** Returns "U 8" or "U 7–8". */
export function describeUnits(range: UnitRange, { translate }: Translation): string {
  const { rackUnitTop, heightRU } = range;
  const units = heightRU > 1 ? `${getBottomUnit(range)}–${rackUnitTop}` : String(rackUnitTop);
  return translate('rack.units', { units });
}

/** Returns a device's name, or "Shelf", "Drawer" or "Blanking panel". */
export function getContentName(content: RackContent, { translate }: Translation): string {
  return content.kind === 'device'
    ? content.instance.name
    : translate(`rack.itemKind.${content.rackItem.kind}`);
}

function describeSlot(occupant: RackOccupant, localization: Translation): string {
  const parts = [describeUnits(occupant, localization)];
  if (occupant.kind === 'rackItem') parts.push(getContentName(occupant, localization));
  if (occupant.side === 'rear') parts.push(localization.translate('rack.rearMounted'));
  return parts.join(' · ');
}

export function describeRackPosition(
  rackCase: RackCase,
  occupant: RackOccupant,
  localization: Translation,
): string {
  return `${rackCase.name} · ${describeSlot(occupant, localization)}`;
}

/** Returns "U 8", "U 8 · rear" or "U 3 · Shelf"; undefined for a device outside the cases. */
export function describeDeviceSlot(
  graph: SetupGraph,
  instance: DeviceInstance,
  localization: Translation,
): string | undefined {
  const position = findDevicePosition(graph, instance);
  if (position?.kind !== 'rack') return undefined;

  const shelf = instance.shelfId ? graph.rackItems.get(instance.shelfId) : undefined;
  const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
  const occupant = shelf
    ? createItemOccupant(shelf)
    : createDeviceOccupant(instance, device, position.rackUnitTop);
  return describeSlot(occupant, localization);
}

/** Returns a text such as "Video case · U 8" or "Stage". */
export function describePosition(
  graph: SetupGraph,
  instance: DeviceInstance,
  localization: Translation,
): string {
  const position = findDevicePosition(graph, instance);
  if (!position) return localization.translate('rack.notInCase');
  if (position.kind === 'location') return position.location.name;
  return `${position.rackCase.name} · ${describeDeviceSlot(graph, instance, localization)}`;
}
