import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { hasLetter } from '@/lib/domain/cleanText';
import type { Concern } from './readName';

/** Why a batch row starts off, and why Save asks first. */
export type RenameRisk = Concern | 'noNameParts' | 'hidden' | 'clash';

/** The risks of renaming this contact, whatever its new name. */
export function contactRisks({
  displayName,
  hasNameParts,
}: ContactSummary): RenameRisk[] {
  if (!hasNameParts) return ['noNameParts'];
  return /^[#＃]/.test(displayName) ? ['hidden'] : [];
}

export function hasOnlyNumber({
  displayName,
  hasNameParts,
}: ContactSummary): boolean {
  return !hasNameParts && !hasLetter(displayName);
}
