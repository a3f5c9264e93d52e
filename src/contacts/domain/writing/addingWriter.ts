import {
  ContactNotFoundError,
  hasNumber,
  readEach,
  type AddressBook,
  type ContactCard,
} from '../book/addressBook';
import { sameParts, showsAs, spells } from '../book/storedName';
import type { AddRecord } from './renameLog';
import type { Writer } from './writer';

export function addingWriter(book: AddressBook, record: AddRecord): Writer {
  const { newName, phone, namesakeIds } = record;
  let { contactId } = record;

  const hasName = (card: ContactCard) =>
    showsAs(card, newName) || spells(card.parts, newName);
  const isAsAdded = (card: ContactCard) =>
    hasNumber(card, phone) &&
    (hasName(card) || card.parts.givenName === newName);

  async function find(): Promise<ContactCard | undefined> {
    const [byId] = await readEach(book, contactId ? [contactId] : []);
    const card = byId ?? (await book.listCards(newName)).find(isAsAdded);
    if (!card && contactId && (await book.getAccess()) !== 'granted')
      throw new ContactNotFoundError();
    return card;
  }

  // Removing a contact on Android removes every row in it.
  async function isJoined({ id, parts }: ContactCard): Promise<boolean> {
    if (id !== contactId) return true;
    if (!book.linkedRows) return false;
    return (
      namesakeIds.includes(id) ||
      (await readEach(book, namesakeIds)).length < namesakeIds.length ||
      !sameParts(await book.linkedRows.readFirst(id), parts)
    );
  }

  return {
    toRecord: () => ({ ...record, contactId }),
    // A contact that an earlier try added, but that did not read back as written.
    precheck: async () => (contactId ? 'unconfirmed' : null),

    async write() {
      contactId = await book.add(newName, phone);
      return isAsAdded(await book.read(contactId)) ? 'saved' : 'unconfirmed';
    },

    async inspect() {
      const card = await find();
      contactId ??= card?.id;
      return card ? 'saved' : 'untouched';
    },

    async undo() {
      const card = await find();
      if (!card) return 'untouched';
      if (await isJoined(card)) return 'joined';
      if (!hasName(card)) return 'changed';
      if (
        card.phones.length > 1 ||
        !hasNumber(card, phone) ||
        (await book.hasOtherFields(card.id))
      )
        return 'gained';
      await book.remove(card.id);
      return (await readEach(book, [card.id])).length > 0
        ? 'refused'
        : 'removed';
    },
  };
}
