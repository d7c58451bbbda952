import type { PointMm, RectMm } from '../../../types/drawing';

/** Maps true-size millimetres to the page, so that `source` lands on `target`. */
export class Projection {
  constructor(
    readonly scale: number,
    private readonly source: PointMm,
    private readonly target: PointMm,
  ) {}

  projectPoint({ xMm, yMm }: PointMm): PointMm {
    return {
      xMm: this.target.xMm + (xMm - this.source.xMm) * this.scale,
      yMm: this.target.yMm + (yMm - this.source.yMm) * this.scale,
    };
  }

  projectRect(rect: RectMm): RectMm {
    const { xMm, yMm } = this.projectPoint(rect);
    return { xMm, yMm, widthMm: rect.widthMm * this.scale, heightMm: rect.heightMm * this.scale };
  }

  createInverse(): Projection {
    return new Projection(1 / this.scale, this.target, this.source);
  }
}
