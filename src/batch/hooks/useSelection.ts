import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { showFailure, showToast } from '@/components/toast/toastStore';
import type { ContactSummary } from '@/contacts';
import { isInFormat } from '@/extraction/domain/pieces';
import { t } from '@/strings';

export const MAX_BATCH_SIZE = 200;

export type Selection = ReturnType<typeof createSelection>;

function createSelection() {
  const store = createStore(() => ({ ids: new Set<string>() }));
  const current = () => [...store.getState().ids];

  function select(wanted: string[]) {
    const ids = [...new Set(wanted)];
    store.setState({ ids: new Set(ids.slice(0, MAX_BATCH_SIZE)) });
    if (ids.length > MAX_BATCH_SIZE)
      showFailure(t.batch.limitReached(MAX_BATCH_SIZE));
  }
  const add = (ids: string[]) => select([...current(), ...ids]);
  const keep = (isKept: (id: string) => boolean) =>
    select(current().filter(isKept));

  return {
    store,
    keep,
    toggle: (id: string) =>
      store.getState().ids.has(id) ? keep((other) => other !== id) : add([id]),
    /** Those already in the format come last, in case the batch fills up. */
    addAll(contacts: readonly ContactSummary[], template: string) {
      const toRename = contacts.filter(
        ({ displayName }) => !isInFormat(displayName, template),
      );
      add([...toRename, ...contacts].map(({ id }) => id));
    },
    clear() {
      const cleared = current();
      select([]);
      showToast({
        message: t.batch.cleared(cleared.length),
        action: { label: t.common.undo, onPress: () => add(cleared) },
      });
    },
  };
}

/** Each row follows the store by itself, so selecting one renders only that row and the count. */
export function useSelection(contacts: readonly ContactSummary[]): Selection {
  const [selection] = useState(createSelection);
  // The list is read again on each return to the app, and someone selected may be gone.
  useEffect(
    () => selection.keep((id) => contacts.some((other) => other.id === id)),
    [contacts, selection],
  );
  return selection;
}
