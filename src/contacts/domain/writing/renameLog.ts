import * as v from 'valibot';
import { lenientList } from '@/lib/domain/lenientList';
import { namePartsSchema } from '../book/storedName';
import { rowTrailSchema } from '../linkedRows/trail/rowTrail';

const UNDOABLE_WRITES = 1000;

const commonFields = {
  /** Shared by the writes of one Save or one batch. */
  groupId: v.string(),
  newName: v.string(),
  /** Absent once saved. While it is `pending`, the contact has yet to be read back. */
  state: v.optional(v.picklist(['pending', 'unconfirmed'])),
  entryId: v.optional(v.string()),
};

const renameRecordSchema = v.object({
  ...commonFields,
  contactId: v.string(),
  before: v.object({ fullName: v.string(), parts: namePartsSchema }),
  /** Only on Android. */
  trail: v.optional(rowTrailSchema),
});

const addRecordSchema = v.object({
  ...commonFields,
  rowId: v.string(),
  phone: v.string(),
  contactId: v.optional(v.string()),
  /** Contacts with this name and no other number, whose joining would leave no other sign. */
  namesakeIds: v.array(v.string()),
});

export const renameLogSchema = v.object({
  /** Oldest first. */
  renames: lenientList(v.union([renameRecordSchema, addRecordSchema])),
  /** Where rolling back left the rows of the last batch's linked contacts, for its retry. */
  rolledBack: v.fallback(v.optional(v.array(renameRecordSchema)), undefined),
  /** A batch that began and has not ended. */
  unfinished: v.fallback(
    v.optional(v.object({ groupId: v.string(), total: v.number() })),
    undefined,
  ),
});

export type RenameRecord = v.InferOutput<typeof renameRecordSchema>;
export type AddRecord = v.InferOutput<typeof addRecordSchema>;
export type WriteRecord = RenameRecord | AddRecord;
export type RenameLog = v.InferOutput<typeof renameLogSchema>;

export interface RenameLogStore {
  read(): Promise<RenameLog>;
  /** Resolves once the change is on disk. */
  update(change: (log: RenameLog) => RenameLog): Promise<void>;
}

/** Whether the change reached the disk. */
export function tryUpdate(
  log: RenameLogStore,
  change: (log: RenameLog) => RenameLog,
): Promise<boolean> {
  return log.update(change).then(
    () => true,
    () => false,
  );
}

export const isAddition = (record: WriteRecord): record is AddRecord =>
  'rowId' in record;

export const trailOf = (record: WriteRecord) =>
  isAddition(record) ? undefined : record.trail;

type Target = { rowId: string } | { contactId: string };

export const keyOf = (target: Target) =>
  'rowId' in target ? target.rowId : target.contactId;

export const identityOf = (
  write: Target & { groupId: string; newName: string },
) => [write.groupId, keyOf(write), write.newName].join('\n');

export const byIdentity = <Write extends WriteRecord>(records: Write[]) =>
  new Map(records.map((record) => [identityOf(record), record]));

export function recordsOf(
  { renames }: RenameLog,
  groupId: string | undefined,
): WriteRecord[] {
  return renames.filter((record) => record.groupId === groupId);
}

/** A record takes the place of its earlier version, or else comes last. */
export function withRecords(
  log: RenameLog,
  put: readonly WriteRecord[],
  dropped: readonly WriteRecord[] = [],
): RenameLog {
  const records = byIdentity([...log.renames, ...put]);
  for (const record of dropped) records.delete(identityOf(record));
  return { ...log, renames: [...records.values()] };
}

/** Remembers those of these records whose rows may no longer be under the id that a retry will ask for. */
export function withRolledBack(
  log: RenameLog,
  records: readonly WriteRecord[],
): RenameLog {
  const linked = records.filter(
    (record): record is RenameRecord => !!trailOf(record)?.mayHaveRegrouped,
  );
  return {
    ...log,
    rolledBack: [
      ...byIdentity([...(log.rolledBack ?? []), ...linked]).values(),
    ],
  };
}

export function withoutGroups(
  { renames, unfinished }: RenameLog,
  groupIds: ReadonlySet<string>,
): RenameLog {
  return {
    renames: renames.filter(({ groupId }) => !groupIds.has(groupId)),
    unfinished:
      unfinished && groupIds.has(unfinished.groupId) ? undefined : unfinished,
  };
}

/** Drops each batch that lies wholly before the newest writes that are known to have happened. */
export function withinCap(log: RenameLog): RenameLog {
  const kept = new Set<string>();
  let happened = 0;
  for (const { groupId, state } of [...log.renames].reverse()) {
    if (happened === UNDOABLE_WRITES) break;
    kept.add(groupId);
    if (!state) happened += 1;
  }
  return {
    ...log,
    renames: log.renames.filter(({ groupId }) => kept.has(groupId)),
  };
}
