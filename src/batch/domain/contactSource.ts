import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { isWorthAsking } from '@/extraction/domain/aiRules';
import { contactRisks } from '@/extraction/domain/reading/contactRisks';
import { readContactName } from '@/extraction/domain/reading/readName';
import type { RowSource } from './batchRow';

/** The row of a contact that was ticked in Select. */
export function contactSource(
  contact: ContactSummary,
  templates: KnownTemplates,
  hasAssistant: boolean,
): RowSource {
  const reading = readContactName(contact, templates);
  return {
    id: contact.id,
    contact,
    reading,
    present: reading,
    decision: null,
    phone: null,
    standingRisks: contactRisks(contact),
    unmatched: null,
    ai: hasAssistant && isWorthAsking(reading) ? 'asking' : 'idle',
  };
}
