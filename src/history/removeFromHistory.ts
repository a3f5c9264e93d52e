import { useMutation } from '@tanstack/react-query';
import { askUser } from '@/components/dialog/dialogStore';
import { hideToast } from '@/components/toast/toastStore';
import { forgetRenames, nameFirstFew } from '@/contacts';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { t } from '@/strings';
import {
  detachCategory,
  everyEntry,
  withoutEntries,
} from './domain/historyLog';
import {
  isBatch,
  isUndoable,
  linesOf,
  type HistoryEvent,
} from './domain/listEvents';
import { storedHistory } from './storedHistory';

const dropEntries = (ids: readonly string[]) =>
  storedHistory
    .update((log) => withoutEntries(log, ids))
    .catch(throwUnlessStorageError);

/** One person's, one change's or all. The toast that offers it goes too. */
function forgetUndo(groupId?: string, key?: string) {
  hideToast(groupId);
  return forgetRenames(groupId, key).catch(throwUnlessStorageError);
}

export async function deleteEvent(event: HistoryEvent): Promise<void> {
  const lines = linesOf(event);
  const undoable = lines.filter(isUndoable).map(({ result }) => result);
  const confirmed =
    undoable.length === 0 ||
    (await askUser({
      title: t.history.deleteTitle,
      body: t.history.deleteBody(nameFirstFew(undoable)),
      confirmLabel: t.common.delete,
      destructive: true,
    }));
  if (!confirmed) return;

  void dropEntries(lines.flatMap(({ entry }) => entry?.id ?? []));
  if (isBatch(event)) await forgetUndo(event.key);
  else if (event.write)
    await forgetUndo(event.write.groupId, event.write.record.key);
}

export async function clearHistory(): Promise<void> {
  const confirmed = await askUser({
    title: t.history.clearTitle,
    body: t.history.clearBody,
    confirmLabel: t.history.clearAll,
    destructive: true,
  });
  if (!confirmed) return;

  // By id, so that what a failed read kept from view is not erased with the rest.
  void dropEntries(everyEntry(await storedHistory.read()).map(({ id }) => id));
  await forgetUndo();
}

export function useDetachCategory() {
  return useMutation({
    mutationFn: (categoryId: string) =>
      storedHistory.update((log) => detachCategory(log, categoryId)),
  }).mutate;
}
