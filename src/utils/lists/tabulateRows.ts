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

export function tabulateRows<Row>(
  rows: readonly Row[],
  columns: readonly ColumnDefinition<NoInfer<Row>>[],
): Pick<ListTable, 'columns' | 'rows'> {
  return { columns, rows: rows.map((row) => columns.map((column) => column.getCell(row))) };
}
