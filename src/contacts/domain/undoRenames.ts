import type { AddressBook } from './book/addressBook';
import type { ContactFailure } from './book/contactFailure';
import {
  recordsOf,
  withoutRecords,
  type RenameLogStore,
} from './writing/renameLog';
import { restoreName } from './writing/restoreName';

export interface UndoReport {
  restored: number;
  leftAlone: { oldName: string; reason: ContactFailure }[];
  /** Some records were kept, because another try may work. */
  canRetry: boolean;
}

const PASSING_FAILURES: readonly string[] = [
  'denied',
  'notShared',
  'refused',
] satisfies ContactFailure[];

export async function undoRenames(
  book: AddressBook,
  log: RenameLogStore,
  groupId: string,
): Promise<UndoReport> {
  const report: UndoReport = { restored: 0, leftAlone: [], canRetry: false };
  const finished = new Set<string>();

  for (const record of recordsOf(await log.read(), groupId)) {
    const outcome = await restoreName(book, record);
    if (outcome === 'restored') report.restored += 1;
    else if (outcome !== 'untouched')
      report.leftAlone.push({
        oldName: record.before.fullName,
        reason: outcome,
      });

    if (PASSING_FAILURES.includes(outcome)) report.canRetry = true;
    else finished.add(record.contactId);
  }

  // If this write fails, the same Undo is offered after a restart, and changes nothing.
  await log
    .update((current) => withoutRecords(current, groupId, finished))
    .catch(() => {});
  return report;
}
