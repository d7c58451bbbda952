import type { CatalogueDevice, WidthFraction } from '../../types/catalogue';
import type { RackContent, RackContentRef, RackOccupant, UnitRange } from '../../types/rack';
import type { DeviceInstance, RackItem } from '../../types/records';

export const COLUMN_COUNTS: Record<WidthFraction, number> = { full: 1, half: 2, third: 3 };

export function getBottomUnit({ rackUnitTop, heightRU }: UnitRange): number {
  return rackUnitTop - heightRU + 1;
}

/** Returns the unit numbers from top to bottom. */
export function listUnits({ rackUnitTop, heightRU }: UnitRange): number[] {
  return Array.from({ length: heightRU }, (_, index) => rackUnitTop - index);
}

/** A device that is unknown, or was edited to 0 rack units while mounted, takes one unit. */
export function createDeviceOccupant(
  instance: DeviceInstance,
  device: CatalogueDevice | undefined,
  rackUnitTop: number,
): RackOccupant {
  const widthFraction = device?.widthFraction ?? 'full';
  return {
    kind: 'device',
    id: instance.id,
    instance,
    device,
    rackUnitTop,
    heightRU: Math.max(device?.rackUnits ?? 1, 1),
    side: instance.side,
    widthFraction,
    columnIndex: Math.min(instance.columnIndex ?? 0, COLUMN_COUNTS[widthFraction] - 1),
    depthMm: device?.depthMm,
  };
}

/** Rack items mount on the front rails. Only a blanking panel leaves space behind it. */
export function createItemOccupant(rackItem: RackItem): RackOccupant {
  return {
    kind: 'rackItem',
    id: rackItem.id,
    rackItem,
    rackUnitTop: rackItem.rackUnitTop,
    heightRU: rackItem.heightRU,
    side: 'front',
    widthFraction: 'full',
    columnIndex: 0,
    depthMm: rackItem.kind === 'blank' ? 0 : undefined,
  };
}

export function getContentRef({ kind, id }: RackContent): RackContentRef {
  return kind === 'device' ? { kind, instanceId: id } : { kind, rackItemId: id };
}

export function canHoldDevices(content: RackContent): boolean {
  return content.kind === 'rackItem' && content.rackItem.kind !== 'blank';
}
