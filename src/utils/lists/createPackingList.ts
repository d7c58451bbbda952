import type { SetupGraph } from '../../types/graph';
import type {
  LengthQuantity,
  PackingList,
  PackingRow,
  PatchRow,
  RequirementRow,
} from '../../types/lists';
import type { RecordTables, StockItem } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { memoizeByPair } from '../collections/memoizePair';
import { sumBy } from '../collections/sumBy';
import { findCoveredBucketM, getPackLengthM } from '../length/lengthBuckets';
import { sumQuantities } from '../stock/stockChanges';
import { listRequirementRows } from './listRequirementRows';

function isBucket({ lengthM }: RequirementRow): boolean {
  return getPackLengthM(lengthM) === lengthM;
}

/** Returns the stock by length, shortest first. Assigning cables reduces its quantities. */
function createStockPool(stockItems: readonly StockItem[]): LengthQuantity[] {
  return Array.from(
    groupBy(stockItems, (item) => item.lengthM),
    ([lengthM, items]) => ({ lengthM, quantity: sumQuantities(items) }),
  ).sort((first, second) => first.lengthM - second.lengthM);
}

/** Removes up to `requiredCount` cables from `entries`, and returns how many it removed. */
function consumeStock(entries: readonly LengthQuantity[], requiredCount: number): number {
  let consumedCount = 0;
  for (const entry of entries) {
    const count = Math.min(entry.quantity, requiredCount - consumedCount);
    entry.quantity -= count;
    consumedCount += count;
  }
  return consumedCount;
}

/** Assigns stock from `pool` to `row`, and returns the number of cables that count as owned. */
function assignStock(row: RequirementRow, pool: readonly LengthQuantity[]): number {
  if (isBucket(row)) {
    const entries = pool.filter(({ lengthM }) => findCoveredBucketM(lengthM) === row.lengthM);
    const ownedCount = sumQuantities(entries);
    consumeStock(entries, row.patchRows.length);
    return ownedCount;
  }
  const limitM = row.patchRows.reduce(
    (minimumM, { check }) => Math.min(minimumM, check?.limitM ?? Infinity),
    Infinity,
  );
  // A run beyond its limit still takes cables of exactly the listed length.
  const maxLengthM = Math.max(row.lengthM, limitM);
  const entries = pool.filter(({ lengthM }) => lengthM >= row.lengthM && lengthM <= maxLengthM);
  return consumeStock(entries, row.patchRows.length);
}

function canServeRun(lengthM: number, { check }: PatchRow): boolean {
  if (check?.lengthM === undefined) return false;
  return lengthM >= check.lengthM && lengthM <= (check.limitM ?? Infinity);
}

function listSpares(
  { patchRows }: RequirementRow,
  missingCount: number,
  pool: readonly LengthQuantity[],
): LengthQuantity[] {
  if (missingCount === 0) return [];
  return pool
    .filter(({ quantity }) => quantity > 0)
    .map(({ lengthM, quantity }) => {
      const runCount = patchRows.filter((patchRow) => canServeRun(lengthM, patchRow)).length;
      return { lengthM, quantity: Math.min(quantity, runCount, missingCount) };
    })
    .filter(({ quantity }) => quantity > 0);
}

/** `rows` and `stockItems` are of one cable type, and `rows` is in ascending order of length. */
function compareWithStock(
  rows: readonly RequirementRow[],
  stockItems: readonly StockItem[],
): PackingRow[] {
  const pool = createStockPool(stockItems);
  // Longest first, so that stock added for one row is never taken by a shorter one.
  const assignmentOrder = [
    ...rows.filter((row) => !isBucket(row)).reverse(),
    ...rows.filter(isBucket),
  ];
  const ownedCounts = new Map<RequirementRow, number>();
  for (const row of assignmentOrder) ownedCounts.set(row, assignStock(row, pool));

  return rows.map((row) => {
    const ownedCount = ownedCounts.get(row) ?? 0;
    const missingCount = Math.max(0, row.patchRows.length - ownedCount);
    return { ...row, ownedCount, missingCount, spares: listSpares(row, missingCount, pool) };
  });
}

export const createPackingList = memoizeByPair(
  (graph: SetupGraph, stockItems: RecordTables['stockItem']): PackingList => {
    const stockByType = groupBy(stockItems.values(), (item) => item.cableTypeId);
    const requirementsByType = groupBy(listRequirementRows(graph), (row) => row.cableTypeId);
    const rows = [...requirementsByType].flatMap(([cableTypeId, requirementRows]) =>
      compareWithStock(requirementRows, stockByType.get(cableTypeId) ?? []),
    );
    return {
      rows,
      missingRows: rows.filter(({ missingCount }) => missingCount > 0),
      requiredCount: sumBy(rows, ({ patchRows }) => patchRows.length),
      coveredCount: sumBy(rows, ({ patchRows, missingCount }) => patchRows.length - missingCount),
    };
  },
);
