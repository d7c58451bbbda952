import { SIGNAL_FAMILIES } from '../../types/cabling';
import type { SetupGraph } from '../../types/graph';
import type { LengthQuantity, PatchRow, RequirementRow } from '../../types/lists';
import { groupBy } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { sumBy } from '../collections/sumBy';
import { listPatchRows } from './listPatchRows';

function groupByLength(cableTypeId: string, rowsOfType: readonly PatchRow[]): RequirementRow[] {
  const rows: RequirementRow[] = [];
  for (const [lengthM, patchRows] of groupBy(rowsOfType, (row) => row.packLengthM)) {
    if (lengthM === undefined) continue;
    const id = `${cableTypeId}/${lengthM}`;
    rows.push({ id, cableTypeId, lengthM, family: patchRows[0]?.family, patchRows });
  }
  return rows.sort((first, second) => first.lengthM - second.lengthM);
}

/** Counts the cables to pack by type and length. Video types come first, and power types last. */
export const listRequirementRows = memoizeByObject(
  (graph: SetupGraph): readonly RequirementRow[] => {
    const rowsByFamily = groupBy(listPatchRows(graph), ({ family }) => family);
    const patchRows = [...SIGNAL_FAMILIES, undefined].flatMap(
      (family) => rowsByFamily.get(family) ?? [],
    );
    return [...groupBy(patchRows, ({ cable }) => cable.cableTypeId)].flatMap(
      ([cableTypeId, rowsOfType]) => groupByLength(cableTypeId, rowsOfType),
    );
  },
);

export function sumRequirements(rows: readonly RequirementRow[]): LengthQuantity {
  return {
    quantity: sumBy(rows, ({ patchRows }) => patchRows.length),
    lengthM: sumBy(rows, ({ patchRows, lengthM }) => patchRows.length * lengthM),
  };
}
