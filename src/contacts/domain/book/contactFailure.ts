import { ContactNotFoundError, type AddressBook } from './addressBook';

export type ContactFailure =
  | 'missing'
  | 'notShared'
  | 'denied'
  | 'changed'
  | 'notRecorded'
  | 'refused'
  | 'readOnly'
  | 'unconfirmed';

export type WriteOutcome = 'saved' | ContactFailure;

const LASTING_FAILURES: readonly ContactFailure[] = [
  'missing',
  'changed',
  'readOnly',
];

export function canRetry(failure: ContactFailure): boolean {
  return !LASTING_FAILURES.includes(failure);
}

/** iOS reports missing access as a missing contact, so only the permission tells them apart. */
export async function explainError(
  book: AddressBook,
  error: unknown,
): Promise<ContactFailure> {
  const access = await book.getAccess().catch(() => null);
  if (access === 'denied') return 'denied';
  if (access === null || !(error instanceof ContactNotFoundError))
    return 'refused';
  return access === 'limited' ? 'notShared' : 'missing';
}
