import { useDeferredValue, useMemo } from 'react';
import { useTrailingState } from '@/lib/useTrailingState';
import type { ContactSummary } from '../domain/book/addressBook';
import { createContactSearch } from '../domain/createContactSearch';
import { findNamesakes } from '../domain/book/findNamesakes';

const NOBODY: readonly ContactSummary[] = [];

export function useContactSearch(contacts = NOBODY) {
  const [typed, query] = useTrailingState('');

  // Deferred, so the list is painted before it is indexed.
  const indexed = useDeferredValue(contacts, NOBODY);
  const search = useMemo(() => createContactSearch(indexed), [indexed]);
  const namesakes = useMemo(() => findNamesakes(indexed), [indexed]);
  const shown = useMemo(
    () => (query ? search(query) : contacts),
    [contacts, query, search],
  );

  return {
    typed,
    query,
    shown,
    namesakes,
    /** Who matches the field now, even if the list has yet to catch up. */
    findMatches: () =>
      typed.getState() === query
        ? shown
        : createContactSearch(contacts)(typed.getState()),
  };
}
