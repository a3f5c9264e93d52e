import { digitsOf } from '@/lib/domain/phoneNumber';
import {
  ContactNotFoundError,
  type AddressBook,
  type Row,
  type Rows,
} from './addressBook';
import type { NameParts } from './storedName';

interface Contacts extends Pick<AddressBook, 'getAccess' | 'read'> {
  rename(id: string, parts: NameParts): Promise<void>;
  add: Rows['add'];
  /** Whether it holds anything besides name parts and numbers. */
  hasOtherFields(id: string): Promise<boolean>;
  remove(id: string): Promise<void>;
}

/** The rows of an address book in which a contact is its one row, as on iOS. */
export function oneRowEach(contacts: Contacts): Rows {
  async function ofContact(id: string): Promise<Row[]> {
    try {
      const { parts } = await contacts.read(id);
      return [{ id, contactId: id, name: parts, isWritable: true }];
    } catch (error) {
      // With less than full access, it may only be out of sight.
      const isGone =
        error instanceof ContactNotFoundError &&
        (await contacts.getAccess()) === 'granted';
      if (isGone) return [];
      throw error;
    }
  }

  return {
    ofContact,
    find: async (ids) => (await Promise.all(ids.map(ofContact))).flat(),
    async rename(edits) {
      for (const { row, name } of edits) await contacts.rename(row.id, name);
    },
    add: contacts.add,
    async holdsOnly({ id }, number) {
      const { phones } = await contacts.read(id);
      return (
        phones.map(digitsOf).join() === digitsOf(number) &&
        !(await contacts.hasOtherFields(id))
      );
    },
    remove: ({ id }) => contacts.remove(id),
  };
}
