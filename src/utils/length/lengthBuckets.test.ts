import { findCoveredBucketM, getPackLengthM } from './lengthBuckets';

it.each([
  [0.819, 1],
  [1.809, 2],
  [2.469, 3],
  [28.258, 50],
  [50.1, 60],
  [2, 2],
])('packs a run of %d m as %d m', (lengthM, expectedM) => {
  expect(getPackLengthM(lengthM)).toBe(expectedM);
});

it('ignores floating-point error at a bucket boundary', () => {
  expect(getPackLengthM(100 * 1.1)).toBe(110);
});

it('rounds to a whole metre where the bucket would exceed the signal limit', () => {
  expect(getPackLengthM(11.2, 15)).toBe(12);
});

it.each([
  [1.5, 1],
  [7.62, 5],
  [50, 50],
  [75, 70],
  [0.3, undefined],
])('counts an owned cable of %d m toward bucket %s', (lengthM, expectedM) => {
  expect(findCoveredBucketM(lengthM)).toBe(expectedM);
});
