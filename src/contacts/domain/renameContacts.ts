import type { AddressBook } from './book/addressBook';
import { explainError, type WriteOutcome } from './book/contactFailure';
import { wasJoinedBy } from './linkedRows/trail/amongEarlier';
import { attemptWrite, type Attempt } from './writing/attemptWrite';
import { createPlanner } from './writing/createPlanner';
import { createWriter } from './writing/createWriter';
import {
  identityOf,
  byIdentity,
  withRolledBack,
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

type Report = (
  write: WriteRequest | WriteRecord,
  outcome: WriteOutcome,
) => void;
type Records = Map<string, WriteRecord>;

async function settledRecords(
  book: AddressBook,
  log: RenameLogStore,
  groupId: string,
): Promise<Records> {
  await settleLog(book, log);
  return byIdentity(recordsOf(await log.read(), groupId));
}

/** The records of the requests that need a write. The others are reported. */
async function planWrites(
  book: AddressBook,
  { groupId, requests, signal }: RenameJob,
  earlier: Records,
  rolledBack: Records,
  report: Report,
): Promise<WriteRecord[]> {
  const isDenied = (await book.getAccess().catch(() => null)) === 'denied';
  const plan = createPlanner(book, groupId, requests);
  const planned: WriteRecord[] = [];
  for (const request of requests) {
    if (signal?.aborted) return [];
    const id = identityOf({ ...request, groupId });
    const tried = earlier.get(id);
    const record =
      tried ??
      (isDenied
        ? 'denied'
        : (rolledBack.get(id) ??
          (await plan(request).catch((error) => explainError(book, error)))));
    if (typeof record === 'string') report(request, record);
    else if (tried && !tried.state) report(request, 'saved');
    // Writing again without knowing what the last try did could add someone twice.
    else if (tried?.state === 'pending') report(request, 'unconfirmed');
    else
      planned.push({ ...record, entryId: request.entryId, state: 'pending' });
  }
  return planned;
}

/** The records of this job whose contacts may not be as they were. */
function stillOwed(earlier: Records, attempts: Attempt[]): Records {
  const kept = new Map(earlier);
  for (const { record, outcome, hasWritten, error } of attempts) {
    const id = identityOf(record);
    if (outcome === 'saved') kept.set(id, { ...record, state: undefined });
    else if (outcome === 'unconfirmed' || (!hasWritten && earlier.has(id)))
      kept.set(id, { ...record, state: error ? 'pending' : 'unconfirmed' });
    else kept.delete(id);
  }
  return kept;
}

/** The one safe way to rename or add, for Save and for a batch: nothing is written before it can be undone. */
export async function renameContacts(
  book: AddressBook,
  log: RenameLogStore,
  job: RenameJob,
): Promise<RenameOutcomes> {
  const { groupId, signal, onProgress } = job;
  const outcomes = new Map<string, WriteOutcome>();
  const report: Report = (write, outcome) => {
    outcomes.set(keyOf(write), outcome);
    onProgress?.(outcomes.size);
  };

  const earlier = await settledRecords(book, log, groupId);
  const rolledBack =
    (await log.read()).rolledBack?.filter(
      (record) => record.groupId === groupId,
    ) ?? [];
  const planned = await planWrites(
    book,
    job,
    earlier,
    byIdentity(rolledBack),
    report,
  );
  if (planned.length === 0) return outcomes;

  const isRecorded = await tryUpdate(log, (current) => {
    const next = withRecords(current, planned);
    const total = recordsOf(next, groupId).length;
    return { ...next, unfinished: { groupId, total } };
  });

  const attempts: Attempt[] = [];
  async function attemptNext(record: WriteRecord): Promise<Attempt> {
    if (!isRecorded) return { record, outcome: 'notRecorded' };
    if (attempts.some((earlier) => wasJoinedBy(earlier.record, record)))
      return { record, outcome: 'entangled' };
    return attemptWrite(createWriter(book, log, record), (error) =>
      explainError(book, error),
    );
  }
  for (const record of planned) {
    if (signal?.aborted) break;
    const attempt = await attemptNext(record);
    attempts.push(attempt);
    report(record, attempt.outcome);
  }

  // If this write fails, the records on disk stay pending and are settled later.
  const kept = stillOwed(earlier, attempts);
  const isDropped = (record: WriteRecord) => !kept.has(identityOf(record));
  await tryUpdate(log, ({ renames }) => {
    const next = withRecords(
      { renames, rolledBack },
      [...kept.values()],
      planned.filter(isDropped),
    );
    const attempted = attempts.map(({ record }) => record);
    return withinCap(withRolledBack(next, attempted.filter(isDropped)));
  });

  // A call that rejected may have landed all the same.
  const settled = await settledRecords(book, log, groupId);
  for (const { record, error } of attempts) {
    const found = settled.get(identityOf(record));
    if (error && !found?.state) report(record, found ? 'saved' : error);
  }
  return outcomes;
}
