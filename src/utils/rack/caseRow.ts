import type { RackCase } from '../../types/records';

const DEFAULT_CASE_GAP_MM = 600;

// Every function takes the cases in the order of `sortCases`.

/** Returns the position of a new case at the right end of the row. */
export function getNextRowPosition(
  row: readonly RackCase[],
): Pick<RackCase, 'order' | 'positionX'> {
  const lastCase = row.at(-1);
  if (!lastCase) return { order: 0, positionX: 0 };
  return { order: lastCase.order + 1, positionX: lastCase.positionX + DEFAULT_CASE_GAP_MM };
}

/** Returns the case to the left and the distance to it; undefined for the first case. */
export function findCaseGap(
  row: readonly RackCase[],
  rackCase: RackCase,
): { previousCase: RackCase; gapMm: number } | undefined {
  const previousCase = row[row.indexOf(rackCase) - 1];
  if (!previousCase) return undefined;
  return { previousCase, gapMm: Math.abs(rackCase.positionX - previousCase.positionX) };
}

/** Returns the moved cases. Those to the right of `rackCase` follow it, and so keep their gaps. */
export function applyCaseGap(
  row: readonly RackCase[],
  rackCase: RackCase,
  gapMm: number,
): RackCase[] {
  const previousCase = findCaseGap(row, rackCase)?.previousCase;
  if (!previousCase) return [];
  const shiftMm = previousCase.positionX + gapMm - rackCase.positionX;
  return row
    .slice(row.indexOf(rackCase))
    .map((movedCase) => ({ ...movedCase, positionX: movedCase.positionX + shiftMm }));
}

/** Returns the renumbered row after `rackCase` has swapped positions with its neighbor at `offset`. */
export function swapWithNeighbor(
  row: readonly RackCase[],
  rackCase: RackCase,
  offset: -1 | 1,
): RackCase[] {
  const neighbor = row[row.indexOf(rackCase) + offset];
  if (!neighbor) return [];
  const replacements = new Map([
    [rackCase, neighbor],
    [neighbor, rackCase],
  ]);
  return row.map((original, order) => ({
    ...(replacements.get(original) ?? original),
    order,
    positionX: original.positionX,
  }));
}
