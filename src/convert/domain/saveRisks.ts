import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import {
  contactRisks,
  type RenameRisk,
} from '@/extraction/domain/reading/contactRisks';
import type { ConvertedPerson } from './convertDraft';

/** Why Save must ask first: the reasons for which a batch row would start off. */
export function saveRisks(
  contact: ContactSummary,
  { concern, result }: ConvertedPerson,
  book: readonly ContactSummary[],
): RenameRisk[] {
  const risks = [...(concern ? [concern] : []), ...contactRisks(contact)];
  return book.some(({ displayName }) => displayName === result)
    ? [...risks, 'clash']
    : risks;
}
