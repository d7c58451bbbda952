import type { ListSection } from '../../types/lists';
import type { StockItem } from '../../types/records';

/** A card renders all of its rows at once. */
const MAX_CARD_ROW_COUNT = 24;

export interface StockCardContent {
  id: string;
  cableTypeId: string;
  title: string;
  items: readonly StockItem[];
}

/** Returns one card for each cable type, or several for a type with very many lengths. */
export function listStockCards(sections: readonly ListSection<StockItem>[]): StockCardContent[] {
  return sections.flatMap(({ id: cableTypeId, title = cableTypeId, rows }) =>
    Array.from({ length: Math.ceil(rows.length / MAX_CARD_ROW_COUNT) }, (_, index) => ({
      id: `${cableTypeId}/${index}`,
      cableTypeId,
      title,
      items: rows.slice(index * MAX_CARD_ROW_COUNT, (index + 1) * MAX_CARD_ROW_COUNT),
    })),
  );
}
