import type { SetupGraph } from '../../types/graph';
import type { RackConflict, RackEdit, RackFootprint, RackOccupant } from '../../types/rack';
import type { RackCase, RecordChange } from '../../types/records';
import { memoizeByObject } from '../collections/memoize';
import { previewChanges } from '../graph/createSetupGraph';
import { COLUMN_COUNTS, getBottomUnit } from './occupants';
import { listOccupants, sortCases } from './rackIndex';

function sharesUnits(first: RackFootprint, second: RackFootprint): boolean {
  return getBottomUnit(first) <= second.rackUnitTop && getBottomUnit(second) <= first.rackUnitTop;
}

/** Compares the column edges as fractions of the rack's width, cross-multiplied to stay exact. */
function sharesColumns(first: RackFootprint, second: RackFootprint): boolean {
  const firstCount = COLUMN_COUNTS[first.widthFraction];
  const secondCount = COLUMN_COUNTS[second.widthFraction];
  return (
    first.columnIndex * secondCount < (second.columnIndex + 1) * firstCount &&
    second.columnIndex * firstCount < (first.columnIndex + 1) * secondCount
  );
}

/** Returns the depth that two footprints need back to back; undefined when either is unknown. */
export function sumDepthsMm(first: RackFootprint, second: RackFootprint): number | undefined {
  if (first.depthMm === undefined || second.depthMm === undefined) return undefined;
  return first.depthMm + second.depthMm;
}

function fitsBackToBack(first: RackFootprint, second: RackFootprint, rackCase: RackCase): boolean {
  return first.side !== second.side && (sumDepthsMm(first, second) ?? Infinity) <= rackCase.depthMm;
}

/**
 * The one collision check. `neighbors` may include `occupant` at its previous position. With
 * `canShareUnits`, a neighbor on the opposite rails is no obstacle if both depths are known and fit.
 */
export function findConflict(
  rackCase: RackCase,
  occupant: RackOccupant,
  neighbors: readonly RackOccupant[],
  { canShareUnits }: { canShareUnits: boolean },
): RackConflict | undefined {
  if (occupant.rackUnitTop > rackCase.heightRU || getBottomUnit(occupant) < 1) {
    return { kind: 'outsideCase', rackCase, occupant };
  }
  const [obstacle, ...otherObstacles] = neighbors.filter(
    (neighbor) =>
      sharesUnits(occupant, neighbor) &&
      neighbor.id !== occupant.id &&
      sharesColumns(occupant, neighbor) &&
      !(canShareUnits && fitsBackToBack(occupant, neighbor, rackCase)),
  );
  return (
    obstacle && { kind: 'overlap', rackCase, occupant, obstacles: [obstacle, ...otherObstacles] }
  );
}

/**
 * Returns the conflicts that a merge, an import or an edited custom device has left. An overlap is
 * reported once, for the lower of its occupants.
 */
export const listConflicts = memoizeByObject((graph: SetupGraph): readonly RackConflict[] =>
  sortCases(graph.rackCases).flatMap((rackCase) =>
    listOccupants(graph, rackCase.id).flatMap(
      (occupant, index, occupants) =>
        findConflict(rackCase, occupant, occupants.slice(0, index), { canShareUnits: true }) ?? [],
    ),
  ),
);

/** Returns one key for each pair of overlapping occupants, whichever of the two is the obstacle. */
function listConflictKeys(conflict: RackConflict): string[] {
  const { id } = conflict.occupant;
  if (conflict.kind === 'outsideCase') return [id];
  return conflict.obstacles.map((obstacle) => [id, obstacle.id].sort().join());
}

/** Returns a conflict of `nextGraph` that `graph` does not have. */
export function findAddedConflict(
  graph: SetupGraph,
  nextGraph: SetupGraph,
): RackConflict | undefined {
  const existingKeys = new Set(listConflicts(graph).flatMap(listConflictKeys));
  return listConflicts(nextGraph).find((candidate) =>
    listConflictKeys(candidate).some((key) => !existingKeys.has(key)),
  );
}

/** Refuses `changes` if they add a conflict. Existing conflicts do not block other edits. */
export function checkRackChanges(graph: SetupGraph, changes: RecordChange[]): RackEdit {
  const conflict = findAddedConflict(graph, previewChanges(graph, changes));
  return conflict ? { changes: [], conflict } : { changes };
}
