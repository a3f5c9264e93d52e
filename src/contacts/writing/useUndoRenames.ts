import { useMutation, useQuery } from '@tanstack/react-query';
import { hideToast, showFailure } from '@/components/toast/toastStore';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { ensureAccess } from '../book/access';
import { canUndo, recordsOf, undoable } from '../domain/writing/renameLog';
import { changesQuery, readRecords, runUndo } from './changes';
import { askToUndo, showUndoReport } from './undoMessages';

export function useCanUndo(groupId: string): boolean {
  const { data: log } = useQuery(changesQuery);
  return !!log && recordsOf(log, groupId).some(canUndo);
}

/** A change, or one person of it. */
type Which = [groupId: string, key?: string];

async function undoAndReport([groupId, key]: Which) {
  hideToast(groupId);
  const isAllowed = await ensureAccess();
  if (isAllowed) showUndoReport(await runUndo(groupId, key));
  return isAllowed;
}

/** `undo` and `confirmUndo` resolve true if the Undo ran. */
export function useUndoRenames() {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: undoAndReport,
    onError: () => showFailure(t.contacts.failures.refused),
  });
  const undo = useSingleFlight((...which: Which) =>
    mutateAsync(which).catch(() => false),
  );

  async function confirmUndo(groupId: string, key?: string) {
    const records = undoable(await readRecords(groupId), key);
    return (
      records.length > 0 && (await askToUndo(records)) && undo(groupId, key)
    );
  }

  return { undo, confirmUndo, isUndoing: isPending };
}
