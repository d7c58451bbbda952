import type { FixSubject } from '../../types/fixes';
import type { ConnectionCheck, ConnectionOptions } from '../../types/rules';

/** Returns what a recheck must keep: the entered length and the accepted rules. */
export function getSubjectOptions({ check, cable, movedCableId }: FixSubject): ConnectionOptions {
  return {
    overrideLengthM: check.isLengthOverridden ? check.lengthM : undefined,
    acceptedRuleIds: check.acceptedViolations.map(({ ruleId }) => ruleId),
    ignoredCableId: cable?.id ?? movedCableId,
  };
}

/** A fix must clear every error, and the violation that heads the subject's list. */
export function isResolved(
  { check }: FixSubject,
  fixedCheck: ConnectionCheck | undefined,
): boolean {
  if (!fixedCheck || fixedCheck.status === 'error') return false;
  return fixedCheck.violations.every(({ ruleId }) => ruleId !== check.violations[0]?.ruleId);
}
