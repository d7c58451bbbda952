import type { PatchEnd, PatchRow } from '../../../types/lists';
import type { TextLine, TextStyle } from '../../../types/pdf';
import {
  formatPatchCableName,
  getEndDeviceName,
  getEndSocketLabel,
} from '../../lists/describeRows';
import { listPatchRows } from '../../lists/listPatchRows';
import type { DocumentContext, DocumentSteps } from '../page/documentContext';
import { drawEmptyDocument, type FlowBlock, flowSections } from '../page/flowSections';
import { PAINTS, TEXT_STYLES } from '../page/printStyles';
import { sumHeightsMm } from '../page/stacking';
import { wrapText } from '../writer/textLines';

const LABEL_WIDTH_MM = 44.8;
const MIN_LABEL_HEIGHT_MM = 23;
const LABEL_PADDING_MM = 2;
const TEXT_WIDTH_MM = LABEL_WIDTH_MM - 2 * LABEL_PADDING_MM;
const NUMBER_STYLE: TextStyle = { fontName: 'monoBold', sizeMm: 4.6 };
const NEAR_END_STYLE: TextStyle = { fontName: 'sansBold', sizeMm: 2.6 };
const FAR_END_STYLE: TextStyle = { fontName: 'sans', sizeMm: 2.6 };

/** Returns the labels of the source end and the destination end. */
function layoutLabelPair({ writer, localization }: DocumentContext, row: PatchRow): TextLine[][] {
  const wrapLines = (text: string, style: TextStyle): TextLine[] =>
    wrapText(writer.fonts, text, style, TEXT_WIDTH_MM);
  const layoutEnd = (prefix: string, end: PatchEnd, style: TextStyle): TextLine[] => {
    const parts = [prefix + getEndDeviceName(end, localization), getEndSocketLabel(end)];
    const isOneLine = writer.fonts.measureTextMm(parts.join(' · '), style) <= TEXT_WIDTH_MM;
    return wrapLines(parts.join(isOneLine ? ' · ' : '\n'), style);
  };
  const detail = [formatPatchCableName(row, localization), row.cable.label].filter(Boolean);
  const numberLines = wrapLines(row.cable.cableNumber, NUMBER_STYLE);
  const detailLines = wrapLines(detail.join(' · '), TEXT_STYLES.fieldTitle);
  const layoutLabel = (nearEnd: PatchEnd, arrow: string, farEnd: PatchEnd): TextLine[] =>
    numberLines.concat(
      layoutEnd('', nearEnd, NEAR_END_STYLE),
      layoutEnd(`${arrow} `, farEnd, FAR_END_STYLE),
      detailLines,
    );
  return [layoutLabel(row.from, '→', row.to), layoutLabel(row.to, '←', row.from)];
}

/** A row grows with its longest label, so that no name is cut off. */
function createLabelRow(context: DocumentContext, rows: readonly PatchRow[]): FlowBlock {
  const labels = rows.flatMap((row) => layoutLabelPair(context, row));
  const textHeightMm = Math.max(...labels.map(sumHeightsMm));
  const heightMm = Math.max(MIN_LABEL_HEIGHT_MM, textHeightMm + 2 * LABEL_PADDING_MM);
  return {
    heightMm,
    drawBlock: (content, yMm) =>
      labels.forEach((lines, index) => {
        const xMm = context.body.xMm + index * LABEL_WIDTH_MM;
        content.drawRect({ xMm, yMm, widthMm: LABEL_WIDTH_MM, heightMm }, PAINTS.hairline);
        content.drawTextLines(lines, xMm + LABEL_PADDING_MM, yMm + LABEL_PADDING_MM);
      }),
  };
}

export function drawLabelPages(context: DocumentContext): DocumentSteps {
  const { graph, body, title, localization } = context;
  const rows = listPatchRows(graph);
  if (rows.length === 0) {
    return drawEmptyDocument(context, localization.translate('lists.patch.empty'));
  }
  const cablesPerRow = Math.floor(body.widthMm / (2 * LABEL_WIDTH_MM));

  function* createLabelRows(): Generator<FlowBlock> {
    for (let index = 0; index < rows.length; index += cablesPerRow) {
      yield createLabelRow(context, rows.slice(index, index + cablesPerRow));
    }
  }

  const notes = [localization.translate('pdf.labels.note')];
  const blockCount = rows.length / cablesPerRow;
  return flowSections(context, [{ title, notes, blocks: createLabelRows(), blockCount }]);
}
