import { cleanText } from '@/lib/domain/cleanText';
import { NAME_PARTS, type NameParts, type StoredName } from './storedName';

export type ContactsAccess = 'granted' | 'limited' | 'denied';

/** A contact's name and numbers, as the address book gives them. */
export interface ContactCard {
  id: string;
  fullName: string;
  parts: NameParts;
  phones: string[];
}

export interface ContactSummary {
  id: string;
  /** As the system composes it, then cleaned. */
  displayName: string;
  /** False where the display name is only a company or a number. */
  hasNameParts: boolean;
  /** A picked contact has these, to be found by if its id changes. */
  rowIds?: string[];
}

export interface ContactWithPhones extends ContactSummary {
  phones: string[];
}

export function summarize({
  id,
  fullName,
  parts,
}: Omit<ContactCard, 'phones'>): ContactSummary {
  return {
    id,
    displayName: cleanText(fullName),
    hasNameParts: NAME_PARTS.some((part) => parts[part]?.trim()),
  };
}

/** Deleted, given a new id, or not shared with the app: the system does not say which. */
export class ContactNotFoundError extends Error {}

/** Expo Go lacks the module that writes Android's contacts. */
export class NeedsAppError extends Error {}

/** One account's share of a contact. Its id never changes, as the contact's may. */
export interface Row {
  id: string;
  contactId: string;
  name: StoredName;
  isWritable: boolean;
}

export interface RowWithPhones extends Row {
  phones: { id: string; number: string }[];
}

/** All that changes a contact. A row that is passed in is one that was just read. */
export interface Rows<Read extends Row = Row> {
  ofContact(contactId: string): Promise<Read[]>;
  /** Those that still exist, in the order asked for. */
  find(ids: readonly string[]): Promise<Read[]>;
  /** All or nothing. It may change nothing and still resolve, so read back. */
  rename(edits: readonly { row: Read; name: StoredName }[]): Promise<void>;
  /** Gives the new row's id. */
  add(name: string, number: string): Promise<string>;
  /** Whether it holds nothing but a name and this number. */
  holdsOnly(row: Read, number: string): Promise<boolean>;
  remove(row: Read): Promise<void>;
  /** These two only where a contact can have several rows. */
  contactByRow?(): Promise<Map<string, string>>;
  listAll?(): Promise<(Read & RowWithPhones)[]>;
}

export interface AddressBook {
  getAccess(): Promise<ContactsAccess>;
  requestAccess(): Promise<ContactsAccess>;
  /** Widens iOS limited access. */
  shareMore(): Promise<void>;
  /** The picked contact's id, or null if cancelled. */
  pick(): Promise<string | null>;
  list(): Promise<ContactSummary[]>;
  listCards(): Promise<ContactCard[]>;
  /** Whether a contact shows this name. It costs less than a listing. */
  hasName(name: string): Promise<boolean>;
  read(id: string): Promise<ContactCard>;
  /** Throws in Expo Go on Android. */
  rows(): Rows;
}
