import * as v from 'valibot';
import { colorIndexSchema } from '@/categories/domain/category';
import { lenientList } from '@/lib/domain/lenientList';
import { timestampSchema } from '@/lib/domain/timestampSchema';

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
});

/** What version 2 knew and its undo record did not. Nothing is added to it. */
const version2Schema = v.object({
  /** Their records were deleted by the Undo. */
  undoneIds: lenientList(v.string()),
  /** Entries of a batch that was cut off, which hold its time and category. */
  cutOff: lenientList(historyEntrySchema),
});

export const historyLogSchema = v.object({
  /** Newest first. */
  entries: lenientList(historyEntrySchema),
  fromVersion2: v.fallback(v.optional(version2Schema), undefined),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
export type HistoryLog = v.InferOutput<typeof historyLogSchema>;

const flaggedSchema = v.looseObject({ id: v.string(), undone: v.boolean() });

/** It reads no other key, so it does not matter which key is upgraded first. */
export function upgradeFromVersion2({
  entries,
  waiting,
}: Record<string, unknown>) {
  if (!Array.isArray(entries)) return { entries };
  const undoneIds: string[] = [];
  const unflagged = entries.map((stored: unknown) => {
    if (!v.is(flaggedSchema, stored)) return stored;
    const { undone, ...entry } = stored;
    if (undone) undoneIds.push(entry.id);
    return entry;
  });
  const cutOff = Array.isArray(waiting) ? waiting : [];
  return undoneIds.length + cutOff.length > 0
    ? { entries: unflagged, fromVersion2: { undoneIds, cutOff } }
    : { entries: unflagged };
}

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

export const everyEntry = ({ entries, fromVersion2 }: HistoryLog) => [
  ...entries,
  ...(fromVersion2?.cutOff ?? []),
];

export function withoutEntries(
  { entries, fromVersion2 }: HistoryLog,
  ids: readonly string[],
): HistoryLog {
  const dropped = new Set(ids);
  const isKept = ({ id }: HistoryEntry) => !dropped.has(id);
  return {
    entries: entries.filter(isKept),
    fromVersion2: fromVersion2 && {
      undoneIds: fromVersion2.undoneIds.filter((id) => !dropped.has(id)),
      cutOff: fromVersion2.cutOff.filter(isKept),
    },
  };
}
