import type { LinkTarget } from '../../types/live';
import type { Crosspoints } from '../../types/router';
import { putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import { updateInstance } from '../devices/deviceCommands';

/** Connecting is not an edit of the plan, so it adds no undo step. */
export function saveRouterEndpoint(
  store: AppStore,
  { instanceId, protocol, host, port }: LinkTarget,
): void {
  const instance = getOpenGraph(store).instances.get(instanceId);
  if (!instance) return;
  const record = { ...instance, routerProtocol: protocol, routerHost: host, routerPort: port };
  commitChanges(store, [putRecord('instance', record)], { isUndoable: false });
}

/** Replaces the planned routing; empty `crosspoints` remove it. */
export function savePlannedRouting(
  store: AppStore,
  instanceId: string,
  crosspoints: Crosspoints,
): void {
  const pairs = [...crosspoints].sort(
    ([firstOutput], [secondOutput]) => firstOutput - secondOutput,
  );
  updateInstance(store, instanceId, { plannedCrosspoints: pairs.length > 0 ? pairs : undefined });
}

/** An undefined `inputIndex` removes the output from the planned routing. */
export function setPlannedInput(
  store: AppStore,
  instanceId: string,
  outputIndex: number,
  inputIndex: number | undefined,
): void {
  const crosspoints = new Map(getOpenGraph(store).instances.get(instanceId)?.plannedCrosspoints);
  if (inputIndex === undefined) crosspoints.delete(outputIndex);
  else crosspoints.set(outputIndex, inputIndex);
  savePlannedRouting(store, instanceId, crosspoints);
}
