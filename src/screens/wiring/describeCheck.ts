import type { NoticeContent } from '../../component/canvas/CanvasNotice';
import type { Localization } from '../../types/localization';
import type { ConnectionCheck } from '../../types/rules';
import { localizeName } from '../../utils/catalogue/localizeName';
import { formatLength } from '../../utils/format/formatNumber';
import { describeConnection } from '../../utils/rules/describeConnection';
import { describeViolation } from '../../utils/rules/describeViolation';

/** Returns the connection's one-line description, with its first warning; or why it is refused. */
export function describeCheck(check: ConnectionCheck, localization: Localization): NoticeContent {
  const [violation] = check.violations;
  const connectionText = describeConnection(check, localization);
  if (!violation) return { tone: 'success', title: connectionText };
  const { title, reason } = describeViolation(violation, localization);
  return violation.severity === 'error'
    ? { tone: 'error', title, message: reason }
    : { tone: 'warning', title: connectionText, message: reason };
}

/** Returns a text such as "BNC · 2.75 m". */
export function describeTypeAndLength(
  { cableType, lengthM }: ConnectionCheck,
  localization: Localization,
): string {
  const typeName = cableType && localizeName(cableType, localization.language);
  return [typeName, lengthM && formatLength(lengthM, localization)].filter(Boolean).join(' · ');
}
