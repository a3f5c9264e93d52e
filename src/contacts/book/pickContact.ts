import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { ensureAccess } from './access';
import { addressBook } from '../api';
import { summarize, type ContactSummary } from '../domain/book/addressBook';
import { explainError } from '../domain/book/contactFailure';
import { reportFailure } from './reportFailure';

/** Null if cancelled, or once the user has been told what went wrong. */
export async function pickContact(): Promise<ContactSummary | null> {
  try {
    // The picker gives only an id, which is of no use without access.
    const id = (await ensureAccess()) ? await addressBook.pick() : null;
    if (id === null) return null;
    const { fullName, parts } = await addressBook.readName(id);
    return summarize(id, fullName, parts);
  } catch (error) {
    const failure = await explainError(addressBook, error);
    if (failure === 'refused') showFailure(t.contacts.pickFailed);
    else reportFailure(failure);
    return null;
  }
}
