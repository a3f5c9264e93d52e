import { trailOf, type WriteRecord } from '../../writing/renameLog';
import { newestOf } from './rowTrail';

/** Tells a planned record of the contacts that earlier writes in its batch made, so that it takes none for its own. */
export function amongEarlier(record: WriteRecord, earlier: WriteRecord[]) {
  const trail = trailOf(record);
  if (!trail?.plan?.hasNamesakes) return record;
  const ids = earlier.flatMap(
    (other) => trailOf(other)?.newestId ?? other.contactId ?? [],
  );
  const newestId = newestOf([trail.newestId, ...ids]);
  return { ...record, trail: { ...trail, newestId } };
}

/** Whether an earlier write in the batch left this contact joined to someone else. */
export const wasJoinedBy = (earlier: WriteRecord, record: WriteRecord) =>
  !!trailOf(record)?.plan &&
  !!trailOf(earlier)?.namesakes.some(
    ({ id, isJoined }) => isJoined && id === record.contactId,
  );
