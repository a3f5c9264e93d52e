import type { Change, WriteRecord } from '@/contacts/domain/writing/renameLog';
import { groupInto } from '@/lib/domain/groupInto';
import { everyEntry, type HistoryEntry, type HistoryLog } from './historyLog';

/** When, how and for which category something was done. */
export type Origin = Pick<
  HistoryEntry,
  'action' | 'createdAt' | 'categoryId' | 'categoryColorIndex' | 'noLabel'
>;

/** A copy, a Save or one person of a batch. */
export interface Line {
  key: string;
  result: string;
  state: WriteRecord['state'] | 'copied';
  origin?: Origin;
  /** Missing once it has dropped out of the newest 100. */
  entry?: HistoryEntry;
  write?: { groupId: string; record: WriteRecord };
}

export interface Batch {
  /** Its `groupId`. */
  key: string;
  origin?: Origin;
  people: Line[];
  /** How many it set out to write, if it was cut off. */
  total?: number;
}

export type HistoryEvent = Line | Batch;

export const isBatch = (event: HistoryEvent) => 'people' in event;

export const linesOf = (event: HistoryEvent) =>
  isBatch(event) ? event.people : [event];

export const isUndoable = ({ write, state }: Line) =>
  write !== undefined && state !== 'undone';

export const isUnsettled = (event: HistoryEvent) =>
  linesOf(event).some(
    ({ write, state }) => write && (state === 'pending' || state === 'undoing'),
  );

/**
 * Joins the entries with the undo record, newest first. Only the record says whether
 * a write happened or was undone.
 */
export function listEvents(
  log: HistoryLog,
  { renames, isWhole }: { renames: readonly Change[]; isWhole: boolean },
): HistoryEvent[] {
  const unclaimed = new Map(everyEntry(log).map((entry) => [entry.id, entry]));
  const byContact = groupInto(
    log.entries.filter(({ action, undone }) => action !== 'copy' && !undone),
    ({ contactId }) => contactId,
  );

  function claimEntry({ entryId, key, newName }: WriteRecord) {
    // A record from version 1 does not name its entry.
    const entry = entryId
      ? unclaimed.get(entryId)
      : byContact
          .get(key)
          ?.find(({ id, result }) => result === newName && unclaimed.has(id));
    if (entry) unclaimed.delete(entry.id);
    return entry;
  }

  function eventsOfChange(change: Change): HistoryEvent[] {
    const { groupId, about, total, records } = change;
    const entries = records.map(claimEntry);
    const origin = about ?? entries.find(Boolean);
    const people = records.map((record, index) => ({
      key: `${groupId} ${record.key}`,
      result: record.newName,
      state: record.state,
      origin,
      entry: entries[index],
      write: { groupId, record },
    }));
    return origin?.action === 'batch' || people.length > 1
      ? [{ key: groupId, origin, people, total }]
      : people;
  }

  function stateWithoutRecord({ action, undone }: HistoryEntry): Line['state'] {
    if (action === 'copy') return 'copied';
    if (undone) return 'undone';
    // Its record may be in the part that could not be read, and may say undone.
    return isWhole ? 'saved' : 'undoing';
  }

  const recorded = [...renames].reverse().flatMap(eventsOfChange);
  const others = log.entries
    .filter(({ id }) => unclaimed.has(id))
    .map((entry) => ({
      key: entry.id,
      result: entry.result,
      state: stateWithoutRecord(entry),
      origin: entry,
      entry,
    }));
  return [...others, ...recorded]
    .map((event) => ({
      event,
      time: event.origin ? Date.parse(event.origin.createdAt) : 0,
    }))
    .sort((a, b) => b.time - a.time)
    .map(({ event }) => event);
}
