import * as v from 'valibot';
import { groupInto } from '@/lib/domain/groupInto';
import { lenientList } from '@/lib/domain/schemas';
import { storedNameSchema } from '../book/storedName';

const renamedRowSchema = v.object({
  old: storedNameSchema,
  /** Its end among the rows that are linked to it. */
  end: v.optional(v.picklist(['first', 'last'])),
  /** The phone entries of those rows. */
  phoneIds: v.optional(v.array(v.string())),
  /** Its place by age among rows that nothing else tells apart. */
  rank: v.optional(v.number()),
});

/** Versions 1 and 2 had no row ids on Android. This is what they noted in their place. */
export const cluesSchema = v.object({
  contactIds: v.array(v.string()),
  /** The person's phone entries. Version 1 did not note them. */
  phoneIds: v.optional(v.array(v.string())),
  namesakes: lenientList(v.object({ fullName: v.string() })),
  renamed: lenientList(renamedRowSchema),
  /** Rows whose names were made to end in these signs for a moment. */
  marks: lenientList(
    v.object({ serial: v.number(), signs: v.string(), was: storedNameSchema }),
  ),
  /** A direct write went to the last row, and was noted only afterwards. */
  plan: v.optional(v.object({ isDirect: v.boolean() })),
  /** The write that was to replace a mark with the new name. */
  writing: v.optional(
    v.partial(v.object({ unmarking: v.number(), renamed: renamedRowSchema })),
  ),
});

export type Clues = v.InferOutput<typeof cluesSchema>;

const oldFields = {
  groupId: v.string(),
  newName: v.string(),
  state: v.optional(v.string(), 'saved'),
  entryId: v.optional(v.string()),
};

const oldRenameSchema = v.pipe(
  v.object({
    ...oldFields,
    contactId: v.string(),
    before: v.object({
      fullName: v.string(),
      parts: storedNameSchema,
      /** Version 1, on Android. */
      firstRow: v.nullish(storedNameSchema),
    }),
    /** Version 2, on Android. */
    trail: v.optional(cluesSchema),
  }),
  v.transform(({ contactId: id, before, trail, ...fields }) => {
    const { fullName: oldName, parts: name, firstRow } = before;
    const renamed = [
      { old: firstRow, end: 'first' },
      { old: name, end: 'last' },
    ];
    const clues = firstRow ? { contactIds: [id], renamed } : trail;
    return { ...fields, key: id, oldName, rows: [{ id, name }], clues };
  }),
);

const oldAdditionSchema = v.pipe(
  v.object({
    ...oldFields,
    rowId: v.string(),
    phone: v.string(),
    contactId: v.optional(v.string()),
  }),
  v.transform(({ rowId: key, contactId: id, ...fields }) => {
    // An addition does not say whether it was made on Android.
    const clues = id && { contactIds: [id] };
    return { ...fields, key, rows: id ? [{ id, name: {} }] : [], clues };
  }),
);

const oldRecordSchema = v.union([oldRenameSchema, oldAdditionSchema]);
const unfinishedSchema = v.object({ groupId: v.string(), total: v.number() });

/** Gathers the flat list of version 1 or 2 into changes. */
export function upgradeRenameLog({
  renames,
  unfinished,
}: Record<string, unknown>) {
  if (!Array.isArray(renames)) return { renames };
  const parsed = renames.map((stored) => v.safeParse(oldRecordSchema, stored));
  const cutOff = v.is(unfinishedSchema, unfinished) ? unfinished : undefined;
  const records = parsed.flatMap(({ success, output }, order) => {
    if (!success) return [];
    // Version 2 had one state for a batch that was cut off and for an Undo that was.
    const isUndoing =
      output.state === 'pending' && output.groupId !== cutOff?.groupId;
    return { ...output, order, state: isUndoing ? 'undoing' : output.state };
  });
  const changes = [...groupInto(records, ({ groupId }) => groupId)].map(
    ([groupId, group]) => ({
      groupId,
      total: groupId === cutOff?.groupId ? cutOff.total : undefined,
      records: group.map(({ groupId: _, ...record }) => record),
    }),
  );
  const unreadable = renames.filter((_, index) => !parsed[index]?.success);
  return { renames: [...changes, ...unreadable] };
}
