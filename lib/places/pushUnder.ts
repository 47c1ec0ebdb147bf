/** Adds to the list that a map holds under a key, starting it if need be. */
export function pushUnder<Key, Item>(
  lists: Map<Key, Item[]>,
  key: Key,
  item: NoInfer<Item>,
): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}
