import { cleanText } from '@/lib/domain/cleanText';
import {
  NAME_PARTS,
  type NamePart,
  type NameParts,
  type StoredName,
} from './storedName';

export type ContactsAccess = 'granted' | 'limited' | 'denied';

export interface ContactSummary {
  id: string;
  /** As the system composes it, then cleaned. */
  displayName: string;
  /** False where the display name is only a company or a number. */
  hasNameParts: boolean;
}

export interface ContactWithPhones extends ContactSummary {
  phones: string[];
}

export function summarize(
  id: string,
  fullName: string,
  parts: Partial<Record<NamePart, string | null>>,
): ContactSummary {
  return {
    id,
    displayName: cleanText(fullName),
    hasNameParts: NAME_PARTS.some((part) => parts[part]?.trim()),
  };
}

/** Deleted, given a new id, or not shared with the app: the system does not say which. */
export class ContactNotFoundError extends Error {}

export interface AddressBook {
  getAccess(): Promise<ContactsAccess>;
  requestAccess(): Promise<ContactsAccess>;
  /** Widens iOS limited access. */
  shareMore(): Promise<void>;
  /** The picked contact's id, or null if cancelled. */
  pick(): Promise<string | null>;
  list(): Promise<ContactSummary[]>;
  listWithPhones(): Promise<ContactWithPhones[]>;
  add(name: string, phone: string): Promise<string>;
  readPhone(id: string): Promise<string | null>;
  readName(id: string): Promise<StoredName>;
  /** May change nothing and still resolve, so read back. */
  writeName(id: string, parts: NameParts): Promise<void>;
  /** Only for a contact whose name was read with a first row. */
  writeFirstRow?(id: string, parts: NameParts): Promise<void>;
}
