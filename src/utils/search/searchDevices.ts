import type { Catalogue, DeviceCategory, DeviceHeader } from '../../types/catalogue';
import { sumBy } from '../collections/sumBy';
import { COMMON_DEVICE_IDS } from './commonDeviceIds';
import {
  type DeviceSearchEntry,
  type DeviceSearchIndex,
  getDeviceSearchIndex,
} from './deviceSearchIndex';
import { parseSearchTerms, scoreSearchTerm } from './textSearch';

/** A device must match every non-empty list, with any one of its values. */
export interface DeviceQuery {
  text: string;
  categories: readonly DeviceCategory[];
  makers: readonly string[];
  connectorTypeIds: readonly string[];
}

export type DeviceFacet = Exclude<keyof DeviceQuery, 'text'>;

export const EMPTY_DEVICE_QUERY: DeviceQuery = {
  text: '',
  categories: [],
  makers: [],
  connectorTypeIds: [],
};

export const DEVICE_FACETS: readonly DeviceFacet[] = ['categories', 'makers', 'connectorTypeIds'];

const MIN_SINGULAR_LENGTH = 3;

type Scores = Map<DeviceSearchEntry, number>;

function listFacetValues(entry: DeviceSearchEntry, facet: DeviceFacet): readonly string[] {
  if (facet === 'connectorTypeIds') return entry.connectorTypeIds;
  return [facet === 'makers' ? entry.header.maker : entry.header.category];
}

/** Scores each matching device by its best field. A plural without a match falls back to its singular. */
function scoreTerm(index: DeviceSearchIndex, term: string): Scores {
  const scores: Scores = new Map();
  for (const { searchText, weight, entries } of index.fields) {
    const score = scoreSearchTerm(searchText, term) * weight;
    if (score === 0) continue;
    for (const entry of entries) scores.set(entry, Math.max(score, scores.get(entry) ?? 0));
  }
  return scores.size === 0 && term.length > MIN_SINGULAR_LENGTH && term.endsWith('s')
    ? scoreTerm(index, term.slice(0, -1))
    : scores;
}

/** The order of equally good matches: recent, custom and common devices, then the rest. */
function sortByFamiliarity(
  entries: readonly DeviceSearchEntry[],
  recentDeviceIds: readonly string[],
): DeviceSearchEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.header.id, entry]));
  return [
    ...new Set([
      ...recentDeviceIds.flatMap((id) => entriesById.get(id) ?? []),
      ...entries.filter(({ header }) => header.isCustom),
      ...COMMON_DEVICE_IDS.flatMap((id) => entriesById.get(id) ?? []),
      ...entries,
    ]),
  ];
}

function rankEntries(
  index: DeviceSearchIndex,
  text: string,
  recentDeviceIds: readonly string[],
): DeviceSearchEntry[] {
  const terms = parseSearchTerms(text);
  const termScores = terms.map((term) => scoreTerm(index, term));
  // Neighbouring terms score again as one word, so "x 32" prefers "X32" to any X with a 32.
  const pairScores = terms
    .slice(1)
    .map((term, previousIndex) => scoreTerm(index, `${terms[previousIndex]}${term}`));
  const allScores = [...termScores, ...pairScores];

  return sortByFamiliarity(index.entries, recentDeviceIds)
    .filter((entry) => termScores.every((scores) => scores.has(entry)))
    .map((entry) => ({
      entry,
      score: sumBy(allScores, (scores) => scores.get(entry) ?? 0),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);
}

function searchEntries(
  catalogue: Catalogue,
  query: DeviceQuery,
  recentDeviceIds: readonly string[] = [],
): DeviceSearchEntry[] {
  let entries = rankEntries(getDeviceSearchIndex(catalogue), query.text, recentDeviceIds);
  for (const facet of DEVICE_FACETS) {
    const selectedValues = new Set<string>(query[facet]);
    if (selectedValues.size === 0) continue;
    entries = entries.filter((entry) =>
      listFacetValues(entry, facet).some((value) => selectedValues.has(value)),
    );
  }
  return entries;
}

/** Returns the matching devices, best match first. */
export function searchDevices(
  catalogue: Catalogue,
  query: DeviceQuery,
  recentDeviceIds?: readonly string[],
): DeviceHeader[] {
  return searchEntries(catalogue, query, recentDeviceIds).map(({ header }) => header);
}

/** Counts the devices that each value of `facet` would match, given the rest of `query`. */
export function countFacetValues(
  catalogue: Catalogue,
  query: DeviceQuery,
  facet: DeviceFacet,
): Map<string, number> {
  // A selected value stays listed without a match, so that it can be deselected.
  const countsByValue = new Map<string, number>(query[facet].map((value) => [value, 0]));
  for (const entry of searchEntries(catalogue, { ...query, [facet]: [] })) {
    for (const value of listFacetValues(entry, facet)) {
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
    }
  }
  return countsByValue;
}
