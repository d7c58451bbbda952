import type { CatalogueDevice } from '../../types/catalogue';
import type { FixSubject } from '../../types/fixes';
import type { Setup } from '../../types/records';
import type { RuleId } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { findCommonSignal, hasCommonSignal, isEthernetSocket } from '../graph/socketSignals';
import { MAINS_VOLTAGE_V } from '../records/mainsRegion';
import { listConversions, type Conversion } from './listConversions';

/** A further device would only hide a wiring mistake, and beside one end it shortens no run. */
const UNCONVERTIBLE_RULE_IDS: readonly RuleId[] = [
  'direction-mismatch',
  'self-loop',
  'port-role-mismatch',
  'max-run-exceeded',
  'socket-occupied',
  'supply-overload',
  'redundant-network-bridged',
  'cable-rating-exceeded',
  'hdcp-unsupported',
  'channel-count-exceeded',
];

/** Only these can be resolved by an output that repeats its input unchanged. */
const TRANSPORT_RULE_IDS: readonly RuleId[] = [
  'fibre-mode-mismatch',
  'no-matching-cable',
  'poe-class-exceeded',
  'impedance-mismatch',
];

function isRatedForMainsRegion({ sockets }: CatalogueDevice, { mainsRegion }: Setup): boolean {
  const voltageV = MAINS_VOLTAGE_V[mainsRegion];
  return sockets
    .filter(({ signalTypeIds }) => signalTypeIds.includes('mains'))
    .every(
      ({ voltageRangeV: [minV, maxV] = [voltageV, voltageV] }) =>
        minV <= voltageV && voltageV <= maxV,
    );
}

/** A device may clear a warning without curing its cause, since an unset value never fires a rule. */
function canResolveRule(
  ruleId: RuleId,
  { device, inputSocket, outputSocket }: Conversion,
): boolean {
  const isSignalUnchanged = outputSocket.passThrough && hasCommonSignal(inputSocket, outputSocket);
  if (isSignalUnchanged && !TRANSPORT_RULE_IDS.includes(ruleId)) return false;
  switch (ruleId) {
    case 'poe-class-exceeded':
      return outputSocket.poeSupplyClass !== undefined;
    case 'phantom-missing':
      return inputSocket.phantomSupply !== undefined;
    case 'balance-mismatch':
      return device.isCustom || device.category === 'accessory';
    default:
      return true;
  }
}

function isCandidate(
  { graph, check }: FixSubject,
  ruleId: RuleId,
  conversion: Conversion,
): boolean {
  const { device, inputSocket, outputSocket } = conversion;
  // Plain Ethernet carries no picture or sound, so it suits only a device between two network ports.
  const isNetworkPath = isEthernetSocket(inputSocket) && isEthernetSocket(outputSocket);
  const canCarrySignal = (first: Socket, second: Socket): boolean => {
    const signal = findCommonSignal(first.signalTypeIds, second.signalTypeIds);
    return signal !== undefined && (isNetworkPath || signal.standard !== 'ethernet');
  };
  return (
    canResolveRule(ruleId, conversion) &&
    canCarrySignal(check.sourceSocket, inputSocket) &&
    canCarrySignal(outputSocket, check.destinationSocket) &&
    isRatedForMainsRegion(device, graph.setup)
  );
}

/** Returns the conversions that are worth checking with the rules, the simplest device first. */
export function listCandidateConversions(subject: FixSubject): Conversion[] {
  const ruleId = subject.check.violations[0]?.ruleId;
  if (!ruleId || UNCONVERTIBLE_RULE_IDS.includes(ruleId)) return [];
  return listConversions(subject.graph.catalogue).filter((conversion) =>
    isCandidate(subject, ruleId, conversion),
  );
}
