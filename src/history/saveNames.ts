import type { Category } from '@/categories';
import { runRenames } from '@/contacts';
import type {
  AddRequest,
  RenameJob,
  RenameOutcomes,
  RenameRequest,
} from '@/contacts/domain/renameContacts';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { catchUpHistory, inHistoryTurn } from './catchUpHistory';
import { createEntry } from './createEntry';
import { storedHistory } from './storedHistory';

interface Saving extends RenameJob {
  /** Null is the target "No label". */
  category: Category | null;
  action: 'save' | 'batch';
  requests: readonly ((RenameRequest | AddRequest) & { inputName: string })[];
}

/** Renames and adds contacts, and gives each one that is saved a History entry. */
export function saveNames({
  category,
  action,
  requests,
  ...job
}: Saving): Promise<RenameOutcomes> {
  const entries = requests.map((request) =>
    createEntry(category, action, {
      inputName: request.inputName,
      result: request.newName,
      contactId: 'rowId' in request ? null : request.contactId,
    }),
  );

  return inHistoryTurn(async () => {
    await storedHistory
      .updateQuietly((log) => ({
        ...log,
        waiting: [...(log.waiting ?? []), ...entries],
      }))
      .catch(throwUnlessStorageError);
    const outcomes = await runRenames({
      ...job,
      requests: requests.map((request, index) => ({
        ...request,
        entryId: entries[index]?.id,
      })),
    });
    await catchUpHistory();
    return outcomes;
  });
}
