import type { SetupGraph } from '../../types/graph';
import type { ListTable } from '../../types/lists';
import type { Localization } from '../../types/localization';
import { localizeMaker } from '../deviceText/describeDevice';
import { formatDecimal } from '../format/formatNumber';
import { describePosition } from '../rack/describePosition';
import { getModelName } from './describeRows';
import { listDeviceRows } from './listDeviceSections';
import { defineColumn, defineDetailColumn, tabulateRows } from './tabulateRows';

export function createDeviceTable(graph: SetupGraph, localization: Localization): ListTable {
  const { translate, language } = localization;
  const formatFigure = (value: number | undefined): string =>
    value ? formatDecimal(value, language) : '';
  const modelTitle = translate('lists.columns.model');
  return {
    title: translate('lists.devices.title'),
    emptyText: translate('lists.devices.empty'),
    notes: [],
    ...tabulateRows(listDeviceRows(graph), [
      defineColumn(translate('common.name'), 'text', 5.5, ({ instance }) => instance.name),
      defineDetailColumn(translate('lists.columns.maker'), modelTitle, ({ device }) =>
        device ? localizeMaker(device.maker, localization) : '',
      ),
      defineColumn(modelTitle, 'text', 6.5, (row) => getModelName(row, localization)),
      defineColumn(translate('lists.columns.position'), 'text', 5, ({ instance }) =>
        describePosition(graph, instance, localization),
      ),
      defineColumn(translate('lists.columns.rackUnits'), 'number', 1, ({ device }) =>
        formatFigure(device?.rackUnits),
      ),
      defineColumn(translate('lists.columns.weight'), 'number', 2.4, ({ device }) =>
        formatFigure(device?.weightKg),
      ),
      defineColumn(translate('lists.columns.power'), 'number', 2.4, ({ device }) =>
        formatFigure(device?.powerW),
      ),
      defineColumn(translate('common.note'), 'text', 5, ({ instance }) => instance.note ?? ''),
    ]),
  };
}
