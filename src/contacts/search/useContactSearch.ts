import {
  startTransition,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { TextInput } from 'react-native';
import { selectRange } from '@/components/selectRange';
import type { ContactSummary } from '../domain/book/addressBook';
import { findNamesakes } from '../domain/book/findNamesakes';
import { createContactSearch } from '../domain/createContactSearch';

const NOBODY: readonly ContactSummary[] = [];

export function useContactSearch(contacts = NOBODY) {
  const [query, setQuery] = useState('');
  const input = useRef<TextInput>(null);
  // For a tap that comes before the list has caught up with the last key.
  const lastTyped = useRef('');

  function onChangeText(text: string) {
    lastTyped.current = text;
    startTransition(() => setQuery(text));
  }
  function onClear() {
    input.current?.clear();
    onChangeText('');
  }

  // Deferred, so the list is painted before it is indexed.
  const indexed = useDeferredValue(contacts, NOBODY);
  const search = useMemo(() => createContactSearch(indexed), [indexed]);

  return {
    field: { ref: input, hasText: query !== '', onChangeText, onClear },
    query,
    shown: useMemo(
      () => (query ? search(query) : contacts),
      [contacts, query, search],
    ),
    namesakes: useMemo(() => findNamesakes(indexed), [indexed]),
    /** Who matches the field now, even if the list has yet to catch up. */
    findMatches: () => createContactSearch(contacts)(lastTyped.current),
    /** Selects what was searched for, so that the next name replaces it. */
    prepareNextSearch: useCallback(() => {
      if (!lastTyped.current) return;
      input.current?.focus();
      selectRange(input.current, 0, lastTyped.current.length);
    }, []),
  };
}
