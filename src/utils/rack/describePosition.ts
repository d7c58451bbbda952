import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { RackContent, UnitRange } from '../../types/rack';
import type { DeviceInstance } from '../../types/records';
import { findDevicePosition } from '../length/cableEndpoints';
import { createDeviceOccupant, getBottomUnit } from './occupants';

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

/** Returns "Video case · U 8", "Video case · U 8 · rear", "Video case · U 3 · Shelf" or "Stage". */
export function describePosition(
  graph: SetupGraph,
  instance: DeviceInstance,
  localization: Translation,
): string {
  const { translate } = localization;
  const position = findDevicePosition(graph, instance);
  if (!position) return translate('rack.notInCase');
  if (position.kind === 'location') return position.location.name;

  const shelf = instance.shelfId ? graph.rackItems.get(instance.shelfId) : undefined;
  const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
  const range = shelf ?? createDeviceOccupant(instance, device, position.rackUnitTop);
  const parts = [position.rackCase.name, describeUnits(range, localization)];
  if (shelf) parts.push(translate(`rack.itemKind.${shelf.kind}`));
  else if (instance.side === 'rear') parts.push(translate('rack.rearMounted'));
  return parts.join(' · ');
}
