import { ContactNotFoundError, type AddressBook } from './book/addressBook';
import { canRetry, explainError } from './book/contactFailure';
import { withOneListing } from './book/withOneListing';
import { createWriter } from './writing/createWriter';
import {
  isAddition,
  recordsOf,
  tryUpdate,
  withRecords,
  type RenameLogStore,
  type WriteRecord,
} from './writing/renameLog';
import { settleLog } from './writing/settleLog';
import type { UndoObstacle } from './writing/writer';

export interface UndoReport {
  restored: number;
  removed: number;
  /** For a contact that the app added, `oldName` is the name that it gave. */
  leftAlone: { oldName: string; reason: UndoObstacle }[];
  /** Some records were kept, because another try may work. */
  canRetry: boolean;
  /** The records whose contacts are as they were before. */
  undone: WriteRecord[];
}

export async function undoRenames(
  book: AddressBook,
  log: RenameLogStore,
  groupId: string,
): Promise<UndoReport> {
  const undone = await settleLog(book, log);
  const report: UndoReport = {
    restored: 0,
    removed: 0,
    leftAlone: [],
    canRetry: false,
    undone,
  };
  const records = recordsOf(await log.read(), groupId);
  // So that an Undo which is cut off gets counted afresh.
  await tryUpdate(log, ({ renames }) =>
    withRecords(
      { renames },
      records.map((record) => ({ ...record, state: 'pending' })),
    ),
  );

  const listed = withOneListing(book);
  const kept: WriteRecord[] = [];
  const finished: WriteRecord[] = [];
  for (const record of [...records].reverse()) {
    const writer = createWriter(
      isAddition(record) ? listed : book,
      log,
      record,
    );
    // A record that is still pending could not be read just now.
    const outcome = await (record.state === 'pending'
      ? explainError(book, new ContactNotFoundError()).then((failure) =>
          failure === 'missing' ? 'refused' : failure,
        )
      : writer.undo().catch((error) => explainError(book, error)));

    if (
      outcome === 'restored' ||
      outcome === 'removed' ||
      outcome === 'untouched'
    ) {
      if (outcome !== 'untouched') report[outcome] += 1;
      undone.push(record);
      finished.push(record);
      continue;
    }
    report.leftAlone.unshift({
      oldName: isAddition(record) ? record.newName : record.before.fullName,
      reason: outcome,
    });
    if (outcome !== 'gained' && outcome !== 'joined' && canRetry(outcome))
      kept.push(writer.toRecord());
    else finished.push(record);
  }

  await tryUpdate(log, (current) => withRecords(current, kept, finished));
  return { ...report, canRetry: kept.length > 0 };
}
