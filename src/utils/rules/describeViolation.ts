import type { Localization } from '../../types/localization';
import type { ReasonParameter, Violation } from '../../types/rules';
import { localizeName } from '../catalogue/localizeName';
import { formatDecimal, formatLength } from '../format/formatNumber';

interface ViolationText {
  title: string;
  reason: string;
}

function formatParameter(value: ReasonParameter, localization: Localization): string {
  const { language, translate } = localization;
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return formatDecimal(value, language);
  if ('name' in value) return localizeName(value, language);
  if ('lengthM' in value) return formatLength(value.lengthM, localization);
  if ('level' in value) return translate(`rules.levels.${value.level}`);
  return [...new Set(value.numbers)]
    .map((number) => formatDecimal(number, language))
    .join(value.separator);
}

export function describeViolation(
  { ruleId, variant, parameters = {} }: Violation,
  localization: Localization,
): ViolationText {
  const { translate } = localization;
  const replace = Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name, formatParameter(value, localization)]),
  );
  return {
    title: translate(`rules.${ruleId}.title`),
    reason: translate(`rules.${ruleId}.reason`, { context: variant, replace }),
  };
}
