import type { ContactWithPhones } from '@/contacts/domain/book/addressBook';
import type { PhoneNumber } from '@/lib/domain/phoneNumber';
import type { NameReading } from './readName';

export interface PersonReading {
  reading: NameReading;
  /** The name that the user chose, if they have. */
  decision: string | null;
  phone: PhoneNumber | null;
  /** What the user put beside the name by Columns, which needs no look. */
  before?: string;
  after?: string;
}

/** What Convert hands to a batch. */
export interface PastedPeople {
  people: readonly PersonReading[];
  /** The names in the list that were not selected. */
  unselected?: readonly string[];
  contacts: readonly ContactWithPhones[];
  access: 'granted' | 'limited';
}

export const withColumns = (
  { before, after }: Pick<PersonReading, 'before' | 'after'>,
  name: string,
) => [before, name, after].filter(Boolean).join(' ');
