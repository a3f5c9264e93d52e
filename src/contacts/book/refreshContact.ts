import { addressBook } from '../api';
import {
  holdsAny,
  phoneIdsOf,
  readEach,
  summarize,
  type ContactCard,
  type ContactSummary,
} from '../domain/book/addressBook';

export const toPicked = (card: ContactCard): ContactSummary => ({
  ...summarize(card),
  phoneIds: phoneIdsOf(card),
});

/** The person as they are now, followed by their numbers if their id has changed. Null if out of reach. */
export async function refreshContact({
  id,
  phoneIds = [],
}: ContactSummary): Promise<ContactSummary | null> {
  const holdsNumber = (card: ContactCard) => holdsAny(card, phoneIds);
  try {
    const underOldId = await readEach(addressBook, [id]);
    const mayHaveMoved = phoneIds.length > 0 && !underOldId.some(holdsNumber);
    const card =
      (mayHaveMoved && (await addressBook.listCards()).find(holdsNumber)) ||
      underOldId[0];
    return card ? toPicked(card) : null;
  } catch {
    return null;
  }
}
