import type { Localization } from '../../types/localization';
import type { RackConflict, RackIssue, RackOccupant, UnitRange } from '../../types/rack';
import { sumDepthsMm } from './conflicts';
import { describeRackPosition, describeUnits, getContentName } from './describePosition';
import { canHoldDevices, getBottomUnit } from './occupants';

type Overlap = Extract<RackConflict, { kind: 'overlap' }>;

function getSharedUnits({ occupant, obstacles }: Overlap): UnitRange {
  const obstacleTop = Math.max(...obstacles.map(({ rackUnitTop }) => rackUnitTop));
  const obstacleBottom = Math.min(...obstacles.map(getBottomUnit));
  const rackUnitTop = Math.min(occupant.rackUnitTop, obstacleTop);
  const bottomUnit = Math.max(getBottomUnit(occupant), obstacleBottom);
  return { rackUnitTop, heightRU: rackUnitTop - bottomUnit + 1 };
}

function joinNames(occupants: readonly RackOccupant[], localization: Localization): string {
  return occupants.map((occupant) => getContentName(occupant, localization)).join(', ');
}

/** Explains why occupants on opposite rails cannot share their units. */
function describeDepthConflict(overlap: Overlap, localization: Localization): string | undefined {
  const { translate } = localization;
  const { occupant, rackCase } = overlap;
  const [obstacle] = overlap.obstacles;
  if (occupant.side === obstacle.side || [occupant, obstacle].some(canHoldDevices))
    return undefined;
  const depthMm = sumDepthsMm(occupant, obstacle);
  if (depthMm === undefined) {
    const unmeasured = [occupant, obstacle].filter((entry) => entry.depthMm === undefined);
    return translate('rack.refusal.unknownDepth', { names: joinNames(unmeasured, localization) });
  }
  if (depthMm <= rackCase.depthMm) return undefined;
  return translate('rack.refusal.combinedDepth', {
    name: getContentName(occupant, localization),
    otherName: getContentName(obstacle, localization),
    depthMm: Math.ceil(depthMm),
  });
}

/** Says why an edit is refused, naming what is in the way. */
export function describeRefusal(
  conflict: RackConflict,
  localization: Localization,
): { title: string; detail?: string } {
  const { translate } = localization;
  const { occupant, rackCase } = conflict;
  if (conflict.kind === 'overlap') {
    const units = describeUnits(getSharedUnits(conflict), localization);
    const names = joinNames(conflict.obstacles, localization);
    return {
      title: translate('rack.refusal.taken', { units, names }),
      detail: describeDepthConflict(conflict, localization),
    };
  }
  const name = getContentName(occupant, localization);
  const caseHeightRU = rackCase.heightRU;
  if (occupant.heightRU > caseHeightRU) {
    const { heightRU } = occupant;
    return { title: translate('rack.refusal.tooTall', { name, heightRU, caseHeightRU }) };
  }
  const units = describeUnits(occupant, localization);
  return { title: translate('rack.refusal.outsideCase', { name, units, caseHeightRU }) };
}

/** Describes an entry of the setup's problem list. */
export function describeRackIssue(
  issue: RackIssue,
  localization: Localization,
): { title: string; detail: string; position: string } {
  const { translate } = localization;
  const { occupant, rackCase } = issue;
  return {
    title: translate(`rack.issue.${issue.kind}.title`),
    detail: translate(`rack.issue.${issue.kind}.detail`, {
      name: getContentName(occupant, localization),
      otherNames: issue.kind === 'overlap' ? joinNames(issue.obstacles, localization) : '',
      units: describeUnits(
        issue.kind === 'overlap' ? getSharedUnits(issue) : occupant,
        localization,
      ),
      depthMm: Math.ceil(occupant.depthMm ?? 0),
      requiredHeightRU: issue.kind === 'tooTall' ? issue.requiredHeightRU : 0,
      caseName: rackCase.name,
      caseHeightRU: rackCase.heightRU,
      caseDepthMm: rackCase.depthMm,
    }),
    position: describeRackPosition(rackCase, occupant, localization),
  };
}
