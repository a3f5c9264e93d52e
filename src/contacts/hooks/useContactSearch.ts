import {
  startTransition,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { ContactSummary } from '../domain/addressBook';
import { createContactSearch } from '../domain/createContactSearch';
import { findNamesakes } from '../domain/findNamesakes';

export type QueryStore = StoreApi<string>;

const NOBODY: readonly ContactSummary[] = [];

export function useContactSearch(contacts = NOBODY) {
  // A key shows in the field at once, and the list follows without holding up the next key.
  const [typed] = useState(() => createStore(() => ''));
  const [query, setQuery] = useState('');
  useEffect(
    () => typed.subscribe((text) => startTransition(() => setQuery(text))),
    [typed],
  );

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
