import * as v from 'valibot';
import { namePartsSchema } from '../book/storedName';
import { startTrail, type RowTrail } from '../linkedRows/trail/rowTrail';

const version1RecordSchema = v.object({
  groupId: v.string(),
  contactId: v.string(),
  /** `firstRow` is null except on Android. */
  before: v.object({
    fullName: v.string(),
    parts: namePartsSchema,
    firstRow: v.nullable(namePartsSchema),
  }),
  newName: v.string(),
});

export type Version1Record = v.InferOutput<typeof version1RecordSchema>;

function upgradeRecord(stored: unknown): unknown {
  if (!v.is(version1RecordSchema, stored)) return stored;
  const { firstRow, ...before } = stored.before;
  if (!firstRow) return { ...stored, before };

  // It wrote the rows at both ends, which may be one and the same, or read-only.
  const trail: RowTrail = {
    ...startTrail(stored.contactId),
    renamed: [
      { old: firstRow, end: 'first', rank: 0 },
      { old: before.parts, end: 'last', rank: 1 },
    ],
  };
  return { ...stored, before, trail };
}

export function upgradeFromVersion1({ renames }: Record<string, unknown>) {
  return {
    renames: Array.isArray(renames) ? renames.map(upgradeRecord) : renames,
  };
}
