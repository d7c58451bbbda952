const STOCK_BUCKETS_M = [0.5, 1, 2, 3, 5, 10, 20, 50];
const LARGEST_STOCK_BUCKET_M = 50;
const LONG_BUCKET_STEP_M = 10;

/** Absorbs floating-point error, so that a length equal to a bucket stays in it. */
const TOLERANCE_M = 1e-6;

function roundUpToStep(lengthM: number, stepM: number): number {
  return Math.ceil((lengthM - TOLERANCE_M) / stepM) * stepM;
}

/**
 * Returns the length to pack for a run: the next bucket, or the next whole metre where that bucket
 * would exceed the signal's `limitM`.
 */
export function getPackLengthM(lengthM: number, limitM = Infinity): number {
  const bucketM =
    STOCK_BUCKETS_M.find((candidateM) => candidateM >= lengthM - TOLERANCE_M) ??
    roundUpToStep(lengthM, LONG_BUCKET_STEP_M);
  return bucketM > limitM ? Math.min(bucketM, roundUpToStep(lengthM, 1)) : bucketM;
}

/** Returns the largest bucket that an owned cable covers; undefined below the smallest bucket. */
export function findCoveredBucketM(ownedLengthM: number): number | undefined {
  const lengthM = ownedLengthM + TOLERANCE_M;
  if (lengthM >= LARGEST_STOCK_BUCKET_M) {
    return Math.floor(lengthM / LONG_BUCKET_STEP_M) * LONG_BUCKET_STEP_M;
  }
  return STOCK_BUCKETS_M.filter((bucketM) => bucketM <= lengthM).at(-1);
}
