import type { Curve } from '../../../types/canvas';
import type { PointMm, RectMm } from '../../../types/drawing';
import type { Paint, TextLine, TextStyle } from '../../../types/pdf';
import { convertPathData, PATH_UNITS_PER_MM } from './convertPathData';
import type { FontSet } from './FontSet';
import {
  formatCoordinates,
  formatCurve,
  formatPolyline,
  formatRect,
  roundMm,
} from './pathOperators';

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
export type TextAlignment = keyof typeof ALIGNMENT_FRACTIONS;

const CAP_HEIGHT_EM = 0.698;

/** The drawing operators of one page or form, in millimetres from its top left corner. */
export class ContentStream {
  readonly formNames = new Set<string>();
  private readonly operators: string[] = [];
  /** The graphics state last written, so that it is not repeated; undefined when unknown. */
  private fillGray: number | undefined;
  private strokePaint: Paint | undefined;

  constructor(readonly fonts: FontSet) {}

  drawRect(rect: RectMm, paint: Paint): void {
    this.paintPath(formatRect(rect), paint);
  }

  /** Each point is `[xMm, yMm]`. */
  drawPolyline(paint: Paint, ...points: (readonly [number, number])[]): void {
    this.paintPath(formatPolyline(points), paint);
  }

  drawCurve(curve: Curve, paint: Paint): void {
    this.paintPath(formatCurve(curve), paint);
  }

  drawPathData(pathData: string, paint: Omit<Paint, 'dashPatternMm'>): void {
    const scale = 1 / PATH_UNITS_PER_MM;
    const lineWidthMm = paint.lineWidthMm && paint.lineWidthMm * PATH_UNITS_PER_MM;
    this.drawInState(`${scale} 0 0 ${scale} 0 0 cm`, () =>
      this.paintPath(convertPathData(pathData), { ...paint, lineWidthMm }),
    );
  }

  /** The capital letters are centred vertically on `centerYMm`. */
  drawText(
    text: string,
    style: TextStyle,
    xMm: number,
    centerYMm: number,
    alignment: TextAlignment = 'left',
  ): void {
    const { operators, widthEm } = this.fonts.encodeText(text, style.fontName);
    const sizeMm = roundMm(style.sizeMm);
    const origin = formatCoordinates(
      xMm - widthEm * sizeMm * ALIGNMENT_FRACTIONS[alignment],
      centerYMm + (sizeMm * CAP_HEIGHT_EM) / 2,
    );
    this.setFillGray(style.gray ?? 0);
    this.operators.push(`BT ${sizeMm} 0 0 ${-sizeMm} ${origin} Tm${operators} ET`);
  }

  drawTextLines(
    lines: readonly TextLine[],
    xMm: number,
    topMm: number,
    alignment?: TextAlignment,
  ): void {
    let yMm = topMm;
    for (const { text, style, heightMm } of lines) {
      this.drawText(text, style, xMm, yMm + heightMm / 2, alignment);
      yMm += heightMm;
    }
  }

  /** `formName` is a result of `PdfWriter.defineForm`. */
  drawForm(formName: string, { xMm, yMm }: PointMm, scale: number): void {
    const factor = Number(scale.toFixed(5));
    const origin = formatCoordinates(xMm, yMm);
    this.formNames.add(formName);
    this.operators.push(`q ${factor} 0 0 ${factor} ${origin} cm /${formName} Do Q`);
  }

  drawClipped(clipRect: RectMm, drawContent: () => void): void {
    this.drawInState(`${formatRect(clipRect)} W n`, drawContent);
  }

  toString(): string {
    return this.operators.join('\n');
  }

  /** Applies `stateOperators` only for the duration of `drawContent`. */
  private drawInState(stateOperators: string, drawContent: () => void): void {
    this.operators.push(`q ${stateOperators}`);
    drawContent();
    this.operators.push('Q');
    this.fillGray = undefined;
    this.strokePaint = undefined;
  }

  private setFillGray(gray: number): void {
    if (gray !== this.fillGray) this.operators.push(`${gray} g`);
    this.fillGray = gray;
  }

  private setStrokePaint(paint: Paint): void {
    if (paint === this.strokePaint) return;
    const { lineWidthMm, lineGray = 0, dashPatternMm = [] } = paint;
    this.operators.push(`${lineWidthMm} w ${lineGray} G [${dashPatternMm.join(' ')}] 0 d`);
    this.strokePaint = paint;
  }

  private paintPath(pathOperators: string, paint: Paint): void {
    const { fillGray, lineWidthMm } = paint;
    if (fillGray !== undefined) this.setFillGray(fillGray);
    if (lineWidthMm !== undefined) this.setStrokePaint(paint);
    const strokeOperator = fillGray === undefined ? 'S' : 'B';
    this.operators.push(`${pathOperators} ${lineWidthMm === undefined ? 'f' : strokeOperator}`);
  }
}
