import type { CableLayout, DeviceLayout } from '../../types/canvas';
import type { CatalogueDevice } from '../../types/catalogue';
import type { Cable } from '../../types/records';
import type { Socket } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';
import { sumBy } from '../collections/sumBy';
import { sortNaturally } from '../format/textOrder';
import {
  createSearchText,
  parseSearchTerms,
  scoreSearchTerm,
  type SearchText,
} from '../search/textSearch';
import type { CanvasLayout } from './layoutCanvas';

export type CanvasMatch =
  | { kind: 'device'; device: DeviceLayout }
  | { kind: 'socket'; device: DeviceLayout; socket: Socket }
  | { kind: 'cable'; cable: CableLayout };

type ScoredMatch = CanvasMatch & { score: number };

/** Orders matches of equal score. Sockets are last, because many share one label. */
const KIND_RANKS = { device: 0, cable: 1, socket: 2 };

const getDeviceText = memoizeByObject(({ instance, device }: DeviceLayout) =>
  createSearchText([instance.name, device.maker, device.model, device.modelDe ?? '']),
);
const getNameText = memoizeByObject(({ instance }: DeviceLayout) =>
  createSearchText([instance.name]),
);
const listSocketTexts = memoizeByObject(({ sockets }: CatalogueDevice) =>
  sockets.map((socket) => ({ socket, text: createSearchText([socket.label]) })),
);
const getCableText = memoizeByObject(({ cableNumber, label = '' }: Cable) =>
  // The second text lets "V7" find V007.
  createSearchText([cableNumber, cableNumber.replace(/^(\D*)0+/, '$1'), label]),
);

function sumScores(text: SearchText, terms: readonly string[]): number {
  return sumBy(terms, (term) => scoreSearchTerm(text, term));
}

function listMissingTerms(text: SearchText, terms: readonly string[]): string[] {
  return terms.filter((term) => scoreSearchTerm(text, term) === 0);
}

/** Returns the device if it matches, and its sockets that match the terms that its name lacks. */
function matchDevice(device: DeviceLayout, terms: readonly string[]): ScoredMatch[] {
  const nameText = getNameText(device);
  const nameScore = sumScores(nameText, terms);
  const socketTerms = listMissingTerms(nameText, terms);
  const deviceMatch: ScoredMatch = { kind: 'device', device, score: nameScore };
  if (socketTerms.length === 0) return [deviceMatch];

  const socketMatches = listSocketTexts(device.device)
    .filter(({ text }) => listMissingTerms(text, socketTerms).length === 0)
    .map(({ socket, text }): ScoredMatch => {
      return { kind: 'socket', device, socket, score: nameScore + sumScores(text, terms) };
    });
  const matchesModel = listMissingTerms(getDeviceText(device), terms).length === 0;
  return matchesModel ? [deviceMatch, ...socketMatches] : socketMatches;
}

/** Finds devices, sockets and cables, best match first. An empty `query` lists every device. */
export function searchCanvas(layout: CanvasLayout, query: string): CanvasMatch[] {
  const terms = parseSearchTerms(query);
  const devices = sortNaturally(layout.devicesById.values(), ({ instance }) => instance.name);
  if (terms.length === 0) return devices.map((device) => ({ kind: 'device', device }));

  const cableMatches = [...layout.cablesById.values()].flatMap((cable): ScoredMatch[] => {
    const text = getCableText(cable.cable);
    const isMatch = listMissingTerms(text, terms).length === 0;
    return isMatch ? [{ kind: 'cable', cable, score: sumScores(text, terms) }] : [];
  });
  return [...devices.flatMap((device) => matchDevice(device, terms)), ...cableMatches].sort(
    (first, second) =>
      second.score - first.score || KIND_RANKS[first.kind] - KIND_RANKS[second.kind],
  );
}
