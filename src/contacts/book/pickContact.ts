import { Platform } from 'react-native';
import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { ensureAccess } from './access';
import { addressBook } from '../api';
import type { ContactSummary } from '../domain/book/addressBook';
import { explainError } from '../domain/book/contactFailure';
import { toPicked } from './refreshContact';
import { reportFailure } from './reportFailure';

// iOS answers as the picker starts to close, sends no word once it has, and drops a dialog opened meanwhile.
const PICKER_CLOSING_MS = 800;

/** Null if cancelled, or once the user has been told what went wrong. */
export async function pickContact(): Promise<ContactSummary | null> {
  try {
    // The picker gives only an id, which is of no use without access.
    const id = (await ensureAccess()) ? await addressBook.pick() : null;
    return id === null ? null : toPicked(await addressBook.read(id));
  } catch (error) {
    const failure = await explainError(addressBook, error);
    if (Platform.OS === 'ios' && failure === 'notShared')
      await new Promise((closed) => setTimeout(closed, PICKER_CLOSING_MS));
    if (failure === 'refused') showFailure(t.contacts.pickFailed);
    else reportFailure(failure);
    return null;
  }
}
