import * as v from 'valibot';
import { groupInto } from '@/lib/domain/groupInto';
import { lenientList, timestampSchema } from '@/lib/domain/schemas';
import { storedNameSchema } from '../book/storedName';
import { cluesSchema } from './upgradeRenameLog';

const UNDOABLE_WRITES = 1000;

const recordFields = {
  /** The request's `contactId` or `rowId`. */
  key: v.string(),
  /** Rises with each write, as a retry may add to an older change. */
  order: v.number(),
  /** The History entry that tells of it. */
  entryId: v.optional(v.string()),
  newName: v.string(),
  /**
   * `pending` and `undoing` are stored ahead of the write, and last until it is read back.
   * `unconfirmed` was read back, and showed neither name.
   */
  state: v.picklist(['pending', 'saved', 'unconfirmed', 'undoing', 'undone']),
  /** The rows written, each with its old name. An addition has none until its id is known. */
  rows: v.array(v.object({ id: v.string(), name: storedNameSchema })),
  /** From an older version, until its rows have been looked for. */
  clues: v.optional(cluesSchema),
};

const renameSchema = v.object({ ...recordFields, oldName: v.string() });
const additionSchema = v.object({ ...recordFields, phone: v.string() });

/** As in its History entries, which it outlives. */
const aboutSchema = v.object({
  createdAt: timestampSchema,
  action: v.picklist(['save', 'batch']),
  categoryId: v.nullable(v.string()),
  categoryColorIndex: v.number(),
  noLabel: v.optional(v.boolean()),
});

const changeSchema = v.object({
  groupId: v.string(),
  /** Versions 1 and 2 did not store this. */
  about: v.fallback(v.optional(aboutSchema), undefined),
  /** How many people a batch set out to write. It stays only if the batch was cut off. */
  total: v.optional(v.number()),
  records: lenientList(v.union([renameSchema, additionSchema])),
});

export const renameLogSchema = v.object({
  /** Oldest first. */
  renames: lenientList(changeSchema),
});

/** What is new in one change: records to put in, and the key of one to take out. */
export const stepSchema = v.object({
  ...changeSchema.entries,
  droppedKey: v.optional(v.string()),
});

export type RenameRecord = v.InferOutput<typeof renameSchema>;
export type AddRecord = v.InferOutput<typeof additionSchema>;
export type WriteRecord = RenameRecord | AddRecord;
/** One Save or one batch. */
export type Change = v.InferOutput<typeof changeSchema>;
type RenameLog = v.InferOutput<typeof renameLogSchema>;
export type Step = v.InferOutput<typeof stepSchema>;

export interface RenameLogStore {
  read(): Promise<RenameLog>;
  /** Whether the step is on disk. If not, it goes there with the next one. */
  append(step: Step): Promise<boolean>;
  /** For the end of a job, since it may rewrite the whole log. */
  tidy(): Promise<void>;
}

export const isAddition = (record: WriteRecord): record is AddRecord =>
  'phone' in record;

export const canUndo = ({ state }: WriteRecord) => state !== 'undone';

export const changeOf = ({ renames }: RenameLog, groupId: string) =>
  renames.find((change) => change.groupId === groupId);

export const recordsOf = (log: RenameLog, groupId: string) =>
  changeOf(log, groupId)?.records ?? [];

/** With a key, only that person's. */
export const undoable = (records: WriteRecord[], key?: string) =>
  records.filter((one) => canUndo(one) && one.key === (key ?? one.key));

export const allRecords = ({ renames }: RenameLog) =>
  renames.flatMap(({ records }) => records);

export const newestFirst = (a: WriteRecord, b: WriteRecord) =>
  b.order - a.order;

/** Finds the later writes to a record's rows that have not been undone. */
export function createLaterSearch(log: RenameLog) {
  const writesByRow = groupInto(
    allRecords(log)
      .filter(canUndo)
      .flatMap((record) => record.rows.map(({ id }) => ({ id, record }))),
    ({ id }) => id,
  );
  return ({ rows, order }: WriteRecord) =>
    rows
      .flatMap(({ id }) => writesByRow.get(id) ?? [])
      .map(({ record }) => record)
      .filter((other) => other.order > order);
}

export function withStep(
  log: RenameLog,
  { groupId, about, total, records, droppedKey }: Step,
): RenameLog {
  const before = changeOf(log, groupId);
  const byKey = new Map(
    [...(before?.records ?? []), ...records]
      .filter(({ key }) => key !== droppedKey)
      .map((record) => [record.key, record]),
  );
  const after = {
    groupId,
    about: before?.about ?? about,
    total,
    records: [...byKey.values()],
  };
  const renames = before
    ? log.renames.map((change) => (change === before ? after : change))
    : [...log.renames, after];
  return { renames: renames.filter((change) => change.records.length > 0) };
}

/** With no key, these changes go whole. */
export function withoutRecords(
  { renames }: RenameLog,
  groupIds: ReadonlySet<string>,
  key?: string,
): RenameLog {
  return {
    renames: renames.flatMap((change) => {
      if (!groupIds.has(change.groupId)) return change;
      const records = change.records.filter(
        (other) => key && other.key !== key,
      );
      const total = change.total && change.total - 1;
      return records.length > 0 ? { ...change, total, records } : [];
    }),
  };
}

/**
 * Drops each change that lies wholly before the newest 1,000 writes that stand.
 * One with nothing left to undo goes after 1,000 writes of any kind.
 */
export function withinCap({ renames }: RenameLog): RenameLog {
  const kept: Change[] = [];
  let [saved, written] = [0, 0];
  for (const change of [...renames].reverse()) {
    const { records } = change;
    if ((records.some(canUndo) ? saved : written) < UNDOABLE_WRITES)
      kept.push(change);
    saved += records.filter(({ state }) => state === 'saved').length;
    written += records.length;
  }
  return { renames: kept.reverse() };
}
