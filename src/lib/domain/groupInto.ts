/** Hermes lacks `Map.groupBy`. */
export function groupInto<T, Key>(
  items: readonly T[],
  keyOf: (item: T) => Key,
) {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
