import type { TextLine } from '../../../types/pdf';
import { sumBy } from '../../collections/sumBy';
import type { ContentStream } from '../writer/ContentStream';
import { wrapText } from '../writer/textLines';
import type { DocumentContext, DocumentSteps } from './documentContext';
import { TEXT_STYLES } from './printStyles';
import { sumHeightsMm } from './stacking';

/** Content as wide as the page's body, which is never split between pages. */
export interface FlowBlock {
  heightMm: number;
  drawBlock(content: ContentStream, topMm: number): void;
}

export interface FlowSection {
  title: string;
  /** Printed below the title on the section's first page. */
  notes: readonly string[];
  /** Repeated on every page. */
  header?: FlowBlock;
  blocks: Iterable<FlowBlock>;
  /** An estimate of the number of `blocks`, for progress. */
  blockCount: number;
}

const HEADING_GAP_MM = 2.5;
const SECTION_GAP_MM = 9;

export function createHeading(
  { writer: { fonts }, body }: DocumentContext,
  title: string,
  notes: readonly string[] = [],
): FlowBlock {
  const lines: TextLine[] = [
    ...wrapText(fonts, title, TEXT_STYLES.heading, body.widthMm),
    ...wrapText(fonts, notes.join('\n'), TEXT_STYLES.body, body.widthMm),
  ];
  return {
    heightMm: sumHeightsMm(lines) + HEADING_GAP_MM,
    drawBlock: (content, topMm) => content.drawTextLines(lines, body.xMm, topMm),
  };
}

export function createEmptySection(title: string, notes: readonly string[]): FlowSection {
  return { title, notes, blocks: [{ heightMm: 0, drawBlock: () => undefined }], blockCount: 1 };
}

/** Fills pages from top to bottom. A heading always stays with the block that follows it. */
export function* flowSections(
  context: DocumentContext,
  sections: readonly FlowSection[],
): DocumentSteps {
  const { writer, body, localization } = context;
  const totalCount = sumBy(sections, ({ blockCount }) => blockCount);
  let drawnCount = 0;
  let content = writer.createContent();
  let usedHeightMm = 0;

  for (const { title, notes, header, blocks } of sections) {
    const headers = header ? [header] : [];
    const continuedTitle = localization.translate('pdf.continued', { title });
    let leadingBlocks = [createHeading(context, title, notes), ...headers];
    for (const block of blocks) {
      const requiredHeightMm = sumHeightsMm(leadingBlocks) + block.heightMm;
      if (usedHeightMm > 0 && usedHeightMm + requiredHeightMm > body.heightMm) {
        yield { content, fraction: Math.min(drawnCount / totalCount, 1) };
        content = writer.createContent();
        usedHeightMm = 0;
        if (leadingBlocks.length === 0) {
          leadingBlocks = [createHeading(context, continuedTitle), ...headers];
        }
      }
      for (const { drawBlock, heightMm } of [...leadingBlocks, block]) {
        drawBlock(content, body.yMm + usedHeightMm);
        usedHeightMm += heightMm;
      }
      leadingBlocks = [];
      drawnCount += 1;
    }
    usedHeightMm += SECTION_GAP_MM;
  }
  yield { content, fraction: 1 };
}

/** A chosen document always has a page, which says why there is nothing to print. */
export function drawEmptyDocument(context: DocumentContext, emptyText: string): DocumentSteps {
  return flowSections(context, [createEmptySection(context.title, [emptyText])]);
}
