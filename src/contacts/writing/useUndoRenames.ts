import { useMutation, useQuery } from '@tanstack/react-query';
import { hideToast, showFailure } from '@/components/toast/toastStore';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { canUndo, type Change } from '../domain/writing/renameLog';
import { changesQuery, readChanges, runUndo } from './changes';
import { askToUndo, showUndoReport } from './undoMessages';

function undoableIn(changes: readonly Change[], groupId: string) {
  const change = changes.find((candidate) => candidate.groupId === groupId);
  return change?.records.filter(canUndo) ?? [];
}

export function useCanUndo(groupId: string): boolean {
  const changes = useQuery(changesQuery).data?.changes ?? [];
  return undoableIn(changes, groupId).length > 0;
}

async function undoAndReport({
  groupId,
  key,
}: {
  groupId: string;
  key?: string;
}) {
  hideToast(groupId);
  const report = await runUndo(groupId, key);
  if (report) showUndoReport(report);
  return report !== null;
}

/** `undo` and `confirmUndo` take back a change, or with `key` one person of it, and resolve true if that ran. */
export function useUndoRenames() {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: undoAndReport,
    onError: () => showFailure(t.contacts.failures.refused),
  });
  const undo = useSingleFlight((groupId: string, key?: string) =>
    mutateAsync({ groupId, key }).catch(() => false),
  );

  async function confirmUndo(groupId: string, key?: string) {
    const records = undoableIn(await readChanges(), groupId).filter(
      (record) => key === undefined || record.key === key,
    );
    return (
      records.length > 0 && (await askToUndo(records)) && undo(groupId, key)
    );
  }

  return { undo, confirmUndo, isUndoing: isPending };
}
