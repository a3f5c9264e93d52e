import * as v from 'valibot';
import { lenientList } from '@/lib/domain/lenientList';
import { storedNameSchema } from '../book/storedName';

export const MAX_RENAME_RECORDS = 1000;

const renameRecordSchema = v.object({
  /** Shared by the renames of one Save or one batch. */
  groupId: v.string(),
  contactId: v.string(),
  before: storedNameSchema,
  newName: v.string(),
});

/** Oldest first. */
export const renameLogSchema = v.object({
  renames: lenientList(renameRecordSchema),
});

export type RenameRecord = v.InferOutput<typeof renameRecordSchema>;
export type RenameLog = v.InferOutput<typeof renameLogSchema>;

export interface RenameLogStore {
  read(): Promise<RenameLog>;
  /** Resolves once the change is on disk. */
  update(change: (log: RenameLog) => RenameLog): Promise<void>;
}

export function recordsOf(
  { renames }: RenameLog,
  groupId: string | undefined,
): RenameRecord[] {
  return renames.filter((record) => record.groupId === groupId);
}

export function withoutRecords(
  log: RenameLog,
  groupId: string,
  contactIds: ReadonlySet<string>,
): RenameLog {
  const kept = log.renames.filter(
    (record) => record.groupId !== groupId || !contactIds.has(record.contactId),
  );
  return { renames: kept.slice(-MAX_RENAME_RECORDS) };
}
