import type { ContactWithPhones } from '@/contacts/domain/book/addressBook';
import type { PhoneNumber } from '@/lib/domain/phoneNumber';
import type { Decision } from './decision';
import type { NameReading } from './nameReading';

export interface PersonReading {
  reading: NameReading;
  decision: Decision | null;
  phone: PhoneNumber | null;
}

/** What Convert hands to a batch. */
export interface PastedPeople {
  people: readonly PersonReading[];
  contacts: readonly ContactWithPhones[];
  access: 'granted' | 'limited';
}
