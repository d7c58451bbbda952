import type { ListTable, TableColumn } from '../../../types/lists';
import type { TextLine, TextStyle } from '../../../types/pdf';
import { createSquare } from '../../canvas/rects';
import { sumBy } from '../../collections/sumBy';
import type { DocumentContext } from '../page/documentContext';
import { createEmptySection, type FlowBlock, type FlowSection } from '../page/flowSections';
import { PAINTS, TEXT_STYLES } from '../page/printStyles';
import { chunkByHeight, sumHeightsMm } from '../page/stacking';
import type { ContentStream, TextAlignment } from '../writer/ContentStream';
import { wrapText } from '../writer/textLines';

interface PrintedColumn extends TableColumn {
  cellIndex: number;
  /** The index of the cell that is printed beneath this column's own, or -1. */
  detailCellIndex: number;
  /** The edge that the text is aligned to. */
  textXMm: number;
  textWidthMm: number;
  alignment: TextAlignment;
}

interface Cell {
  column: PrintedColumn;
  lines: readonly TextLine[];
}

const CELL_STYLES: Record<TableColumn['kind'], TextStyle> = {
  text: TEXT_STYLES.body,
  code: TEXT_STYLES.code,
  number: TEXT_STYLES.number,
};
const CELL_PADDING_MM = 1.1;
/** Separates left-aligned text from a right-aligned number before it. */
const NUMBER_GAP_MM = 2;
const CHECKBOX_COLUMN_WIDTH_MM = 5;
const CHECKBOX_SIZE_MM = 2.8;
/** A taller row is divided, so that it can continue on the next page. */
const MAX_ROW_HEIGHT_MM = 100;

/** A column that is empty in every row is left out, and the others share its width. */
function layoutColumns(
  { columns, rows }: ListTable,
  leftMm: number,
  totalWidthMm: number,
): PrintedColumn[] {
  const mainColumns = columns.filter(
    ({ parentTitle }, index) => parentTitle === undefined && rows.some((row) => row[index]),
  );
  const mmPerWeight = totalWidthMm / sumBy(mainColumns, ({ widthWeight }) => widthWeight);
  let rightMm = leftMm;
  return mainColumns.map((column, index) => {
    const widthMm = column.widthWeight * mmPerWeight;
    const isNumber = column.kind === 'number';
    const followsNumber = !isNumber && mainColumns[index - 1]?.kind === 'number';
    const textWidthMm = widthMm - 2 * CELL_PADDING_MM - (followsNumber ? NUMBER_GAP_MM : 0);
    rightMm += widthMm;
    return {
      ...column,
      cellIndex: columns.indexOf(column),
      detailCellIndex: columns.findIndex(({ parentTitle }) => parentTitle === column.title),
      textXMm: rightMm - CELL_PADDING_MM - (isNumber ? 0 : textWidthMm),
      textWidthMm,
      alignment: isNumber ? 'right' : 'left',
    };
  });
}

function measureRowHeightMm(cells: readonly Cell[]): number {
  return Math.max(...cells.map(({ lines }) => sumHeightsMm(lines))) + 2 * CELL_PADDING_MM;
}

function splitRow(cells: readonly Cell[]): (readonly Cell[])[] {
  if (measureRowHeightMm(cells) <= MAX_ROW_HEIGHT_MM) return [cells];
  const parts: Cell[][] = [];
  for (const { column, lines } of cells) {
    chunkByHeight(lines, MAX_ROW_HEIGHT_MM).forEach((chunk, partIndex) => {
      (parts[partIndex] ??= []).push({ column, lines: chunk });
    });
  }
  return parts;
}

function drawCells(content: ContentStream, cells: readonly Cell[], topMm: number): void {
  for (const { column, lines } of cells) {
    content.drawTextLines(lines, column.textXMm, topMm + CELL_PADDING_MM, column.alignment);
  }
}

/** With `hasCheckboxes`, each row starts with an empty box to tick by hand. */
export function createTableSection(
  { writer: { fonts }, body }: DocumentContext,
  table: ListTable,
  { hasCheckboxes }: { hasCheckboxes: boolean },
): FlowSection {
  const { title, notes, rows } = table;
  if (rows.length === 0) return createEmptySection(title, [table.emptyText, ...notes]);

  const indentMm = hasCheckboxes ? CHECKBOX_COLUMN_WIDTH_MM : 0;
  const columns = layoutColumns(table, body.xMm + indentMm, body.widthMm - indentMm);
  const rightMm = body.xMm + body.widthMm;

  function createHeader(): FlowBlock {
    const cells = columns.map((column) => ({
      column,
      lines: wrapText(fonts, column.title, TEXT_STYLES.columnTitle, column.textWidthMm),
    }));
    const heightMm = measureRowHeightMm(cells);
    return {
      heightMm,
      drawBlock: (content, topMm) => {
        const bottomMm = topMm + heightMm;
        content.drawRect({ ...body, yMm: topMm, heightMm }, PAINTS.shade);
        content.drawPolyline(PAINTS.line, [body.xMm, bottomMm], [rightMm, bottomMm]);
        drawCells(content, cells, topMm);
      },
    };
  }

  function createRow(cells: readonly Cell[], hasCheckbox: boolean): FlowBlock {
    const heightMm = measureRowHeightMm(cells);
    return {
      heightMm,
      drawBlock: (content, topMm) => {
        const bottomMm = topMm + heightMm;
        if (hasCheckbox) {
          const center = { xMm: body.xMm + indentMm / 2, yMm: topMm + CHECKBOX_SIZE_MM };
          content.drawRect(createSquare(center, CHECKBOX_SIZE_MM / 2), PAINTS.thinLine);
        }
        drawCells(content, cells, topMm);
        content.drawPolyline(PAINTS.hairline, [body.xMm, bottomMm], [rightMm, bottomMm]);
      },
    };
  }

  function* createRows(): Generator<FlowBlock> {
    for (const row of rows) {
      const cells = columns.map((column) => {
        const { kind, cellIndex, detailCellIndex, textWidthMm } = column;
        const lines = wrapText(fonts, row[cellIndex] ?? '', CELL_STYLES[kind], textWidthMm);
        const detail = row[detailCellIndex];
        if (detail) lines.push(...wrapText(fonts, detail, TEXT_STYLES.detail, textWidthMm));
        return { column, lines };
      });
      yield* splitRow(cells).map((part, index) => createRow(part, hasCheckboxes && index === 0));
    }
  }

  return { title, notes, header: createHeader(), blocks: createRows(), blockCount: rows.length };
}
