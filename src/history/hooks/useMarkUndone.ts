import { useEffect } from 'react';
import { onContactsWritten } from '@/contacts';
import type { WriteRecord } from '@/contacts/domain/writing/renameLog';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { tellsOf, type HistoryEntry } from '../domain/historyLog';
import { storedHistory } from '../storedHistory';

async function markUndone(records: readonly WriteRecord[]) {
  const isUndone = (entry: HistoryEntry) =>
    records.some((record) => tellsOf(entry, record));
  if (!(await storedHistory.read()).entries.some(isUndone)) return;
  await storedHistory.update((log) => ({
    ...log,
    entries: log.entries.map((entry) =>
      isUndone(entry) ? { ...entry, undone: true } : entry,
    ),
  }));
}

/** Marks the entries of whatever is undone, on any screen. */
export function useMarkUndone(): void {
  useEffect(
    () =>
      onContactsWritten((undone) =>
        markUndone(undone).catch(throwUnlessStorageError),
      ),
    [],
  );
}
