import type { ContactSummary } from '@/contacts';
import type { PastedPeople } from '@/extraction/domain/reading/personReading';

export interface TickedContacts {
  contacts: readonly ContactSummary[];
  ticked: readonly ContactSummary[];
}

/** Who is in a batch, with the address book that they were found in. */
export type BatchPeople = TickedContacts | PastedPeople;
