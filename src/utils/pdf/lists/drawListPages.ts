import type { ListKind } from '../../../types/lists';
import { createShortfallTable } from '../../lists/cableTables';
import { createListTable } from '../../lists/createListTable';
import { createPackingList } from '../../lists/createPackingList';
import type { DocumentContext, DocumentSteps } from '../page/documentContext';
import { flowSections } from '../page/flowSections';
import { createTableSection } from './createTableSection';

export function drawListPages(context: DocumentContext, kind: ListKind): DocumentSteps {
  const { graph, stockItems, localization } = context;
  const listTable = createListTable(kind, graph, stockItems, localization);
  const tables = [listTable];
  if (kind === 'packing' && listTable.rows.length > 0) {
    tables.push(createShortfallTable(createPackingList(graph, stockItems), localization));
  }
  const hasCheckboxes = kind === 'patch' || kind === 'packing';
  return flowSections(
    context,
    tables.map((table) => createTableSection(context, table, { hasCheckboxes })),
  );
}
