import type { AddressBook } from './book/addressBook';
import { explainError, type WriteOutcome } from './book/contactFailure';
import { amongEarlier } from './linkedRows/amongEarlier';
import { attemptWrite, type Attempt } from './writing/attemptWrite';
import { createPlanner } from './writing/createPlanner';
import { createWriter } from './writing/createWriter';
import {
  identityOf,
  isAddition,
  keyOf,
  recordsOf,
  tryUpdate,
  withinCap,
  withRecords,
  type RenameLogStore,
  type WriteRecord,
} from './writing/renameLog';
import type { WriteRequest } from './writing/requests';
import { settleLog } from './writing/settleLog';

export type { AddRequest, RenameRequest } from './writing/requests';

export interface RenameJob {
  /** The same on a retry, so that one Undo covers both. */
  groupId: string;
  requests: readonly WriteRequest[];
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

/** By `contactId` or `rowId`. A request that was not reached before Stop has none. */
export type RenameOutcomes = ReadonlyMap<string, WriteOutcome>;

/** The one safe way to rename or add, for Save and for a batch: nothing is written before it can be undone. */
export async function renameContacts(
  book: AddressBook,
  log: RenameLogStore,
  { groupId, requests, signal, onProgress }: RenameJob,
): Promise<RenameOutcomes> {
  const outcomes = new Map<string, WriteOutcome>();
  function report(write: WriteRequest | WriteRecord, outcome: WriteOutcome) {
    outcomes.set(keyOf(write), outcome);
    onProgress?.(outcomes.size);
  }
  const explain = (error: unknown) => explainError(book, error);
  async function settledRecords() {
    await settleLog(book, log);
    return new Map(
      recordsOf(await log.read(), groupId).map((record) => [
        identityOf(record),
        record,
      ]),
    );
  }

  const isDenied = (await book.getAccess().catch(() => null)) === 'denied';
  const earlier = await settledRecords();
  const { rolledBack } = await log.read();
  const movedTo =
    rolledBack?.groupId === groupId ? { ...rolledBack.movedTo } : {};
  const plan = createPlanner(book, groupId, requests, movedTo);
  const planned: WriteRecord[] = [];
  for (const request of requests) {
    if (signal?.aborted) return outcomes;
    const tried = earlier.get(identityOf({ ...request, groupId }));
    const record =
      tried ?? (isDenied ? 'denied' : await plan(request).catch(explain));
    if (typeof record === 'string') report(request, record);
    else if (tried && !tried.state) report(request, 'saved');
    // Writing again without knowing what the last try did could add someone twice.
    else if (tried?.state === 'pending') report(request, 'unconfirmed');
    else
      planned.push({ ...record, entryId: request.entryId, state: 'pending' });
  }
  if (planned.length === 0) return outcomes;

  const isRecorded = await tryUpdate(log, (current) => {
    const next = withRecords(current, planned);
    return {
      ...next,
      unfinished: { groupId, total: recordsOf(next, groupId).length },
    };
  });

  const attempts: Attempt[] = [];
  for (const record of planned) {
    if (signal?.aborted) break;
    const informed = amongEarlier(
      record,
      attempts.map((attempt) => attempt.record),
    );
    const attempt: Attempt = isRecorded
      ? await attemptWrite(createWriter(book, log, informed), explain)
      : { record, outcome: 'notRecorded' };
    attempts.push(attempt);
    report(record, attempt.outcome);
  }

  const kept = new Map(earlier);
  for (const { record, outcome, hasWritten, error } of attempts) {
    const id = identityOf(record);
    if (outcome === 'saved') kept.set(id, { ...record, state: undefined });
    else if (outcome === 'unconfirmed' || (!hasWritten && earlier.has(id)))
      kept.set(id, { ...record, state: error ? 'pending' : 'unconfirmed' });
    else {
      kept.delete(id);
      const newId = !isAddition(record) && record.trail?.rows[0]?.contactId;
      if (newId) movedTo[keyOf(record)] = newId;
    }
  }

  // If this write fails, the records on disk stay pending and are settled later.
  const needless = planned.filter((record) => !kept.has(identityOf(record)));
  await tryUpdate(log, ({ renames }) =>
    withinCap(
      withRecords(
        { renames, rolledBack: { groupId, movedTo } },
        [...kept.values()],
        needless,
      ),
    ),
  );

  // A call that rejected may have landed all the same.
  const settled = await settledRecords();
  for (const { record, error } of attempts) {
    const found = settled.get(identityOf(record));
    if (error && !found?.state) report(record, found ? 'saved' : error);
  }
  return outcomes;
}
