import type { SetupGraph } from '../../types/graph';
import type { ListTable, PackingList, RequirementRow } from '../../types/lists';
import type { Localization } from '../../types/localization';
import { formatLengthValue } from '../format/formatNumber';
import {
  describeShortfall,
  describeUncountedCables,
  formatSpares,
  getCableTypeName,
} from './describeRows';
import { listRequirementRows } from './listRequirementRows';
import { type ColumnDefinition, defineColumn, tabulateRows } from './tabulateRows';
import { describeUnconfirmedLengths } from './unconfirmedLengths';

export function listCableColumns(
  localization: Localization,
): ColumnDefinition<Pick<RequirementRow, 'cableTypeId' | 'lengthM'>>[] {
  const { translate, language, lengthUnit } = localization;
  return [
    defineColumn(translate('lists.columns.cableType'), 'text', 6, ({ cableTypeId }) =>
      getCableTypeName(cableTypeId, language),
    ),
    defineColumn(translate('lists.columns.length', { lengthUnit }), 'number', 2, ({ lengthM }) =>
      formatLengthValue(lengthM, localization),
    ),
  ];
}

function listCableNotes(graph: SetupGraph, localization: Localization): string[] {
  return [
    describeUnconfirmedLengths(graph, localization),
    ...describeUncountedCables(graph, localization),
  ].filter((note) => note !== undefined);
}

export function createRequirementsTable(graph: SetupGraph, localization: Localization): ListTable {
  const { translate } = localization;
  return {
    title: translate('lists.requirements.title'),
    emptyText: translate('lists.requirements.empty'),
    notes: listCableNotes(graph, localization),
    ...tabulateRows(listRequirementRows(graph), [
      ...listCableColumns(localization),
      defineColumn(translate('lists.columns.quantity'), 'number', 2, ({ patchRows }) =>
        String(patchRows.length),
      ),
    ]),
  };
}

export function createPackingTable(
  graph: SetupGraph,
  packingList: PackingList,
  localization: Localization,
): ListTable {
  const { translate } = localization;
  return {
    title: translate('lists.packing.title'),
    emptyText: translate('lists.packing.empty'),
    notes: listCableNotes(graph, localization),
    ...tabulateRows(packingList.rows, [
      ...listCableColumns(localization),
      defineColumn(translate('lists.columns.required'), 'number', 2, ({ patchRows }) =>
        String(patchRows.length),
      ),
      defineColumn(translate('lists.columns.owned'), 'number', 2, ({ ownedCount }) =>
        String(ownedCount),
      ),
      defineColumn(translate('lists.packing.missing'), 'number', 2, ({ missingCount }) =>
        String(missingCount),
      ),
    ]),
  };
}

/** The Missing block, which follows the packing table on paper. */
export function createShortfallTable(
  packingList: PackingList,
  localization: Localization,
): ListTable {
  const { translate } = localization;
  return {
    title: translate('lists.packing.missing'),
    emptyText: translate('lists.packing.nothingMissing'),
    notes: [],
    ...tabulateRows(packingList.missingRows, [
      defineColumn(translate('lists.columns.cable'), 'text', 3, (row) =>
        describeShortfall(row, localization),
      ),
      defineColumn(translate('lists.columns.spares'), 'text', 2, (row) =>
        formatSpares(row, localization),
      ),
    ]),
  };
}
