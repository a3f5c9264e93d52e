import * as v from 'valibot';
import { colorIndexSchema } from '@/categories/domain/category';
import type { WriteRecord } from '@/contacts/domain/writing/renameLog';
import { lenientList } from '@/lib/domain/lenientList';
import { timestampSchema } from '@/lib/domain/timestampSchema';

const MAX_HISTORY_ENTRIES = 100;

const historyEntrySchema = v.object({
  id: v.string(),
  inputName: v.string(),
  result: v.string(),
  categoryId: v.nullable(v.string()),
  categoryColorIndex: colorIndexSchema,
  contactId: v.nullable(v.string()),
  action: v.picklist(['copy', 'save', 'batch']),
  createdAt: timestampSchema,
  /** It never had a category, which is not the same as a deleted one. */
  noLabel: v.optional(v.boolean()),
  undone: v.optional(v.boolean()),
});

export const historyLogSchema = v.object({
  /** Newest first. */
  entries: lenientList(historyEntrySchema),
  /** Stored ahead of their writes, oldest first, and shown once those are known to be saved. */
  waiting: v.optional(lenientList(historyEntrySchema)),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
export type HistoryLog = v.InferOutput<typeof historyLogSchema>;

/** `added` is in the order that things happened. */
export function addEntries(
  log: HistoryLog,
  added: readonly HistoryEntry[],
): HistoryLog {
  return {
    ...log,
    entries: [...[...added].reverse(), ...log.entries].slice(
      0,
      MAX_HISTORY_ENTRIES,
    ),
  };
}

export function detachCategory(
  log: HistoryLog,
  categoryId: string,
): HistoryLog {
  return {
    ...log,
    entries: log.entries.map((entry) =>
      entry.categoryId === categoryId ? { ...entry, categoryId: null } : entry,
    ),
  };
}

export function withoutEntries(
  log: HistoryLog,
  ids: readonly string[],
): HistoryLog {
  const isKept = ({ id }: HistoryEntry) => !ids.includes(id);
  return {
    entries: log.entries.filter(isKept),
    waiting: log.waiting?.filter(isKept),
  };
}

/** Shows the waiting entries whose writes were saved, and drops those whose writes were not. */
export function admitWaiting(
  { entries, waiting = [] }: HistoryLog,
  records: readonly WriteRecord[],
): HistoryLog {
  const states = new Map(
    records.map(({ entryId, state }) => [entryId, state ?? 'saved']),
  );
  const thatAre = (state: string) =>
    waiting.filter(({ id }) => states.get(id) === state);
  // After a kill, later copies may be there already.
  const newestFirst = [...thatAre('saved').reverse(), ...entries].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  return {
    entries: newestFirst.slice(0, MAX_HISTORY_ENTRIES),
    waiting: thatAre('pending'),
  };
}

export function tellsOf(
  entry: HistoryEntry,
  { entryId, contactId, newName }: WriteRecord,
): boolean {
  if (entryId) return entry.id === entryId;
  // A record from version 1 does not name its entry.
  return (
    entry.action !== 'copy' &&
    entry.contactId === contactId &&
    entry.result === newName
  );
}
