import type { Link, Rule, RuleId, Violation } from '../../types/rules';
import {
  checkCableMating,
  checkCableRating,
  checkFibreMode,
  checkImpedance,
  checkPinout,
  checkRunLength,
} from './checks/cableChecks';
import {
  checkBalance,
  checkLevel,
  checkPhantomHazard,
  checkPhantomSupply,
  checkSpeakerLevel,
} from './checks/levelChecks';
import {
  checkDcPolarity,
  checkDcVoltage,
  checkMainsVoltage,
  checkPoeClass,
  checkSupplyLoad,
} from './checks/powerChecks';
import {
  checkChannelCount,
  checkHdcp,
  checkRate,
  checkRoutedRate,
  checkSampleRate,
  checkSdi3gLevel,
  checkSignalType,
} from './checks/signalChecks';
import {
  checkDirection,
  checkNetworkRedundancy,
  checkOccupancy,
  checkPortRole,
  checkSelfLoop,
} from './checks/topologyChecks';

/** In priority order, which is also the display order; see `docs/rules.md`. */
export const RULES: readonly Rule[] = [
  { id: 'direction-mismatch', severity: 'error', check: checkDirection },
  { id: 'self-loop', severity: 'error', check: checkSelfLoop },
  { id: 'signal-mismatch', severity: 'error', check: checkSignalType },
  { id: 'speaker-level', severity: 'error', check: checkSpeakerLevel },
  { id: 'level-mismatch', severity: 'error', check: checkLevel },
  { id: 'mains-voltage-mismatch', severity: 'error', check: checkMainsVoltage },
  { id: 'dc-voltage-mismatch', severity: 'error', check: checkDcVoltage },
  { id: 'dc-polarity-mismatch', severity: 'error', check: checkDcPolarity },
  { id: 'port-role-mismatch', severity: 'error', check: checkPortRole },
  { id: 'rate-exceeded', severity: 'error', check: checkRate },
  { id: 'sdi-3g-level-mismatch', severity: 'error', check: checkSdi3gLevel },
  { id: 'sample-rate-mismatch', severity: 'error', check: checkSampleRate },
  { id: 'fibre-mode-mismatch', severity: 'error', check: checkFibreMode },
  { id: 'no-matching-cable', severity: 'error', check: checkCableMating },
  { id: 'pinout-mismatch', severity: 'error', check: checkPinout },
  { id: 'max-run-exceeded', severity: 'error', check: checkRunLength },
  { id: 'socket-occupied', severity: 'warning', check: checkOccupancy },
  { id: 'supply-overload', severity: 'warning', check: checkSupplyLoad },
  { id: 'phantom-hazard', severity: 'warning', check: checkPhantomHazard },
  { id: 'redundant-network-bridged', severity: 'warning', check: checkNetworkRedundancy },
  { id: 'poe-class-exceeded', severity: 'warning', check: checkPoeClass },
  { id: 'phantom-missing', severity: 'warning', check: checkPhantomSupply },
  { id: 'routed-rate-exceeded', severity: 'warning', check: checkRoutedRate },
  { id: 'cable-rating-exceeded', severity: 'warning', check: checkCableRating },
  { id: 'impedance-mismatch', severity: 'warning', check: checkImpedance },
  { id: 'hdcp-unsupported', severity: 'warning', check: checkHdcp },
  { id: 'channel-count-exceeded', severity: 'warning', check: checkChannelCount },
  { id: 'balance-mismatch', severity: 'warning', check: checkBalance },
];

const RULE_IDS = RULES.map(({ id }) => id);

/** These connections cannot work or would cause damage. */
const MANDATORY_RULE_IDS: readonly RuleId[] = [
  'direction-mismatch',
  'signal-mismatch',
  'speaker-level',
  'mains-voltage-mismatch',
  'dc-voltage-mismatch',
  'dc-polarity-mismatch',
  'no-matching-cable',
];

/** The rules whose reasons still hold between two outputs or two inputs. */
const UNDIRECTED_RULE_IDS: readonly RuleId[] = [
  'direction-mismatch',
  'self-loop',
  'signal-mismatch',
  'level-mismatch',
  'no-matching-cable',
  'socket-occupied',
];

/** Returns whether "Connect anyway" may record the rule in a cable's `acceptedRuleIds`. */
export function canAcceptRule(ruleId: RuleId): boolean {
  return !MANDATORY_RULE_IDS.includes(ruleId);
}

export function listViolations(link: Link): Violation[] {
  const violations: Violation[] = [];
  for (const rule of RULES) {
    const finding = rule.check(link);
    if (!finding) continue;
    violations.push({ ruleId: rule.id, severity: rule.severity, ...finding });
    // The remaining rules compare properties of a signal that both ends share.
    if (rule.id === 'signal-mismatch') break;
  }
  return violations[0]?.ruleId === 'direction-mismatch'
    ? violations.filter(({ ruleId }) => UNDIRECTED_RULE_IDS.includes(ruleId))
    : violations;
}

/** Returns the first violation of each rule, in display order. */
export function mergeViolations(violations: readonly Violation[]): Violation[] {
  return violations
    .filter(
      (violation) => violation === violations.find(({ ruleId }) => ruleId === violation.ruleId),
    )
    .sort((first, second) => RULE_IDS.indexOf(first.ruleId) - RULE_IDS.indexOf(second.ruleId));
}
