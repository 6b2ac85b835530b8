/** `Map.groupBy`, which Node 20 lacks. An item joins one group for each key that `getKeys` returns. */
export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKeys: (item: Item) => Key | Key[],
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const keys = getKeys(item);
    for (const key of Array.isArray(keys) ? keys : [keys]) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
