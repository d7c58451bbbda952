import { normalizeText } from '../format/textOrder';

const TOKEN_PATTERN = /\d+|[^\s\d!-/:-@[-`{-~·–—„“”’→←]+/g;

/** Texts without their separators, so that "video hub" finds "Videohub" and "x32" finds "X 32". */
export interface SearchText {
  compactText: string;
  /** The offsets in `compactText` at which a word or a number starts or ends. */
  boundaryOffsets: ReadonlySet<number>;
}

const MATCH_SCORES = { none: 0, infix: 1, prefix: 3, wholeWord: 4 };
/** Shorter terms occur inside too many unrelated words. */
const MIN_INFIX_LENGTH = 3;

function splitTokens(text: string): string[] {
  // Unicode normalisation leaves "×" and "ø" as they are, and neither is on most keyboards.
  return normalizeText(text).replace(/×/g, 'x').replace(/ø/g, 'o').match(TOKEN_PATTERN) ?? [];
}

export function createSearchText(texts: readonly string[]): SearchText {
  let compactText = '';
  const boundaryOffsets = new Set<number>();
  for (const text of texts) {
    boundaryOffsets.add(compactText.length);
    for (const token of splitTokens(text)) {
      compactText += token;
      boundaryOffsets.add(compactText.length);
    }
    // No term contains a space, so none matches across two texts.
    compactText += ' ';
  }
  return { compactText, boundaryOffsets };
}

export function parseSearchTerms(query: string): string[] {
  return query
    .split(/\s+/)
    .map((word) => splitTokens(word).join(''))
    .filter((term) => term !== '');
}

/** Returns 0 when `term` is absent, and more for a whole word than for a prefix or an infix. */
export function scoreSearchTerm(
  { compactText, boundaryOffsets }: SearchText,
  term: string,
): number {
  let score = MATCH_SCORES.none;
  let offset = compactText.indexOf(term);
  while (offset !== -1) {
    if (boundaryOffsets.has(offset)) {
      if (boundaryOffsets.has(offset + term.length)) return MATCH_SCORES.wholeWord;
      score = MATCH_SCORES.prefix;
    } else if (term.length >= MIN_INFIX_LENGTH) {
      score = Math.max(score, MATCH_SCORES.infix);
    }
    offset = compactText.indexOf(term, offset + 1);
  }
  return score;
}

/**
 * Returns a function that keeps, in order, the items that match every term of a query. The texts
 * are normalised once, on the first query.
 */
export function createTextFilter<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => readonly string[],
): (query: string) => readonly Item[] {
  let entries: { item: Item; searchText: SearchText }[] | undefined;
  return (query) => {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return items;
    entries ??= items.map((item) => ({ item, searchText: createSearchText(getTexts(item)) }));
    return entries
      .filter(({ searchText }) => terms.every((term) => scoreSearchTerm(searchText, term) > 0))
      .map(({ item }) => item);
  };
}
