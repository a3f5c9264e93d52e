import { isAddition, type WriteRecord } from '../writing/renameLog';
import { isOwn, joiningEnd, newestOf, newRow } from './rowTrail';

/** Tells a record of the contacts that earlier writes in its batch made, so that it takes none for its own. */
export function amongEarlier(record: WriteRecord, earlier: WriteRecord[]) {
  if (isAddition(record) || record.trail?.rows.length !== 0) return record;
  let { namesakes, newestId } = record.trail;
  for (const other of earlier) {
    const { contactId, newName } = other;
    if (!contactId) continue;
    const end = joiningEnd(contactId, record.contactId);
    const rows = (!isAddition(other) && other.trail?.rows.filter(isOwn)) || [
      newRow({ givenName: newName }, end, contactId),
    ];
    const ids = [contactId, ...rows.map((row) => row.contactId)];
    newestId = newestOf([newestId, ...ids]);
    if (newName === record.newName)
      namesakes = rows
        .map((row) =>
          newRow(row.now, end, row.contactId, row.phoneId, 'namesake'),
        )
        .concat(namesakes.filter((row) => !ids.includes(row.contactId)));
  }
  return { ...record, trail: { ...record.trail, namesakes, newestId } };
}
