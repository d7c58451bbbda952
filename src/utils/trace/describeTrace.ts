import type { SignalType } from '../../types/cabling';
import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { Severity } from '../../types/rules';
import type { TraceBranch, TraceHop } from '../../types/trace';
import { localizeName } from '../catalogue/localizeName';
import { formatLength } from '../format/formatNumber';
import { joinLabelWords, joinLastWords } from '../format/lineBreaks';
import { describeViolation } from '../rules/describeViolation';
import { findOriginSignal } from '../rules/originSignals';
import { isListedElsewhere, summarizeBranch, type CheckedTrace } from './checkTrace';

interface TextLine {
  text: string;
  severity?: Severity;
}

/** Returns the signal on the root's cable, or else the one that its socket is made for. */
export function findTraceSignal(
  graph: SetupGraph,
  { root, checksByHop }: CheckedTrace,
): SignalType | undefined {
  const firstHop = root.children[0];
  return (firstHop && checksByHop.get(firstHop)?.signal) ?? findOriginSignal(graph, root.node);
}

/** Returns a line such as "3 destinations · 1 broken hop". */
export function describeBranch(
  trace: CheckedTrace,
  branch: TraceBranch,
  { translate }: Localization,
): TextLine {
  const { endpointCount, brokenHopCount } = summarizeBranch(trace, branch);
  const parts = [
    translate(`signalPath.${trace.direction}.endpointCount`, { count: endpointCount }),
  ];
  if (brokenHopCount > 0)
    parts.push(translate('signalPath.brokenHopCount', { count: brokenHopCount }));
  return { text: parts.join(' · '), severity: brokenHopCount > 0 ? 'error' : undefined };
}

/** Returns the lines below a hop's device name: sockets, signal and length, routing, violations. */
export function describeHop(
  trace: CheckedTrace,
  hop: TraceHop,
  localization: Localization,
): TextLine[] {
  const { translate, language } = localization;
  const { signal, lengthM, violations = [] } = trace.checksByHop.get(hop) ?? {};
  const labels = [hop.nearNode.socket.label, hop.node.socket.label].map(joinLabelWords);
  const cableFacts = [
    signal && localizeName(signal, language),
    lengthM !== undefined && formatLength(lengthM, localization),
    hop.hasMatrix &&
      hop.exitNodes.length > 1 &&
      translate(`signalPath.${trace.direction}.matrix`, { socketCount: hop.exitNodes.length }),
  ];
  return [
    { text: labels.join(trace.direction === 'downstream' ? ' → ' : ' ← ') },
    { text: cableFacts.filter(Boolean).join(' · ') },
    ...(isListedElsewhere(trace, hop) ? [{ text: translate('signalPath.listedElsewhere') }] : []),
    ...violations.map((violation) => ({
      text: joinLastWords(describeViolation(violation, localization).reason),
      severity: violation.severity,
    })),
  ];
}
