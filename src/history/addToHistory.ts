import type { Category, Target } from '@/categories';
import { readRecords, runRenames } from '@/contacts';
import { keyOf, type RenameJob } from '@/contacts/domain/renameContacts';
import { newId } from '@/lib/newId';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { addEntries, type HistoryEntry } from './domain/historyLog';
import { storedHistory } from './storedHistory';

const store = (added: HistoryEntry[]) =>
  storedHistory
    .update((log) => addEntries(log, added))
    .catch(throwUnlessStorageError);

const stampOf = (category: Target) => ({
  createdAt: new Date().toISOString(),
  categoryId: category?.id ?? null,
  categoryColorIndex: category?.colorIndex ?? 0,
  ...(!category && { noLabel: true }),
});

export function addCopies(
  category: Category,
  names: Pick<HistoryEntry, 'inputName' | 'result'>[],
): void {
  const origin = { ...stampOf(category), action: 'copy' as const };
  void store(
    names.map((name) => ({ id: newId(), ...name, contactId: null, ...origin })),
  );
}

interface Saving extends RenameJob {
  category: Target;
  action: 'save' | 'batch';
  requests: readonly (RenameJob['requests'][number] & { inputName: string })[];
}

/** Renames and adds contacts, and gives each one that is saved a History entry. */
export async function saveNames({ category, action, ...job }: Saving) {
  const about = { ...stampOf(category), action };
  const outcomes = await runRenames({
    ...job,
    about,
    requests: job.requests.map((request) => ({ ...request, entryId: newId() })),
  });

  // From the records, since a retry can find one that an earlier try left.
  const records = await readRecords(job.groupId);
  const added = job.requests.flatMap((request) => {
    const key = keyOf(request);
    const id = records.find((record) => record.key === key)?.entryId;
    if (!id || outcomes.get(key) !== 'saved') return [];
    return {
      id,
      inputName: request.inputName,
      result: request.newName,
      contactId: 'rowId' in request ? null : key,
      ...about,
    };
  });
  if (added.length > 0) await store(added);
  return outcomes;
}
