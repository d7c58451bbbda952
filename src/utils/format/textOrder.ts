const PADDED_DIGIT_COUNT = 10;

/** Lower-cases and strips accents, so that "Bühne" matches "buhne" and sorts beside it. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

function createNaturalSortKey(text: string): string {
  return normalizeText(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/**
 * Returns a copy in natural order, so "IN 2" precedes "IN 10". Keys are computed once, because
 * `Intl.Collator` calls into native code for every comparison on Hermes.
 */
export function sortNaturally<Item>(
  items: Iterable<Item>,
  getText: (item: Item) => string,
): Item[] {
  return Array.from(items, (item) => ({ item, key: createNaturalSortKey(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
