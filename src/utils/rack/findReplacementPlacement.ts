import type { SetupGraph } from '../../types/graph';
import type { DeviceContent } from '../../types/rack';
import type { DeviceInstance } from '../../types/records';
import { findDevicePosition } from '../length/cableEndpoints';
import { putRecord } from '../records/recordChanges';
import { checkRackChanges } from './conflicts';
import { COLUMN_COUNTS, createDeviceOccupant } from './occupants';
import { needsShelf } from './planPlacement';

/**
 * Returns `replacement` where it covers the top unit of the model that it replaces in `graph`, as
 * near to that slot as possible. Returns undefined when it does not fit there.
 */
export function findReplacementPlacement(
  graph: SetupGraph,
  replacement: DeviceContent,
): DeviceInstance | undefined {
  const { instance, device } = replacement;
  const position = findDevicePosition(graph, instance);
  if (position?.kind !== 'rack') return instance;
  if (instance.shelfId) return needsShelf(replacement) ? instance : undefined;
  if (needsShelf(replacement)) return undefined;

  const slot = createDeviceOccupant(instance, device, position.rackUnitTop);
  const columnIndices =
    slot.widthFraction === 'full'
      ? [undefined]
      : [...new Set([slot.columnIndex, ...Array(COLUMN_COUNTS[slot.widthFraction]).keys()])];
  return Array.from({ length: slot.heightRU }, (_, offset) => slot.rackUnitTop + offset)
    .flatMap((rackUnitTop) =>
      columnIndices.map((columnIndex) => ({ ...instance, rackUnitTop, columnIndex })),
    )
    .find((candidate) => !checkRackChanges(graph, [putRecord('instance', candidate)]).conflict);
}
