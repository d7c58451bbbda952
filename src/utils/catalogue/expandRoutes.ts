import type { InternalRoute } from '../../types/catalogue';
import type { RouteEntry } from '../../types/catalogueFile';

type RouteFields = Omit<InternalRoute, 'id' | 'deviceId'>;

const RANGE_PATTERN = /\{(\d+)\.\.(\d+)\}/;

/** Expands `in-{1..3}` to `in-1`, `in-2` and `in-3`. A range may descend. */
function expandIdRange(pattern: string): string[] {
  const match = RANGE_PATTERN.exec(pattern);
  if (!match) {
    return [pattern];
  }
  const firstNumber = Number(match[1]);
  const span = Number(match[2]) - firstNumber;
  return Array.from({ length: Math.abs(span) + 1 }, (_, index) =>
    pattern.replace(RANGE_PATTERN, String(firstNumber + index * Math.sign(span))),
  );
}

function expandRoute(deviceId: string, entry: RouteEntry): RouteFields[] {
  const { mode, outSignalTypeId } = entry;
  const fromSocketIds = entry.from.flatMap(expandIdRange);
  const toSocketIds = entry.to.flatMap(expandIdRange);
  const breakSocketIds = entry.breaks?.flatMap(expandIdRange);
  if (!entry.isPairwise) {
    return [{ mode, outSignalTypeId, fromSocketIds, toSocketIds, breakSocketIds }];
  }

  const listLengths = [fromSocketIds, toSocketIds, breakSocketIds].flatMap(
    (ids) => ids?.length ?? [],
  );
  if (new Set(listLengths).size > 1) {
    throw new Error(
      `A pairwise route of ${deviceId} has lists of unequal length: ${listLengths.join(', ')}`,
    );
  }
  return fromSocketIds.map((fromSocketId, index) => ({
    mode,
    outSignalTypeId,
    fromSocketIds: [fromSocketId],
    toSocketIds: toSocketIds.slice(index, index + 1),
    breakSocketIds: breakSocketIds?.slice(index, index + 1),
  }));
}

export function expandRoutes(deviceId: string, entries: readonly RouteEntry[]): InternalRoute[] {
  return entries
    .flatMap((entry) => expandRoute(deviceId, entry))
    .map((fields, index) => ({ id: `route-${index + 1}`, deviceId, ...fields }));
}
