import { addressBook } from '../api';
import { summarize, type ContactSummary } from '../domain/book/addressBook';

/** The person as they are now, or null if they are out of reach. */
export function refreshContact({
  id,
}: ContactSummary): Promise<ContactSummary | null> {
  return addressBook.readName(id).then(
    ({ fullName, parts }) => summarize(id, fullName, parts),
    () => null,
  );
}
