import type { SetupGraph } from '../../types/graph';
import type { ListTable, PatchRow } from '../../types/lists';
import type { Localization } from '../../types/localization';
import type { DeviceInstance } from '../../types/records';
import { localizeName } from '../catalogue/localizeName';
import { memoizeByObject } from '../collections/memoize';
import { formatLengthValue } from '../format/formatNumber';
import { describePosition } from '../rack/describePosition';
import {
  describePatchStatus,
  getCableTypeName,
  getEndDeviceName,
  getEndSocketLabel,
} from './describeRows';
import { listPatchRows } from './listPatchRows';
import { type ColumnDefinition, defineColumn, tabulateRows } from './tabulateRows';
import { describeUnconfirmedLengths } from './unconfirmedLengths';

function listEndColumns(
  graph: SetupGraph,
  end: 'from' | 'to',
  localization: Localization,
): ColumnDefinition<PatchRow>[] {
  const { translate } = localization;
  const getPosition = memoizeByObject((instance: DeviceInstance) =>
    describePosition(graph, instance, localization),
  );
  return [
    defineColumn(translate(`lists.columns.${end}Device`), 'text', 4, (row) =>
      getEndDeviceName(row[end], localization),
    ),
    defineColumn(translate(`lists.columns.${end}Socket`), 'text', 3.5, (row) =>
      getEndSocketLabel(row[end]),
    ),
    defineColumn(translate(`lists.columns.${end}Position`), 'text', 3.5, (row) =>
      row[end].instance ? getPosition(row[end].instance) : '',
    ),
  ];
}

/** The rows are those of `listPatchRows`, in the same order. */
export function createPatchTable(graph: SetupGraph, localization: Localization): ListTable {
  const { translate, language, lengthUnit } = localization;
  return {
    title: translate('lists.patch.title'),
    emptyText: translate('lists.patch.empty'),
    notes: [describeUnconfirmedLengths(graph, localization)].filter((note) => note !== undefined),
    ...tabulateRows(listPatchRows(graph), [
      defineColumn(translate('lists.columns.number'), 'code', 2, (row) => row.cable.cableNumber),
      ...listEndColumns(graph, 'from', localization),
      ...listEndColumns(graph, 'to', localization),
      defineColumn(translate('lists.columns.signal'), 'text', 3, ({ check }) =>
        check?.signal ? localizeName(check.signal, language) : '',
      ),
      defineColumn(translate('lists.columns.cableType'), 'text', 3, ({ cable }) =>
        getCableTypeName(cable.cableTypeId, language),
      ),
      defineColumn(translate('lists.columns.length', { lengthUnit }), 'number', 2, (row) =>
        row.packLengthM === undefined ? '' : formatLengthValue(row.packLengthM, localization),
      ),
      defineColumn(translate('lists.columns.remarks'), 'text', 4, (row) =>
        [describePatchStatus(row, localization), row.cable.label, row.cable.note]
          .filter(Boolean)
          .join('; '),
      ),
    ]),
  };
}
