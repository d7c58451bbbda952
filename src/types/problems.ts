import type { RackIssue } from './rack';
import type { Cable, DeviceInstance } from './records';
import type { ConnectionCheck, Severity, Violation } from './rules';
import type { InspectorTarget } from './workspace';

interface ProblemBase {
  /** Unique within the setup. */
  id: string;
  severity: Severity;
  /** What the entry leads to. */
  target: InspectorTarget;
}

/** The violations of one cable, or one violation whose cause several cables share. */
export interface RuleProblem extends ProblemBase {
  kind: 'rule';
  cables: [Cable, ...Cable[]];
  /** The check of the first cable. */
  check: ConnectionCheck;
  violations: [Violation, ...Violation[]];
}

export type Problem =
  | RuleProblem
  | (ProblemBase & { kind: 'rack'; issue: RackIssue })
  | (ProblemBase & { kind: 'duplicateCableNumber'; cable: Cable; cableCount: number })
  | (ProblemBase & { kind: 'missingCableEnd'; cable: Cable })
  | (ProblemBase & { kind: 'unknownDevice'; instance: DeviceInstance });
