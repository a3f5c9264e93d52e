import type { Category } from '@/categories';
import { runRenames } from '@/contacts';
import type {
  AddRequest,
  RenameJob,
  RenameOutcomes,
  RenameRequest,
} from '@/contacts/domain/renameContacts';
import { addHistory } from './hooks/useAddHistory';

interface Saving extends RenameJob {
  /** Null is the target "No label". */
  category: Category | null;
  action: 'save' | 'batch';
  requests: readonly ((RenameRequest | AddRequest) & { inputName: string })[];
}

export async function saveNames({
  category,
  action,
  ...job
}: Saving): Promise<RenameOutcomes> {
  const outcomes = await runRenames(job);
  const names = job.requests
    .filter(
      (request) =>
        outcomes.get('rowId' in request ? request.rowId : request.contactId) ===
        'saved',
    )
    .map((request) => ({
      inputName: request.inputName,
      result: request.newName,
      contactId: 'rowId' in request ? null : request.contactId,
    }));
  if (names.length > 0)
    await addHistory({ category, action, names }).catch(() => {});
  return outcomes;
}
