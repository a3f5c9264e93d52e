import * as v from 'valibot';
import { colorIndexSchema } from '@/categories/domain/category';
import { lenientList, timestampSchema } from '@/lib/domain/schemas';

export const MAX_HISTORY_ENTRIES = 100;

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
  /** Only from version 2, whose Undo deleted the record that now says this. */
  undone: v.optional(v.boolean()),
});

export const historyLogSchema = v.object({
  /** Newest first. */
  entries: lenientList(historyEntrySchema),
  /** Only from version 2: entries of a batch that was cut off, which hold its time and category. */
  cutOff: v.optional(lenientList(historyEntrySchema)),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
export type HistoryLog = v.InferOutput<typeof historyLogSchema>;

/** `added` is in the order that things happened. */
export function addEntries(
  log: HistoryLog,
  added: readonly HistoryEntry[],
): HistoryLog {
  const entries = [...[...added].reverse(), ...log.entries];
  return { ...log, entries: entries.slice(0, MAX_HISTORY_ENTRIES) };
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

export const everyEntry = ({ entries, cutOff = [] }: HistoryLog) =>
  entries.concat(cutOff);

export function withoutEntries(
  { entries, cutOff }: HistoryLog,
  ids: readonly string[],
): HistoryLog {
  const isKept = ({ id }: HistoryEntry) => !ids.includes(id);
  return { entries: entries.filter(isKept), cutOff: cutOff?.filter(isKept) };
}
