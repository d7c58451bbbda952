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
import {
  type ColumnDefinition,
  defineColumn,
  defineDetailColumn,
  tabulateRows,
} from './tabulateRows';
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
  const deviceTitle = translate(`lists.columns.${end}Device`);
  return [
    defineColumn(deviceTitle, 'text', 5, (row) => getEndDeviceName(row[end], localization)),
    defineColumn(translate(`lists.columns.${end}Socket`), 'text', 3.5, (row) =>
      getEndSocketLabel(row[end]),
    ),
    defineDetailColumn(translate(`lists.columns.${end}Position`), deviceTitle, (row) =>
      row[end].instance ? getPosition(row[end].instance) : '',
    ),
  ];
}

/** The rows are those of `listPatchRows`, in the same order. */
export function createPatchTable(graph: SetupGraph, localization: Localization): ListTable {
  const { translate, language, lengthUnit } = localization;
  const cableTypeTitle = translate('lists.columns.cableType');
  return {
    title: translate('lists.patch.title'),
    emptyText: translate('lists.patch.empty'),
    notes: [describeUnconfirmedLengths(graph, localization)].filter((note) => note !== undefined),
    ...tabulateRows(listPatchRows(graph), [
      defineColumn(translate('lists.columns.number'), 'code', 2.3, (row) => row.cable.cableNumber),
      ...listEndColumns(graph, 'from', localization),
      ...listEndColumns(graph, 'to', localization),
      defineDetailColumn(translate('lists.columns.signal'), cableTypeTitle, ({ check }) =>
        check?.signal ? localizeName(check.signal, language) : '',
      ),
      defineColumn(cableTypeTitle, 'text', 4.5, ({ cable }) =>
        getCableTypeName(cable.cableTypeId, language),
      ),
      defineColumn(translate('lists.columns.length', { lengthUnit }), 'number', 2, (row) =>
        row.packLengthM === undefined ? '' : formatLengthValue(row.packLengthM, localization),
      ),
      defineColumn(translate('lists.columns.remarks'), 'text', 4, (row) =>
        [
          describePatchStatus(row, localization),
          row.cable.label,
          row.cable.note,
          row.cable.isInstalled && translate('install.pluggedIn'),
        ]
          .filter(Boolean)
          .join('; '),
      ),
    ]),
  };
}
