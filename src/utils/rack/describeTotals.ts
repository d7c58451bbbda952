import type { Localization } from '../../types/localization';
import type { CaseTotals, FigureTotal } from '../../types/rack';
import type { RackCase } from '../../types/records';
import { formatDecimal } from '../format/formatNumber';

/** Returns "19.5 kg"; undefined when no device has a figure, since "0 kg" would be wrong. */
export function formatFigureTotal(
  { sum, unknownCount }: FigureTotal,
  unit: 'kg' | 'W',
  { language }: Localization,
): string | undefined {
  if (sum === 0 && unknownCount > 0) return undefined;
  return `${formatDecimal(sum, language, unit === 'kg' ? 1 : 0)} ${unit}`;
}

/** Returns "8 of 12 U", followed by "19 kg" and "410 W" where any device has that figure. */
export function listTotalTexts(
  rackCase: RackCase,
  totals: CaseTotals,
  localization: Localization,
): [string, ...string[]] {
  const usedUnits = localization.translate('rack.totals.usedUnits', {
    used: totals.usedUnitCount,
    total: rackCase.heightRU,
  });
  if (totals.deviceCount === 0) return [usedUnits];
  const weight = formatFigureTotal(totals.weightKg, 'kg', localization);
  const power = formatFigureTotal(totals.powerW, 'W', localization);
  return [usedUnits, ...[weight, power].filter((text) => text !== undefined)];
}

/** Returns "8 of 12 U · 19 kg · 410 W". */
export function describeTotals(
  rackCase: RackCase,
  totals: CaseTotals,
  localization: Localization,
): string {
  return listTotalTexts(rackCase, totals, localization).join(' · ');
}

/** States how many devices the totals leave out; undefined when they are complete. */
export function describeMissingFigures(
  { weightKg, powerW }: CaseTotals,
  { translate }: Localization,
): string | undefined {
  const weightCount = weightKg.unknownCount;
  const powerCount = powerW.unknownCount;
  if (weightCount > 0 && powerCount > 0) {
    return translate('rack.totals.missingBoth', { count: weightCount, powerCount });
  }
  if (weightCount > 0) return translate('rack.totals.missingWeight', { count: weightCount });
  if (powerCount > 0) return translate('rack.totals.missingPower', { count: powerCount });
  return undefined;
}
