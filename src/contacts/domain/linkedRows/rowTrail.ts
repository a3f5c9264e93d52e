import * as v from 'valibot';
import { namePartsSchema, sameParts, type NameParts } from '../book/storedName';

/** Only the rows at a contact's ends can be reached. The last takes a whole name in one write. */
export const ENDS = ['last', 'first'] as const;

const endSchema = v.picklist(ENDS);
const idsSchema = v.array(v.string());

const rowSchema = v.object({
  old: namePartsSchema,
  now: namePartsSchema,
  /** The end at which it was first reached. */
  end: endSchema,
  /** Where it was last seen. */
  contactId: v.string(),
  /** The phone entries that have gone wherever it went. */
  phoneIds: idsSchema,
  /** `inTheWay` was moved only to reach another row, and `guessed` may never have been written. */
  kind: v.optional(v.picklist(['inTheWay', 'guessed'])),
});

/** Android gives rows no ids and regroups them on every write. This is what finds them again. */
export const rowTrailSchema = v.object({
  /** The contacts last seen to hold the person's rows. */
  contactIds: idsSchema,
  phoneIds: idsSchema,
  /** Contact ids only grow, so one above this was made since the last look. */
  newestId: v.number(),
  /** Other people who have the new name, and whom Android may join to this person. */
  namesakeIds: idsSchema,
  /** Where one of them did join. */
  namesake: v.optional(v.object({ contactId: v.string(), end: endSchema })),
  /** The names of rows that came into view, but were not written. */
  otherNames: v.optional(v.array(namePartsSchema)),
  wasRegrouped: v.optional(v.boolean()),
  /** In the order in which they were reached. */
  rows: v.array(rowSchema),
  /** A write that may have landed, and how the rows were grouped before it. */
  writing: v.optional(
    v.object({
      row: v.number(),
      end: endSchema,
      parts: namePartsSchema,
      grouping: v.string(),
    }),
  ),
});

export type End = (typeof ENDS)[number];
export type Row = v.InferOutput<typeof rowSchema>;
export type RowTrail = v.InferOutput<typeof rowTrailSchema>;

export const isAltered = ({ old, now }: Row) => !sameParts(old, now);

export const isKnownName = (
  { rows, otherNames = [] }: RowTrail,
  parts: NameParts,
) =>
  [...rows.flatMap(({ old, now }) => [old, now]), ...otherNames].some((known) =>
    sameParts(known, parts),
  );

export const newestOf = (ids: (string | number)[]) =>
  ids.reduce<number>((newest, id) => Math.max(newest, Number(id) || 0), 0);
