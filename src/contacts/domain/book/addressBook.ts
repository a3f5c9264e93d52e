import { cleanText } from '@/lib/domain/cleanText';
import { NAME_PARTS, type NamePart, type NameParts } from './storedName';

export type ContactsAccess = 'granted' | 'limited' | 'denied';

/** A contact's name and numbers, as the address book gives them. */
export interface ContactCard {
  id: string;
  fullName: string;
  parts: NameParts;
  phones: { id: string; number: string }[];
}

export interface ContactSummary {
  id: string;
  /** As the system composes it, then cleaned. */
  displayName: string;
  /** False where the display name is only a company or a number. */
  hasNameParts: boolean;
  /** A picked contact has these, to be found by if its id changes. */
  phoneIds?: string[];
}

export interface ContactWithPhones extends ContactSummary {
  phones: string[];
}

export function summarize({
  id,
  fullName,
  parts,
}: ContactCard): ContactSummary {
  return {
    id,
    displayName: cleanText(fullName),
    hasNameParts: NAME_PARTS.some((part) => parts[part]?.trim()),
  };
}

export const phoneIdsOf = ({ phones }: ContactCard) =>
  phones.map(({ id }) => id);

export const holdsAny = ({ phones }: ContactCard, phoneIds: string[]) =>
  phones.some(({ id }) => phoneIds.includes(id));

export const holdsExactly = (card: ContactCard, phoneIds?: string[]) =>
  phoneIdsOf(card).join() === phoneIds?.join();

export const digitsOf = (number: string) => number.replace(/\D/g, '');

export const hasNumber = ({ phones }: ContactCard, wanted: string) =>
  phones.some(({ number }) => digitsOf(number) === digitsOf(wanted));

/** Deleted, given a new id, or not shared with the app: the system does not say which. */
export class ContactNotFoundError extends Error {}

/** Those of these contacts that are still there. */
export async function readEach(
  book: AddressBook,
  ids: string[],
): Promise<ContactCard[]> {
  const skipMissing = (error: unknown) => {
    if (error instanceof ContactNotFoundError) return [];
    throw error;
  };
  return (
    await Promise.all(ids.map((id) => book.read(id).catch(skipMissing)))
  ).flat();
}

/** Android keeps a name row an account. `read` and `writeName` reach the last, and these the first. */
export interface LinkedRows {
  readFirst(id: string): Promise<NameParts>;
  writeFirst(id: string, part: NamePart, text?: string): Promise<void>;
  findIds(nameContains: string): Promise<string[]>;
  countContacts(): Promise<number>;
}

export interface AddressBook {
  getAccess(): Promise<ContactsAccess>;
  requestAccess(): Promise<ContactsAccess>;
  /** Widens iOS limited access. */
  shareMore(): Promise<void>;
  /** The picked contact's id, or null if cancelled. */
  pick(): Promise<string | null>;
  list(): Promise<ContactSummary[]>;
  listCards(nameContains?: string): Promise<ContactCard[]>;
  read(id: string): Promise<ContactCard>;
  /** Whether it holds anything besides name parts and numbers. */
  hasOtherFields(id: string): Promise<boolean>;
  /** May change nothing and still resolve, so read back. */
  writeName(id: string, parts: NameParts): Promise<void>;
  /** Gives the id of the contact that now holds this name and number. */
  add(name: string, number: string): Promise<string>;
  /** Takes every linked row with it. */
  remove(id: string): Promise<void>;
  readonly linkedRows?: LinkedRows;
}
