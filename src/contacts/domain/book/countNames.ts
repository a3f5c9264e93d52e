import { oncePerObject } from '@/lib/domain/oncePerObject';
import type { ContactSummary } from './addressBook';

/** How many contacts have each name. Counted once a list, since Select and Preview both ask. */
export const countNames = oncePerObject(
  (contacts: readonly ContactSummary[]) => {
    const counts = new Map<string, number>();
    for (const { displayName } of contacts)
      counts.set(displayName, (counts.get(displayName) ?? 0) + 1);
    return counts;
  },
);
