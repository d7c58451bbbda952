import type { SignalFamily } from '../../types/cabling';
import type { RouteMode } from '../../types/catalogue';
import type { RouteDraft, RouteEnd } from '../../types/deviceEditor';
import type { CustomDevice } from '../../types/records';
import { listPanelSockets } from '../catalogue/listPanelSockets';
import { getSocketFamily } from '../graph/socketSignals';
import { canJoinRouteEnd, createRouteDraft, findRouteDraftProblem } from './routeDraft';
import { applyRouteDraft, mapSockets } from './routeEdits';

/** The draft replaces each route of its mode that it covers, so a repeated shortcut adds no duplicate. */
function createCoveringDraft(
  device: CustomDevice,
  mode: RouteMode,
  ends: Record<RouteEnd, string[]>,
): RouteDraft {
  const fromIds = new Set(ends.fromSocketIds);
  const toIds = new Set(ends.toSocketIds);
  const isCovered = (inputIds: string[], outputIds: string[]): boolean =>
    inputIds.every((id) => fromIds.has(id)) && outputIds.every((id) => toIds.has(id));
  const replacedRouteIds = device.routes
    .filter((route) => route.mode === mode)
    .filter(
      ({ fromSocketIds, toSocketIds }) =>
        isCovered(fromSocketIds, toSocketIds) || isCovered(toSocketIds, fromSocketIds),
    )
    .map(({ id }) => id);
  return { ...createRouteDraft(device), ...ends, mode, replacedRouteIds };
}

/**
 * Adds one matrix for video and one for audio, or for data on a network device. Reference, control
 * and power sockets stay out. Returns undefined when no family has both an input and an output.
 */
export function routeAnyToAny(device: CustomDevice): CustomDevice | undefined {
  const families: SignalFamily[] = device.category === 'network' ? ['data'] : ['video', 'audio'];
  const drafts = families.flatMap((family) => {
    const sockets = device.sockets.filter((socket) => getSocketFamily(socket) === family);
    const listIds = (end: RouteEnd): string[] =>
      sockets.filter((socket) => canJoinRouteEnd(socket, end)).map(({ id }) => id);
    const draft = createCoveringDraft(device, 'matrix', {
      fromSocketIds: listIds('fromSocketIds'),
      toSocketIds: listIds('toSocketIds'),
    });
    return sockets.length < 2 || findRouteDraftProblem(draft) ? [] : draft;
  });
  return drafts.length > 0 ? drafts.reduce(applyRouteDraft, device) : undefined;
}

/**
 * Makes patch points of the front and rear sockets, paired in socket order. Returns undefined unless
 * both panels have the same number of sockets, and at least one.
 */
export function routeFrontToRear(device: CustomDevice): CustomDevice | undefined {
  const fromSocketIds = listPanelSockets(device, 'front').map(({ id }) => id);
  const toSocketIds = listPanelSockets(device, 'rear').map(({ id }) => id);
  if (fromSocketIds.length === 0 || fromSocketIds.length !== toSocketIds.length) return undefined;

  const patchPanel = mapSockets(device, [...fromSocketIds, ...toSocketIds], (socket) => ({
    ...socket,
    direction: 'bidi',
    socketModes: undefined,
  }));
  const draft = createCoveringDraft(patchPanel, 'fixed', { fromSocketIds, toSocketIds });
  return applyRouteDraft(patchPanel, { ...draft, isPairwise: true, isRepeating: true });
}
