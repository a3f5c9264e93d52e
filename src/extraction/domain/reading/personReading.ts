import type { ContactWithPhones } from '@/contacts/domain/book/addressBook';
import type { PhoneNumber } from '@/lib/domain/phoneNumber';
import type { Decision } from './decision';
import type { NameReading } from './nameReading';

export interface PersonReading {
  reading: NameReading;
  decision: Decision | null;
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
