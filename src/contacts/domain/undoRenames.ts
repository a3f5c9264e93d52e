import type { AddressBook } from './book/addressBook';
import {
  explainError,
  isAccessOff,
  type ContactFailure,
} from './book/contactFailure';
import { undoAddition } from './writing/adding';
import {
  changeOf,
  createLaterSearch,
  isAddition,
  newestFirst,
  recordsOf,
  undoable,
  type RenameLogStore,
  type WriteRecord,
} from './writing/renameLog';
import { undoRename } from './writing/renaming';
import { settleLog } from './writing/settleLog';

/** `gained` and `unsure` are for a contact that the app added, and `unmatched` for an older version's record. */
type UndoObstacle =
  ContactFailure | 'later' | 'gained' | 'unsure' | 'unmatched';

export interface UndoReport {
  undone: WriteRecord[];
  leftAlone: (WriteRecord & { reason: UndoObstacle })[];
}

/** So that a kill has it looked up again. A write that was never confirmed does not become so by this. */
const reopen = (record: WriteRecord): WriteRecord => ({
  ...record,
  state: ['saved', 'undoing'].includes(record.state) ? 'undoing' : 'pending',
});

/** Takes back one Save or batch, or only the person with that key. Whoever is left alone can be tried again. */
export async function undoRenames(
  book: AddressBook,
  log: RenameLogStore,
  groupId: string,
  key?: string,
): Promise<UndoReport> {
  await settleLog(book, log);
  const before = await log.read();
  const change = { groupId, total: changeOf(before, groupId)?.total };
  const records = undoable(recordsOf(before, groupId), key).sort(newestFirst);
  const laterThan = createLaterSearch(before);
  const mustWait = (record: WriteRecord) =>
    laterThan(record).some((later) => !records.includes(later));
  const report: UndoReport = { undone: [], leftAlone: [] };
  if (records.length === 0) return report;

  const isDenied = await isAccessOff(book);
  // Without this on disk, History could go on saying "Saved" of a name that is back.
  const isRecorded = await log.append({
    ...change,
    records: records.filter((record) => !mustWait(record)).map(reopen),
  });

  async function undo(record: WriteRecord) {
    if (isDenied) return 'denied';
    if (!isRecorded) return 'notRecorded';
    if (record.clues) throw new Error('Its rows could not be looked for');
    if (mustWait(record)) return 'later';
    return isAddition(record)
      ? undoAddition(book, record)
      : undoRename(book, record);
  }

  const ended: WriteRecord[] = [];
  for (const record of records) {
    try {
      const outcome = await undo(record);
      if (outcome === 'untouched') {
        report.undone.unshift(record);
        ended.push({ ...record, state: 'undone', rows: [] });
      } else {
        report.leftAlone.unshift({ ...record, reason: outcome });
        ended.push(record);
      }
    } catch (error) {
      // The call may have landed, so the record stays open.
      const reason = await explainError(book, error);
      report.leftAlone.unshift({ ...record, reason });
    }
  }

  await log.append({ ...change, records: ended });
  await log.tidy();
  return report;
}
