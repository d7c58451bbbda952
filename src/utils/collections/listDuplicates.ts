/** Returns every item whose key an earlier item has. */
export function listDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => {
    const isDuplicate = seenKeys.has(getKey(item));
    seenKeys.add(getKey(item));
    return isDuplicate;
  });
}
