import type { DeviceRow, ListSection, PatchRow } from '../../types/lists';
import type { Localization } from '../../types/localization';
import { localizeName } from '../catalogue/localizeName';
import { memoizeByPair } from '../collections/memoizePair';
import { createSearchText, parseSearchTerms, scoreSearchTerm } from '../search/textSearch';
import {
  getCableTypeName,
  getEndDeviceName,
  getEndSocketLabel,
  getModelName,
} from './describeRows';

/** Device names and socket labels recur in many rows, so each is normalised once for a list. */
const getSearchText = memoizeByPair((_sections: object, text: string) => createSearchText([text]));

/** The returned function scores each distinct text once. */
function createTextMatcher(sections: object, term: string): (text: string) => boolean {
  const resultsByText = new Map<string, boolean>();
  return (text) => {
    let isMatch = resultsByText.get(text);
    if (isMatch === undefined) {
      isMatch = scoreSearchTerm(getSearchText(sections, text), term) > 0;
      resultsByText.set(text, isMatch);
    }
    return isMatch;
  };
}

/** Drops the sections that have no row left. */
export function filterSections<Row>(
  sections: readonly ListSection<Row>[],
  isIncluded: (row: Row) => boolean,
): readonly ListSection<Row>[] {
  return sections
    .map((section) => ({ ...section, rows: section.rows.filter(isIncluded) }))
    .filter(({ rows }) => rows.length > 0);
}

/**
 * Keeps the rows that have the whole query in one text, so that "Camera 2" does not find Camera 1
 * on input 2. Where there is none, keeps the rows that have each word in any text.
 */
export function searchSections<Row>(
  sections: readonly ListSection<Row>[],
  query: string,
  listTexts: (row: Row) => readonly string[],
): readonly ListSection<Row>[] {
  const queryTerms = parseSearchTerms(query);
  if (queryTerms.length === 0) return sections;

  const filterByTerms = (terms: readonly string[]): readonly ListSection<Row>[] => {
    const matchers = terms.map((term) => createTextMatcher(sections, term));
    return filterSections(sections, (row) => {
      const texts = listTexts(row);
      return matchers.every((isMatch) => texts.some(isMatch));
    });
  };
  const phraseMatches = filterByTerms([queryTerms.join('')]);
  const isFinal = phraseMatches.length > 0 || queryTerms.length === 1;
  return isFinal ? phraseMatches : filterByTerms(queryTerms);
}

export function listPatchSearchTexts(
  { cable, check, from, to }: PatchRow,
  localization: Localization,
): string[] {
  const { language } = localization;
  return [
    cable.cableNumber,
    getEndDeviceName(from, localization),
    getEndDeviceName(to, localization),
    getEndSocketLabel(from),
    getEndSocketLabel(to),
    getCableTypeName(cable.cableTypeId, language),
    check?.signal ? localizeName(check.signal, language) : '',
    cable.label ?? '',
  ];
}

export function listDeviceSearchTexts(row: DeviceRow, localization: Localization): string[] {
  return [row.instance.name, row.device?.maker ?? '', getModelName(row, localization)];
}
