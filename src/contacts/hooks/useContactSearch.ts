import { useDeferredValue, useMemo, useState } from 'react';
import type { ContactSummary } from '../domain/addressBook';
import { createContactSearch } from '../domain/createContactSearch';
import { findNamesakes } from '../domain/findNamesakes';

const NOBODY: readonly ContactSummary[] = [];

export function useContactSearch(contacts = NOBODY) {
  const [query, setQuery] = useState('');
  // Deferred, so the list is painted before it is indexed.
  const indexed = useDeferredValue(contacts, NOBODY);
  const search = useMemo(() => createContactSearch(indexed), [indexed]);
  const namesakes = useMemo(() => findNamesakes(indexed), [indexed]);
  const shown = useMemo(
    () => (query ? search(query) : contacts),
    [contacts, query, search],
  );
  return { query, setQuery, shown, namesakes };
}
