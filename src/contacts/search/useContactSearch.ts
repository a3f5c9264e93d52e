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
import { languageTag } from '@/strings';
import type { ContactSummary } from '../domain/book/addressBook';
import { countNames } from '../domain/book/countNames';
import { createContactSearch } from '../domain/createContactSearch';

const NOBODY: readonly ContactSummary[] = [];
const FIRST_SCREENS = 60;

const { compare } = new Intl.Collator(languageTag, { numeric: true });

export const sortByName = (contacts: readonly ContactSummary[]) =>
  [...contacts].sort((a, b) => compare(a.displayName, b.displayName));

/** The top of the sorted list, for about one comparison a contact. */
function firstByName(contacts: readonly ContactSummary[]) {
  let first: ContactSummary[] = [];
  let last: ContactSummary | undefined;
  for (const contact of contacts) {
    if (last && compare(contact.displayName, last.displayName) >= 0) continue;
    if (first.push(contact) < 2 * FIRST_SCREENS) continue;
    first = sortByName(first).slice(0, FIRST_SCREENS);
    last = first.at(-1);
  }
  return sortByName(first).slice(0, FIRST_SCREENS);
}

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

  // Deferred, so the top of the list is painted before all of it is sorted and indexed.
  const indexed = useDeferredValue(contacts, NOBODY);
  const search = useMemo(
    () =>
      indexed === NOBODY ? null : createContactSearch(sortByName(indexed)),
    [indexed],
  );

  return {
    field: { ref: input, hasText: query !== '', onChangeText, onClear },
    query,
    shown: useMemo(
      () => search?.(query) ?? firstByName(contacts),
      [contacts, query, search],
    ),
    hasNamesake: ({ displayName }: ContactSummary) =>
      (countNames(indexed).get(displayName) ?? 0) > 1,
    /** Who matches the field now, even if the list has yet to catch up. */
    findMatches: () =>
      search?.(lastTyped.current) ??
      sortByName(createContactSearch(contacts)(lastTyped.current)),
    /** Selects what was searched for, so that the next name replaces it. */
    prepareNextSearch: useCallback(() => {
      if (!lastTyped.current) return;
      input.current?.focus();
      selectRange(input.current, 0, lastTyped.current.length);
    }, []),
  };
}
