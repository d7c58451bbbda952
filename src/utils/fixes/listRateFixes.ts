import type { Fix, FixSubject } from '../../types/fixes';
import type { RecordChange } from '../../types/records';
import { planConnection } from '../cables/planConnection';
import { previewChanges } from '../graph/createSetupGraph';
import { findSocketNode, getSocketRef } from '../graph/socketNodes';
import { putRecord } from '../records/recordChanges';
import { checkCable } from '../rules/checkConnection';
import { getSubjectOptions, isResolved } from './fixSubjects';

/** Returns `capChange` and any new cable; undefined when the cap does not resolve the subject. */
function planCappedConnection(
  subject: FixSubject,
  capChange: RecordChange,
): RecordChange[] | undefined {
  const graph = previewChanges(subject.graph, [capChange]);
  if (subject.cable) {
    return isResolved(subject, checkCable(graph, subject.cable)) ? [capChange] : undefined;
  }
  const fromNode = findSocketNode(graph, getSocketRef(subject.check.fromNode));
  const toNode = findSocketNode(graph, getSocketRef(subject.check.toNode));
  if (!fromNode || !toNode) return undefined;
  const { check, cable } = planConnection(graph, fromNode, toNode, getSubjectOptions(subject));
  return cable && isResolved(subject, check) ? [capChange, putRecord('cable', cable)] : undefined;
}

/** "Run at 3G", for the originating device and for the whole setup. */
export function listRateFixes(subject: FixSubject): Fix[] {
  const rateCap = subject.check.violations.find((violation) => violation.rateCap)?.rateCap;
  if (rateCap?.signal.standard !== 'sdi') return [];
  const { instance, signal } = rateCap;
  const maxSdiRateGbps = signal.rateGbps;

  const fixes: Fix[] = [];
  const deviceChanges = planCappedConnection(
    subject,
    putRecord('instance', { ...instance, maxSdiRateGbps }),
  );
  if (deviceChanges) {
    fixes.push({
      id: 'capDeviceRate',
      kind: 'capDeviceRate',
      signal,
      instance,
      changes: deviceChanges,
    });
  }
  const setupChanges = planCappedConnection(
    subject,
    putRecord('setup', { ...subject.graph.setup, maxSdiRateGbps }),
  );
  if (setupChanges) {
    fixes.push({ id: 'capSetupRate', kind: 'capSetupRate', signal, changes: setupChanges });
  }
  return fixes;
}
