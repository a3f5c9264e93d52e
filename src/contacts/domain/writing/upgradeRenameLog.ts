import * as v from 'valibot';
import { groupInto } from '@/lib/domain/groupInto';
import { storedNameSchema } from '../book/storedName';

const idsSchema = v.optional(v.array(v.string()), []);
const endSchema = v.optional(v.picklist(['first', 'last']));

const renamedRowSchema = v.object({
  old: storedNameSchema,
  /** Its end among the rows that are linked to it. */
  end: endSchema,
  /** The phone entries of those rows. */
  phoneIds: v.optional(v.array(v.string())),
  /** Its side of a namesake whom the new name joined it to. */
  side: endSchema,
  /** Its place by age among rows that nothing else tells apart. */
  rank: v.optional(v.number()),
});

/** Versions 1 and 2 had no row ids on Android. This is what they noted in their place. */
export const cluesSchema = v.object({
  contactIds: idsSchema,
  /** The person's phone entries. Version 1 did not note them. */
  phoneIds: v.optional(v.array(v.string())),
  namesakes: v.optional(
    v.array(
      v.object({
        id: v.string(),
        phoneIds: idsSchema,
        isJoined: v.optional(v.boolean()),
      }),
    ),
    [],
  ),
  /** Rows whose names were made to end in these signs for a moment. */
  marks: v.optional(
    v.array(
      v.object({
        signs: v.string(),
        was: storedNameSchema,
        /** What the row is, if the new name had just replaced its mark. */
        becomes: v.optional(renamedRowSchema),
      }),
    ),
    [],
  ),
  /** Rows that have, or may have, the new name. */
  renamed: v.optional(v.array(renamedRowSchema), []),
});

export type Clues = v.InferOutput<typeof cluesSchema>;

const oldFields = {
  groupId: v.string(),
  newName: v.string(),
  state: v.optional(v.string(), 'saved'),
  entryId: v.optional(v.string()),
};

const oldRenameSchema = v.object({
  ...oldFields,
  contactId: v.string(),
  before: v.object({
    fullName: v.string(),
    parts: storedNameSchema,
    /** Version 1, on Android. */
    firstRow: v.nullish(storedNameSchema),
  }),
  /** Version 2, on Android. */
  trail: v.optional(
    v.object({
      ...cluesSchema.entries,
      marks: v.array(
        v.object({
          serial: v.number(),
          signs: v.string(),
          was: storedNameSchema,
        }),
      ),
      plan: v.optional(v.object({ isDirect: v.boolean() })),
      writing: v.optional(
        v.object({
          unmarking: v.optional(v.number()),
          renamed: v.optional(renamedRowSchema),
        }),
      ),
    }),
  ),
});

const oldRecordSchema = v.union([
  oldRenameSchema,
  v.object({
    ...oldFields,
    rowId: v.string(),
    phone: v.string(),
    contactId: v.optional(v.string()),
  }),
]);

const unfinishedSchema = v.object({ groupId: v.string(), total: v.number() });

function cluesOf({
  contactId,
  before,
  trail,
}: v.InferOutput<typeof oldRenameSchema>) {
  const lastRow = { old: before.parts, end: 'last' };
  if (before.firstRow) {
    const firstRow = { old: before.firstRow, end: 'first' };
    return { contactIds: [contactId], renamed: [firstRow, lastRow] };
  }
  if (!trail) return undefined;
  const { plan, writing, marks, renamed, ...clues } = trail;
  return {
    ...clues,
    marks: marks.map(({ serial, ...mark }) =>
      serial === writing?.unmarking
        ? { ...mark, becomes: writing.renamed }
        : mark,
    ),
    renamed: plan?.isDirect ? [lastRow] : renamed,
  };
}

function upgradeRecord(
  old: v.InferOutput<typeof oldRecordSchema> & { order: number },
) {
  const { contactId: id, order, newName, state, entryId } = old;
  const record = { order, newName, state, entryId };
  if ('before' in old) {
    const { fullName: oldName, parts: name } = old.before;
    const rows = [{ id, name }];
    return { ...record, key: id, oldName, rows, clues: cluesOf(old) };
  }
  // An addition does not say whether it was made on Android.
  const clues = id && { contactIds: [id] };
  const rows = id ? [{ id, name: {} }] : [];
  return { ...record, key: old.rowId, phone: old.phone, rows, clues };
}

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
      records: group.map(upgradeRecord),
    }),
  );
  const unreadable = renames.filter((_, index) => !parsed[index]?.success);
  return { renames: [...changes, ...unreadable] };
}
