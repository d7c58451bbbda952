import type { TextLine, TextStyle } from '../../../types/pdf';
import type { FontSet } from './FontSet';

export type TextMeasurer = Pick<FontSet, 'measureTextMm'>;

const LINE_HEIGHT_EM = 1.25;
/** Each token ends where a line may break: after spaces, a hyphen or a slash. */
const TOKEN_PATTERN = /[^ /-]*[/-]+ *|[^ /-]+ */g;

export function createTextLine(fonts: TextMeasurer, text: string, style: TextStyle): TextLine {
  const widthMm = fonts.measureTextMm(text, style);
  return { text, style, widthMm, heightMm: style.sizeMm * LINE_HEIGHT_EM };
}

function wrapParagraph(paragraph: string, isFitting: (text: string) => boolean): string[] {
  if (isFitting(paragraph)) return [paragraph];
  const tokens = (paragraph.match(TOKEN_PATTERN) ?? []).flatMap((token) =>
    isFitting(token.trimEnd()) ? [token] : [...token.normalize()],
  );
  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    if (line !== '' && !isFitting((line + token).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += token;
  }
  return [...lines, line.trimEnd()];
}

/** Never truncates: a word wider than `maxWidthMm` is broken. Blank lines are dropped. */
export function wrapText(
  fonts: TextMeasurer,
  text: string,
  style: TextStyle,
  maxWidthMm: number,
): TextLine[] {
  const isFitting = (part: string): boolean => fonts.measureTextMm(part, style) <= maxWidthMm;
  const lines: TextLine[] = [];
  for (const paragraph of text.replace(/[\t\r]/g, ' ').split('\n')) {
    for (const line of wrapParagraph(paragraph.trim(), isFitting)) {
      if (line !== '') lines.push(createTextLine(fonts, line, style));
    }
  }
  return lines;
}
