import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { hasSeparator } from './aiRules';
import type { AssistantAnswer } from './createNameAssistant';
import { extractName, type Extraction } from './extractName';
import { suggestName } from './suggestName';

/** What is known so far about the person's name inside a contact's stored name. */
export interface NameReading extends Extraction {
  /** A bare name to offer. It is never used until it is tapped. */
  offer: string | null;
  awaitsAi: boolean;
  cloudUnavailable: boolean;
}

export function readContactName(
  contact: ContactSummary,
  templates: readonly string[],
  hasAssistant: boolean,
): NameReading {
  const extraction = extractName(contact.displayName, templates, 'contact');
  // With no name parts the text is a company or a phone number, which is no model's business.
  const unmatched = extraction.method === 'none' && contact.hasNameParts;
  return {
    ...extraction,
    offer: unmatched ? suggestName(extraction.name) : null,
    awaitsAi: unmatched && hasAssistant && hasSeparator(extraction.name),
    cloudUnavailable: false,
  };
}

export function withAnswer(
  reading: NameReading,
  { extraction, cloudUnavailable }: AssistantAnswer,
): NameReading {
  const shortened = extraction !== null && extraction.name !== reading.name;
  return {
    ...reading,
    ...extraction,
    offer: shortened ? null : reading.offer,
    awaitsAi: false,
    cloudUnavailable,
  };
}

export function withOfferTaken(reading: NameReading): NameReading {
  return {
    ...reading,
    name: reading.offer ?? reading.name,
    offer: null,
    awaitsAi: false,
  };
}

export function withoutWaiting(reading: NameReading): NameReading {
  return reading.awaitsAi ? { ...reading, awaitsAi: false } : reading;
}
