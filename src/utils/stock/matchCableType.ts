import type { CableType } from '../../types/cabling';
import { listCableTypes } from '../catalogue/cablingTypes';
import { memoizeByObject } from '../collections/memoize';
import { parseSearchTerms } from '../search/textSearch';

/** Ignores case, punctuation, "Ω" and the word for cable, so that "BNC-Kabel" equals "bnc". */
export function createNameKey(name: string): string {
  return parseSearchTerms(name.normalize('NFKC'))
    .join('')
    .replace(/cables?|kabel|ohms?|ω/g, '');
}

/** An alias that several types share, such as "Netzkabel", maps to undefined. */
const indexCableTypeIds = memoizeByObject((cableTypes: readonly CableType[]) => {
  const packedTypes = cableTypes.filter(({ isPacked }) => isPacked);
  const idsByKey = new Map<string, string | undefined>();
  for (const { id, searchAliases = [] } of packedTypes) {
    for (const key of new Set([id, ...searchAliases].map(createNameKey))) {
      idsByKey.set(key, idsByKey.has(key) ? undefined : id);
    }
  }
  for (const { id, name, nameDe = name } of packedTypes) {
    idsByKey.set(createNameKey(name), id).set(createNameKey(nameDe), id);
  }
  return idsByKey;
});

/** Returns the id of the one cable type that has `nameKey` as a name or an alias. */
export function matchCableTypeId(nameKey: string): string | undefined {
  return indexCableTypeIds(listCableTypes()).get(nameKey);
}
