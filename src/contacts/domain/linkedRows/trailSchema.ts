import * as v from 'valibot';
import type { ContactCard } from '../book/addressBook';
import { namePartsSchema, type NameParts } from '../book/storedName';

const endSchema = v.picklist(['first', 'last']);

const rowSchema = v.object({
  old: namePartsSchema,
  now: namePartsSchema,
  /** The end at which it came into view. */
  end: endSchema,
  contactId: v.string(),
  /** The phone entry that was nearest that end: its own, if it has any. */
  phoneId: v.string(),
  /** It shared its contact but not its name, so a link holds it there. */
  isLinked: v.optional(v.boolean()),
  /** Someone else's. An `unsure` row may be the person's, but was edited or cannot be told from another. */
  foreign: v.optional(v.picklist(['namesake', 'unsure'])),
});

/** Android gives rows no ids and regroups them on every write. This is what finds them again. */
export const rowTrailSchema = v.object({
  /** The rows seen in the person's contacts, oldest first. None before the first look. */
  rows: v.array(rowSchema),
  /** Other people with the old or the new name, whom a write may join to the person. */
  namesakes: v.array(rowSchema),
  phoneIds: v.array(v.string()),
  /** Contact ids only grow, so one above this was made since the last look. */
  newestId: v.number(),
  /** A write that may have landed. */
  writing: v.optional(
    v.object({ row: v.number(), end: endSchema, parts: namePartsSchema }),
  ),
  /** From version 1, whose two rows may be one, or may never have been written. */
  isGuessed: v.optional(v.boolean()),
});

export type End = Row['end'];
export type Row = v.InferOutput<typeof rowSchema>;
export type RowTrail = v.InferOutput<typeof rowTrailSchema>;
/** A contact that holds some of the person's rows. */
export type Holder = ContactCard & Record<End, NameParts>;
/** A row that can be reached now. */
export type Spot = { row: Row; holder: Holder; end: End };
