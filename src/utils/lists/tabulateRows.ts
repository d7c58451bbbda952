import type { ListTable, TableColumn } from '../../types/lists';

export interface ColumnDefinition<Row> extends TableColumn {
  getCell(row: Row): string;
}

export function defineColumn<Row>(
  title: string,
  kind: TableColumn['kind'],
  widthWeight: number,
  getCell: (row: Row) => string,
): ColumnDefinition<Row> {
  return { title, kind, widthWeight, getCell };
}

/** Defines a column that takes no width on paper; see `TableColumn.parentTitle`. */
export function defineDetailColumn<Row>(
  title: string,
  parentTitle: string,
  getCell: (row: Row) => string,
): ColumnDefinition<Row> {
  return { ...defineColumn(title, 'text', 0, getCell), parentTitle };
}

export function tabulateRows<Row>(
  rows: readonly Row[],
  columns: readonly ColumnDefinition<NoInfer<Row>>[],
): Pick<ListTable, 'columns' | 'rows'> {
  return { columns, rows: rows.map((row) => columns.map((column) => column.getCell(row))) };
}
