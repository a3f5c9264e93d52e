import type {
  AddRequest,
  RenameRequest,
} from '@/contacts/domain/renameContacts';
import type { BatchRow } from './batchRow';

type NamedRequest = (RenameRequest | AddRequest) & { inputName: string };

export function requestsOf(rows: readonly BatchRow[]): NamedRequest[] {
  return rows.flatMap<NamedRequest>(({ id, contact, phone, name, newName }) => {
    const names = { inputName: name, newName };
    if (contact)
      return { ...names, contactId: id, originalName: contact.displayName };
    return phone ? { ...names, rowId: id, phone: phone.text } : [];
  });
}
