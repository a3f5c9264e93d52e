import { isAddition, type WriteRecord } from '../writing/renameLog';
import { newestOf } from './rowTrail';

/** Tells a record of the contacts that earlier writes in its batch made, so that it takes none for its own. */
export function amongEarlier(
  record: WriteRecord,
  earlier: readonly WriteRecord[],
): WriteRecord {
  if (isAddition(record) || record.trail?.rows.length !== 0) return record;
  const idsOf = (other: WriteRecord) =>
    (!isAddition(other) && other.trail?.contactIds) || (other.contactId ?? []);
  const { trail, newName } = record;
  const namesakeIds = earlier
    .filter((other) => other.newName === newName)
    .flatMap(idsOf);
  return {
    ...record,
    trail: {
      ...trail,
      newestId: newestOf([trail.newestId, ...earlier.flatMap(idsOf)]),
      namesakeIds: [...trail.namesakeIds, ...namesakeIds],
    },
  };
}
