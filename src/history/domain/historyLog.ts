import * as v from 'valibot';
import { colorIndexSchema } from '@/categories/domain/category';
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
});

/** Newest first. */
export const historyLogSchema = v.object({
  entries: lenientList(historyEntrySchema),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
export type HistoryLog = v.InferOutput<typeof historyLogSchema>;

/** `added` is in the order that things happened. */
export function addEntries(
  { entries }: HistoryLog,
  added: readonly HistoryEntry[],
): HistoryLog {
  return {
    entries: [...[...added].reverse(), ...entries].slice(
      0,
      MAX_HISTORY_ENTRIES,
    ),
  };
}

export function detachCategory(
  { entries }: HistoryLog,
  categoryId: string,
): HistoryLog {
  return {
    entries: entries.map((entry) =>
      entry.categoryId === categoryId ? { ...entry, categoryId: null } : entry,
    ),
  };
}
