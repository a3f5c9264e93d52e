import { useState } from 'react';
import { createStore } from 'zustand';
import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { addToSelection, MAX_BATCH_SIZE } from '../domain/selection';

export type Selection = ReturnType<typeof createSelection>;

function createSelection() {
  const store = createStore(() => ({ selected: new Set<string>() }));

  function add(contacts: readonly { id: string }[]) {
    const { selected, hitLimit } = addToSelection(
      store.getState().selected,
      contacts,
    );
    store.setState({ selected });
    if (hitLimit) showFailure(t.batch.limitReached(MAX_BATCH_SIZE));
  }

  const keep = (isKept: (id: string) => boolean) =>
    store.setState(({ selected }) => ({
      selected: new Set([...selected].filter(isKept)),
    }));

  return {
    store,
    add,
    keep,
    toggle: (id: string) =>
      store.getState().selected.has(id)
        ? keep((other) => other !== id)
        : add([{ id }]),
  };
}

/** Each row follows the store by itself, so a tick renders that row and the count. */
export function useSelection(): Selection {
  return useState(createSelection)[0];
}
