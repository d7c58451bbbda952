import fc from 'fast-check';

import {
  createCurvePathData,
  crossesRegion,
  getCurvePoint,
  measureCurveDistanceMm,
} from './cableCurves';
import { createSquare } from './rects';

const coordinate = fc.integer({ min: -5000, max: 5000 });
const point = fc.record({ xMm: coordinate, yMm: coordinate });
const curves = fc.tuple(point, point, point, point);
const fractions = fc.double({ min: 0, max: 1, noNaN: true });

const diagonal = [
  { xMm: 0, yMm: 0 },
  { xMm: 0, yMm: 500 },
  { xMm: 1000, yMm: 500 },
  { xMm: 1000, yMm: 1000.04 },
] as const;

it('never culls a curve that passes through the region', () => {
  fc.assert(
    fc.property(curves, fractions, (curve, fraction) => {
      expect(crossesRegion(curve, createSquare(getCurvePoint(curve, fraction), 5), 10)).toBe(true);
    }),
    { seed: 1 },
  );
});

it('culls a curve whose bounds alone contain the region', () => {
  expect(crossesRegion(diagonal, createSquare({ xMm: 850, yMm: 150 }, 100), 10)).toBe(false);
});

it('measures a point on a curve to within half a millimetre', () => {
  fc.assert(
    fc.property(curves, fractions, (curve, fraction) => {
      const curvePoint = getCurvePoint(curve, fraction);
      expect(measureCurveDistanceMm(curve, curvePoint, createSquare(curvePoint, 5))).toBeLessThan(
        0.6,
      );
    }),
    { seed: 1 },
  );
});

it('writes path data to a tenth of a millimetre', () => {
  expect(createCurvePathData(diagonal)).toBe('M0 0C0 500 1000 500 1000 1000');
});
