import {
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
  const [text, setText] = useState('');
  const input = useRef<TextInput>(null);
  // For taps in the list, which would otherwise have to render on every key.
  const lastTyped = useRef(text);

  // Both deferred: a key never waits for the list, and the list is painted before it is indexed.
  const query = useDeferredValue(text);
  const indexed = useDeferredValue(contacts, NOBODY);
  const search = useMemo(() => createContactSearch(indexed), [indexed]);

  return {
    field: {
      ref: input,
      value: text,
      onChangeText: (typed: string) => setText((lastTyped.current = typed)),
    },
    query,
    shown: useMemo(
      () => (query ? search(query) : contacts),
      [contacts, query, search],
    ),
    namesakes: useMemo(() => findNamesakes(indexed), [indexed]),
    /** Who matches the field now, even if the list has yet to catch up. */
    findMatches: useCallback(
      () => createContactSearch(contacts)(lastTyped.current),
      [contacts],
    ),
    /** Selects what was searched for, so that the next name replaces it. */
    prepareNextSearch: useCallback(() => {
      if (!lastTyped.current) return;
      input.current?.focus();
      selectRange(input.current, 0, lastTyped.current.length);
    }, []),
  };
}
