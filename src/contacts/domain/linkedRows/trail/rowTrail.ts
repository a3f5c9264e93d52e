import * as v from 'valibot';
import { namePartsSchema } from '../../book/storedName';

const endSchema = v.picklist(['first', 'last']);
const idsSchema = v.array(v.string());
const flagSchema = v.optional(v.boolean());

const namesakeSchema = v.object({
  id: v.string(),
  fullName: v.string(),
  last: namePartsSchema,
  /** Taken to be `last` until it is read. */
  first: v.optional(namePartsSchema),
  phoneIds: idsSchema,
  hasSeveralRows: flagSchema,
  isJoined: flagSchema,
});

const markSchema = v.object({
  serial: v.number(),
  /** What the row's name ends in while it is marked. */
  signs: v.string(),
  /** The parts to put back. */
  was: namePartsSchema,
  /** The end of its contact at which the row was marked. */
  end: endSchema,
  /** Known to be the person's. */
  isOwn: flagSchema,
  /** It had the new name, and may be one of the renamed rows. */
  isUnclaimed: flagSchema,
  /** The side of a namesake from which an unclaimed row was taken. */
  side: v.optional(endSchema),
});

const renamedRowSchema = v.object({
  old: namePartsSchema,
  /** Its end among the rows that are linked to it. Absent for a row that stands alone. */
  end: v.optional(endSchema),
  /** The person's numbers that move with it. Absent if it was never seen apart. */
  phoneIds: v.optional(idsSchema),
  /** Its side of the namesake whom the new name joins it to. */
  side: v.optional(endSchema),
  /** Its place by age among the rows that nothing else tells from it. */
  rank: v.optional(v.number()),
});

/** Android gives rows no ids and regroups them on every write. This is what finds them again. */
export const rowTrailSchema = v.object({
  /** The contacts that the person's rows, and rows that joined them, were last seen in. */
  contactIds: idsSchema,
  /** The person's phone entries. Version 1 did not record them. */
  phoneIds: v.optional(idsSchema),
  /** Contact ids only grow, so one above this was made since the last look. */
  newestId: v.number(),
  /** Other people with the old or the new name, whom a write may join to the person. */
  namesakes: v.array(namesakeSchema),
  /** A row with no number has turned up that may be anyone's. */
  hasUnknownRow: flagSchema,
  /** Rows that carry a passing name of their own. */
  marks: v.array(markSchema),
  marksMade: v.number(),
  /** Rows that have, or may have, the new name. */
  renamed: v.array(renamedRowSchema),
  /** Present until the first write. */
  plan: v.optional(
    v.object({
      hasNamesakes: v.boolean(),
      /** The last row may get the new name with no further record. */
      isDirect: v.boolean(),
    }),
  ),
  /** Some write may have regrouped the rows, so a retry must start from this trail. */
  mayHaveRegrouped: flagSchema,
  /** A write that may have landed. */
  writing: v.optional(
    v.object({
      /** The person's contacts before it. */
      scene: v.string(),
      /** How many contacts were neither the person's nor a namesake's. */
      unrelated: v.optional(v.number()),
      marking: v.optional(v.number()),
      unmarking: v.optional(v.number()),
      /** What the unmarked row becomes, if it gets the new name. */
      renamed: v.optional(renamedRowSchema),
    }),
  ),
});

export type End = v.InferOutput<typeof endSchema>;
export type Namesake = v.InferOutput<typeof namesakeSchema>;
export type Mark = v.InferOutput<typeof markSchema>;
export type RenamedRow = v.InferOutput<typeof renamedRowSchema>;
export type RowTrail = v.InferOutput<typeof rowTrailSchema>;

export const newestOf = (ids: (string | number)[]) =>
  ids.reduce<number>((newest, id) => Math.max(newest, Number(id) || 0), 0);

export const startTrail = (contactId: string): RowTrail => ({
  contactIds: [contactId],
  newestId: newestOf([contactId]),
  namesakes: [],
  marks: [],
  marksMade: 0,
  renamed: [],
});
