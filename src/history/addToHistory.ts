import { useMutation } from '@tanstack/react-query';
import type { Category, Target } from '@/categories';
import { readChanges, runRenames } from '@/contacts';
import {
  keyOf,
  type RenameJob,
  type RenameOutcomes,
} from '@/contacts/domain/renameContacts';
import { newId } from '@/lib/newId';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { addEntries, type HistoryEntry } from './domain/historyLog';
import { originOf } from './domain/listEvents';
import { storedHistory } from './storedHistory';

const stampOf = (category: Target) => ({
  createdAt: new Date().toISOString(),
  categoryId: category?.id ?? null,
  colorIndex: category?.colorIndex ?? 0,
});

interface Copies {
  category: Category;
  action: 'copy';
  names: Pick<HistoryEntry, 'inputName' | 'result' | 'contactId'>[];
}

function addCopies({ category, action, names }: Copies) {
  const origin = originOf({ ...stampOf(category), action });
  const added = names.map((name) => ({ id: newId(), ...name, ...origin }));
  return storedHistory.update((log) => addEntries(log, added));
}

export function useAddHistory() {
  return useMutation({ mutationFn: addCopies }).mutate;
}

interface Saving extends RenameJob {
  category: Target;
  action: 'save' | 'batch';
  requests: readonly (RenameJob['requests'][number] & { inputName: string })[];
}

/** Renames and adds contacts, and gives each one that is saved a History entry. */
export async function saveNames({
  category,
  action,
  ...job
}: Saving): Promise<RenameOutcomes> {
  const about = { ...stampOf(category), action };
  const outcomes = await runRenames({
    ...job,
    about,
    requests: job.requests.map((request) => ({ ...request, entryId: newId() })),
  });

  // From the records, since a retry can find one that an earlier try left.
  const change = (await readChanges()).find(
    ({ groupId }) => groupId === job.groupId,
  );
  const entryIds = new Map(
    change?.records.map(({ key, entryId }) => [key, entryId]),
  );
  const added = job.requests.flatMap((request) => {
    const key = keyOf(request);
    const id = entryIds.get(key);
    if (!id || outcomes.get(key) !== 'saved') return [];
    return {
      id,
      inputName: request.inputName,
      result: request.newName,
      contactId: 'rowId' in request ? null : key,
      ...originOf(about),
    };
  });
  if (added.length > 0)
    await storedHistory
      .update((log) => addEntries(log, added))
      .catch(throwUnlessStorageError);
  return outcomes;
}
