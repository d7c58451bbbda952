import type { LiveSnapshot } from '../../types/live';

/** Returns the snapshot that follows `previous`, with `receivedAt` as the time of each changed output. */
export function updateSnapshot(
  previous: LiveSnapshot | undefined,
  { routerInfo, crosspoints }: Pick<LiveSnapshot, 'routerInfo' | 'crosspoints'>,
  receivedAt: number,
): LiveSnapshot {
  const changeTimesByOutputIndex = new Map(previous?.changeTimesByOutputIndex);
  if (previous) {
    for (let outputIndex = 0; outputIndex < routerInfo.outputCount; outputIndex += 1) {
      if (crosspoints.get(outputIndex) !== previous.crosspoints.get(outputIndex)) {
        changeTimesByOutputIndex.set(outputIndex, receivedAt);
      }
    }
  }
  return { routerInfo, crosspoints, changeTimesByOutputIndex };
}
