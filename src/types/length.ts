import type { Location, RackCase, RackSide } from './records';

interface RackPosition {
  kind: 'rack';
  rackCase: RackCase;
  rackUnitTop: number;
}

interface LocationPosition {
  kind: 'location';
  location: Location;
}

/** Where a device physically is. */
export type DevicePosition = RackPosition | LocationPosition;

/** `facing` is the side of the row of cases that the socket points to. */
export type RackEndpoint = RackPosition & { facing: RackSide };
export type CableEndpoint = RackEndpoint | LocationPosition;

export interface RouteLeg {
  kind:
    | 'vertical'
    | 'toCaseTop'
    | 'betweenCases'
    | 'caseDepth'
    | 'toLocation'
    | 'withinLocation'
    | 'serviceLoop';
  lengthMm: number;
  /** The case or location that the leg runs in or to. */
  name?: string;
}

export interface LengthEstimate {
  legs: readonly RouteLeg[];
  slackM: number;
  /** The sum of the legs plus slack, unrounded. */
  lengthM: number;
  /** The locations whose figures the estimate depends on. */
  locations: readonly Location[];
}
