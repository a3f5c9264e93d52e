import {
  ContactNotFoundError,
  NeedsAppError,
  type AddressBook,
} from './addressBook';

export type ContactFailure =
  | 'missing'
  | 'notShared'
  | 'denied'
  | 'needsApp'
  | 'changed'
  | 'alreadyThere'
  | 'notRecorded'
  | 'refused'
  | 'readOnly'
  | 'unconfirmed';

export type WriteOutcome = 'saved' | ContactFailure;

/** False where the same request would only fail in the same way. */
export function canRetry(failure: ContactFailure): boolean {
  return ![
    'missing',
    'needsApp',
    'changed',
    'alreadyThere',
    'readOnly',
  ].includes(failure);
}

export const isAccessOff = async (book: AddressBook) =>
  (await book.getAccess().catch(() => null)) === 'denied';

/** iOS reports missing access as a missing contact, so only the permission tells them apart. */
export async function explainError(
  book: AddressBook,
  error: unknown,
): Promise<ContactFailure> {
  if (error instanceof NeedsAppError) return 'needsApp';
  const access = await book.getAccess().catch(() => null);
  if (access === 'denied') return 'denied';
  if (access === null || !(error instanceof ContactNotFoundError))
    return 'refused';
  return access === 'limited' ? 'notShared' : 'missing';
}
