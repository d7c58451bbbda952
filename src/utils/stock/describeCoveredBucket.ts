import type { Localization } from '../../types/localization';
import { formatLength } from '../format/formatNumber';
import { findCoveredBucketM } from '../length/lengthBuckets';

/** Says how a length between two buckets counts in a packing list; undefined for a bucket. */
export function describeCoveredBucket(
  lengthM: number,
  localization: Localization,
): string | undefined {
  const { translate } = localization;
  const bucketM = findCoveredBucketM(lengthM);
  if (bucketM === lengthM) return undefined;
  return bucketM === undefined
    ? translate('stock.belowSmallestLength')
    : translate('stock.countsAs', { length: formatLength(bucketM, localization) });
}
