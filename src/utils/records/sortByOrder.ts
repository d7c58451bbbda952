/** The id breaks a tie after a merge, in the same way on every device. */
export function sortByOrder<Item extends { id: string; order: number }>(
  records: ReadonlyMap<string, Item>,
): readonly Item[] {
  return [...records.values()].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}
