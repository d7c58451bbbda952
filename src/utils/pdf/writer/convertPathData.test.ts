import { createCircle, createRect, formatPathData } from '../../drawing/contour';
import { convertPathData } from './convertPathData';

it('converts a rectangle to tenths of a millimetre', () => {
  const pathData = formatPathData([createRect(5, 2)]);

  expect(convertPathData(pathData)).toBe('-25 -10 m 25 -10 l 25 10 l -25 10 l h ');
});

it('gives a quarter circle control points at 0.552 of its radius', () => {
  const pathData = formatPathData([createCircle(200)]);

  expect(convertPathData(pathData)).toContain('0 -1000 m 552 -1000 1000 -552 1000 0 c ');
});
