import type { RectMm } from '../../../types/drawing';
import type { PdfRequest, TextLine, TextStyle } from '../../../types/pdf';
import type { Language } from '../../../types/preferences';
import type { PaperSize } from '../../../types/records';
import { expandRect } from '../../canvas/rects';
import { sumBy } from '../../collections/sumBy';
import type { ContentStream } from '../writer/ContentStream';
import type { FontSet } from '../writer/FontSet';
import { createTextLine, wrapText } from '../writer/textLines';
import { PAINTS, TEXT_STYLES } from './printStyles';
import { sumHeightsMm } from './stacking';

type Orientation = 'portrait' | 'landscape';

interface FieldValue {
  key: 'setup' | 'document' | 'author' | 'revision' | 'date';
  text: string;
  style: TextStyle;
}

interface TitleField {
  widthMm: number;
  lines: TextLine[];
}

/** What all pages of one document share. */
export interface PageFrame {
  page: RectMm;
  body: RectMm;
  titleBlock: RectMm;
  /** The page number follows these; it is known only when every document has been drawn. */
  fields: TitleField[];
}

const PAPER_EDGES_MM: Record<PaperSize, { shortMm: number; longMm: number }> = {
  A4: { shortMm: 210, longMm: 297 },
  A3: { shortMm: 297, longMm: 420 },
};
const DATE_FORMATS: Record<Language, Intl.DateTimeFormatOptions> = {
  en: { year: 'numeric', month: 'short', day: 'numeric' },
  de: { year: 'numeric', month: '2-digit', day: '2-digit' },
};
const PAGE_MARGIN_MM = 10;
const BODY_PADDING_MM = 4;
const FIELD_PADDING_MM = 2;
const DATE_WIDTH_MM = 23;
const PAGE_NUMBER_WIDTH_MM = 32;

function layoutFields(
  { graph: { setup }, localization: { translate, language }, date }: PdfRequest,
  fonts: FontSet,
  documentTitle: string,
  totalWidthMm: number,
): TitleField[] {
  const { fieldTitle, subheading, body } = TEXT_STYLES;
  const layoutField = ({ key, text, style }: FieldValue, widthMm: number): TitleField => ({
    widthMm,
    lines: [
      createTextLine(fonts, translate(`pdf.titleBlock.${key}`), fieldTitle),
      ...wrapText(fonts, text, style, widthMm - 2 * FIELD_PADDING_MM),
    ],
  });
  const allValues: (FieldValue & { widthWeight: number })[] = [
    { key: 'setup', text: setup.name, style: subheading, widthWeight: 8 },
    { key: 'document', text: documentTitle, style: subheading, widthWeight: 5 },
    { key: 'author', text: setup.author ?? '', style: body, widthWeight: 4 },
    { key: 'revision', text: setup.revision ?? '', style: body, widthWeight: 3 },
  ];
  const values = allValues.filter(({ text }) => text !== '');
  const mmPerWeight = (totalWidthMm - DATE_WIDTH_MM) / sumBy(values, (value) => value.widthWeight);
  const dateText = date.toLocaleDateString(language, DATE_FORMATS[language]);
  return [
    ...values.map((value) => layoutField(value, value.widthWeight * mmPerWeight)),
    layoutField({ key: 'date', text: dateText, style: body }, DATE_WIDTH_MM),
  ];
}

export function layoutPageFrame(
  request: PdfRequest,
  fonts: FontSet,
  documentTitle: string,
  orientation: Orientation,
): PageFrame {
  const { shortMm, longMm } = PAPER_EDGES_MM[request.paperSize];
  const [widthMm, heightMm] = orientation === 'portrait' ? [shortMm, longMm] : [longMm, shortMm];
  const page = { xMm: 0, yMm: 0, widthMm, heightMm };
  const border = expandRect(page, -PAGE_MARGIN_MM);
  const fields = layoutFields(request, fonts, documentTitle, border.widthMm - PAGE_NUMBER_WIDTH_MM);
  const blockHeightMm =
    Math.max(...fields.map(({ lines }) => sumHeightsMm(lines))) + 2 * FIELD_PADDING_MM;
  const upperHeightMm = border.heightMm - blockHeightMm;
  return {
    page,
    body: expandRect({ ...border, heightMm: upperHeightMm }, -BODY_PADDING_MM),
    titleBlock: { ...border, yMm: border.yMm + upperHeightMm, heightMm: blockHeightMm },
    fields,
  };
}

/** Draws the border and the title block. */
export function drawPageFrame(
  content: ContentStream,
  { page, titleBlock, fields }: PageFrame,
  paperSize: PaperSize,
  pageNumberText: string,
): void {
  const pageNumberField = {
    widthMm: PAGE_NUMBER_WIDTH_MM,
    lines: [
      createTextLine(content.fonts, `Loomplan · ${paperSize}`, TEXT_STYLES.fieldTitle),
      createTextLine(content.fonts, pageNumberText, TEXT_STYLES.strong),
    ],
  };
  let { xMm } = titleBlock;
  for (const { widthMm, lines } of [...fields, pageNumberField]) {
    content.drawRect({ ...titleBlock, xMm, widthMm }, PAINTS.line);
    content.drawTextLines(lines, xMm + FIELD_PADDING_MM, titleBlock.yMm + FIELD_PADDING_MM);
    xMm += widthMm;
  }
  content.drawRect(expandRect(page, -PAGE_MARGIN_MM), PAINTS.thickLine);
}
