import type { ContactSummary } from './addressBook';

const counted = new WeakMap<object, ReadonlyMap<string, number>>();

/** How many contacts have each name. Counted once a list, since Select and Preview both ask. */
export function countNames(contacts: readonly ContactSummary[]) {
  const known = counted.get(contacts);
  if (known) return known;
  const counts = new Map<string, number>();
  for (const { displayName } of contacts)
    counts.set(displayName, (counts.get(displayName) ?? 0) + 1);
  counted.set(contacts, counts);
  return counts;
}
