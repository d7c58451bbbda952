import type { SetupGraph } from '../../types/graph';
import type { ListKind, ListTable } from '../../types/lists';
import type { Localization } from '../../types/localization';
import type { RecordTables } from '../../types/records';
import { createPackingTable, createRequirementsTable } from './cableTables';
import { createDeviceTable } from './createDeviceTable';
import { createPackingList } from './createPackingList';
import { createPatchTable } from './createPatchTable';

export function createListTable(
  kind: ListKind,
  graph: SetupGraph,
  stockItems: RecordTables['stockItem'],
  localization: Localization,
): ListTable {
  switch (kind) {
    case 'patch':
      return createPatchTable(graph, localization);
    case 'requirements':
      return createRequirementsTable(graph, localization);
    case 'packing':
      return createPackingTable(graph, createPackingList(graph, stockItems), localization);
    case 'devices':
      return createDeviceTable(graph, localization);
  }
}
