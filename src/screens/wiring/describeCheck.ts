import type { NoticeContent } from '../../component/canvas/CanvasNotice';
import type { Localization } from '../../types/localization';
import type { ConnectionCheck } from '../../types/rules';
import { localizeName } from '../../utils/catalogue/localizeName';
import { formatLength } from '../../utils/format/formatNumber';
import { getPackLengthM } from '../../utils/length/lengthBuckets';
import { formatCableName } from '../../utils/lists/describeRows';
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

/** Returns the cable to pack and the length of its run, such as "BNC 1 m · 0.82 m run". */
export function describeTypeAndLength(
  { cableType, lengthM, limitM }: ConnectionCheck,
  localization: Localization,
): string {
  if (!cableType) return '';
  if (lengthM === undefined) return localizeName(cableType, localization.language);
  const packLengthM = cableType.isPacked ? getPackLengthM(lengthM, limitM) : undefined;
  return localization.translate('wiring.cableAndRun', {
    cable: formatCableName({ cableTypeId: cableType.id, lengthM: packLengthM }, localization),
    length: formatLength(lengthM, localization),
  });
}
