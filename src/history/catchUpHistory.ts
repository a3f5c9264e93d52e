import pLimit from 'p-limit';
import { readSettledRecords } from '@/contacts';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { admitWaiting } from './domain/historyLog';
import { storedHistory } from './storedHistory';

/** Catching up in mid-save would drop the entries whose records are not stored yet. */
export const inHistoryTurn = pLimit(1);

/** Brings History in line with what was really written, also after a kill. */
export async function catchUpHistory(): Promise<void> {
  const records = await readSettledRecords();
  const { waiting } = await storedHistory.read();
  if (!records || !waiting?.length) return;
  const isAnySaved =
    admitWaiting({ entries: [], waiting }, records).entries.length > 0;
  const update = isAnySaved
    ? storedHistory.update
    : storedHistory.updateQuietly;
  await update((log) => admitWaiting(log, records)).catch(
    throwUnlessStorageError,
  );
}
