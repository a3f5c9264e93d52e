import { useIsMutating, useMutation } from '@tanstack/react-query';
import { showFailure } from '@/components/toast/toastStore';
import { keepAwakeDuring } from '@/lib/keepAwakeDuring';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { addressBook } from '../../api';
import { ensureAccess } from '../../book/access';
import { undoRenames } from '../../domain/undoRenames';
import { recordsOf } from '../../domain/writing/renameLog';
import { askToUndo } from '../askToUndo';
import { forgetRenames } from '../forgetRenames';
import { showUndoReport } from '../showUndoReport';
import { renameLog } from '../storedRenames';
import { announceWrites, inWritingTurn } from '../writingTurn';

const mutationKey = ['undo'];

async function runUndo(groupId: string): Promise<boolean> {
  if (!(await ensureAccess())) return false;
  const report = await inWritingTurn(() =>
    keepAwakeDuring(undoRenames(addressBook, renameLog, groupId)),
  );
  announceWrites(report.undone);
  showUndoReport(report, () =>
    forgetRenames(groupId).catch(throwUnlessStorageError),
  );
  return true;
}

/** `undo` and `confirmUndo` resolve true if the undo ran. */
export function useUndoRenames() {
  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: runUndo,
    onError: () => showFailure(t.contacts.failures.refused),
  });
  const undo = useSingleFlight((groupId: string) =>
    mutateAsync(groupId).catch(() => false),
  );

  async function confirmUndo(groupId: string) {
    const records = recordsOf(await renameLog.read(), groupId);
    return records.length > 0 && (await askToUndo(records)) && undo(groupId);
  }

  return { undo, confirmUndo, isUndoing: useIsMutating({ mutationKey }) > 0 };
}
