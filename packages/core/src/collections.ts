/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupItems<TItem, TKey>(
  items: readonly TItem[],
  getKey: (item: TItem) => TKey,
): Map<TKey, TItem[]> {
  const groups = new Map<TKey, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns the item with the greatest value, or null when `items` is empty. The earlier item keeps a tie. */
export function findMaximum<TItem>(items: readonly TItem[], getValue: (item: TItem) => number): TItem | null {
  let maxItem: TItem | null = null;
  for (const item of items) {
    if (maxItem === null || getValue(item) > getValue(maxItem)) maxItem = item;
  }
  return maxItem;
}
