import type { WriteOutcome } from '@/contacts/domain/book/contactFailure';
import type {
  AddRequest,
  RenameRequest,
} from '@/contacts/domain/renameContacts';
import { sectionOf } from './arrangeRows';
import type { BatchRow } from './batchRow';

type NamedRequest = (RenameRequest | AddRequest) & { inputName: string };

export function requestsOf(rows: readonly BatchRow[]): NamedRequest[] {
  return rows.flatMap<NamedRequest>((row) => {
    const { contact, phone } = row;
    const names = { inputName: row.name, newName: row.newName };
    if (contact)
      return {
        ...names,
        contactId: contact.id,
        originalName: contact.displayName,
      };
    if (!phone) return [];
    // Only a row that showed who has its number may add it again.
    const sharesNumber = !!row.candidates?.owners.length;
    return { ...names, rowId: row.id, phone: phone.text, sharesNumber };
  });
}

/** In the summary's order. */
export const RESULT_STATUSES = [
  'failed',
  'pending',
  'leftOut',
  'added',
  'renamed',
  'unchanged',
] as const;

export type ResultStatus = (typeof RESULT_STATUSES)[number];

export interface RowResult {
  row: BatchRow;
  status: ResultStatus;
  outcome?: WriteOutcome;
}

function statusOf(row: BatchRow, outcome?: WriteOutcome): ResultStatus {
  if (outcome === 'saved') return row.contact ? 'renamed' : 'added';
  if (row.isIncluded) return outcome ? 'failed' : 'pending';
  return sectionOf(row) === 'unchanged' ? 'unchanged' : 'leftOut';
}

export function resultsOf(
  rows: readonly BatchRow[],
  outcomes: ReadonlyMap<string, WriteOutcome>,
): RowResult[] {
  return rows.map((row) => {
    const outcome = outcomes.get(row.contact?.id ?? row.id);
    return { row, outcome, status: statusOf(row, outcome) };
  });
}
