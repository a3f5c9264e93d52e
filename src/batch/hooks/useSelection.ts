import { useCallback, useMemo, useState } from 'react';
import { templateOf, useTemplates, type Target } from '@/categories';
import { showFailure, showToast } from '@/components/toast/toastStore';
import type { ContactSummary } from '@/contacts';
import { t } from '@/strings';
import {
  addToSelection,
  isInFormat,
  MAX_BATCH_SIZE,
} from '../domain/selection';

export type Selection = ReturnType<typeof useSelection>;

export function useSelection(
  contacts: readonly ContactSummary[],
  target: Target,
) {
  const templates = useTemplates();
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  // The list is read again on each return to the app, and someone ticked may be gone.
  const ticked = useMemo(
    () => contacts.filter(({ id }) => tickedIds.has(id)),
    [contacts, tickedIds],
  );
  const isFull = ticked.length >= MAX_BATCH_SIZE;

  const setTicked = useCallback(
    (id: string, isTicked: boolean) => {
      if (isTicked && isFull) return showLimit();
      setTickedIds((ids) =>
        isTicked
          ? new Set([...ids, id])
          : new Set([...ids].filter((other) => other !== id)),
      );
    },
    [isFull],
  );

  return {
    ticked,
    tickedIds,
    setTicked,
    tickAll(shown: readonly ContactSummary[]) {
      const { selected, hitLimit } = addToSelection(
        new Set(ticked.map(({ id }) => id)),
        shown,
        (contact) => isInFormat(contact, templateOf(target), templates),
      );
      setTickedIds(selected);
      if (hitLimit) showLimit();
    },
    clear() {
      setTickedIds(new Set());
      showToast({
        message: t.batch.cleared(ticked.length),
        action: {
          label: t.common.undo,
          onPress: () => setTickedIds(tickedIds),
        },
      });
    },
  };
}

function showLimit() {
  showFailure(t.batch.limitReached(MAX_BATCH_SIZE));
}
