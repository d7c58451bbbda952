import { useMemo } from 'react';

import { useLocalization } from '../../store/core/storeContext';
import type { ListSection } from '../../types/lists';
import type { Localization } from '../../types/localization';
import { searchSections } from '../../utils/lists/searchSections';

/**
 * `query` must not be a deferred value: FlashList drops its layouts while it renders, and throws
 * when a row is measured before that render is committed.
 */
export function useSearchedSections<Item>(
  sections: readonly ListSection<Item>[],
  query: string,
  listTexts: (item: Item, localization: Localization) => readonly string[],
): readonly ListSection<Item>[] {
  const localization = useLocalization();
  return useMemo(
    () => searchSections(sections, query, (item) => listTexts(item, localization)),
    [sections, query, listTexts, localization],
  );
}
