import type { NoticeContent } from '../../component/canvas/CanvasNotice';
import type { Localization } from '../../types/localization';
import type { ConnectionCheck } from '../../types/rules';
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
