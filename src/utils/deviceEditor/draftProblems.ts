import type { CatalogueDevice } from '../../types/catalogue';
import type { Localization } from '../../types/localization';
import { type DeviceProblem, validateDevice } from '../catalogue/validateDevice';
import { memoizeByObject } from '../collections/memoize';
import { findSockets } from './routeDraft';

export const listDraftProblems = memoizeByObject(validateDevice);

export function listProblemSocketIds(problem: DeviceProblem): string[] {
  if (problem.code === 'sockets-overlap') return [problem.socketId, problem.otherSocketId];
  return 'socketId' in problem ? [problem.socketId] : [];
}

export function describeDraftProblem(
  device: CatalogueDevice,
  problem: DeviceProblem,
  { translate }: Localization,
): string {
  const [socket, otherSocket] = findSockets(device, listProblemSocketIds(problem));
  return translate(`editor.problems.${problem.code}`, {
    label: socket?.label ?? '',
    otherLabel: otherSocket?.label ?? '',
  });
}
