import { formatName } from '@/categories/domain/formatName';
import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { extractName } from '@/extraction/domain/extractName';

export const MAX_BATCH_SIZE = 200;

export function isInFormat(
  { displayName }: ContactSummary,
  template: string,
  { current, former }: KnownTemplates,
): boolean {
  const { name } = extractName(displayName, current, 'contact', former);
  return formatName(template, name) === displayName;
}

/** Adds contacts until the batch is full, those that can wait last. */
export function addToSelection(
  selected: ReadonlySet<string>,
  contacts: readonly ContactSummary[],
  canWait: (contact: ContactSummary) => boolean,
) {
  const added = contacts.filter(({ id }) => !selected.has(id));
  const next = new Set(selected);
  for (const contact of added)
    if (next.size < MAX_BATCH_SIZE && !canWait(contact)) next.add(contact.id);
  for (const { id } of added) if (next.size < MAX_BATCH_SIZE) next.add(id);
  return {
    selected: next,
    hitLimit: selected.size + added.length > MAX_BATCH_SIZE,
  };
}
