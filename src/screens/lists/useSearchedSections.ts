import { useDeferredValue, useMemo } from 'react';

import { useLocalization } from '../../store/core/storeContext';
import type { ListSection } from '../../types/lists';
import type { Localization } from '../../types/localization';
import { searchSections } from '../../utils/lists/searchSections';

/** The search is deferred, so that typing stays responsive in a long list. */
export function useSearchedSections<Item>(
  sections: readonly ListSection<Item>[],
  query: string,
  listTexts: (item: Item, localization: Localization) => readonly string[],
): readonly ListSection<Item>[] {
  const localization = useLocalization();
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => searchSections(sections, deferredQuery, (item) => listTexts(item, localization)),
    [sections, deferredQuery, listTexts, localization],
  );
}
