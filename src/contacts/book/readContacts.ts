import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { addressBook } from '../api';
import {
  summarize,
  type ContactCard,
  type ContactWithPhones,
} from '../domain/book/addressBook';
import { explainAccess } from './access';

const withPhones = (card: ContactCard) => ({
  ...summarize(card),
  phones: card.phones,
});

/** False if the book cannot be read: it cannot be written either then, and the write says why. */
export const isNameTaken = (name: string) =>
  addressBook.hasName(name).catch(() => false);

/** Asks for access. Null once the user has been told what went wrong. */
export async function readContactsWithPhones(): Promise<{
  access: 'granted' | 'limited';
  contacts: ContactWithPhones[];
} | null> {
  try {
    const access = await addressBook.requestAccess();
    if (access !== 'denied')
      return {
        access,
        contacts: (await addressBook.listCards()).map(withPhones),
      };
    void explainAccess('denied');
  } catch {
    showFailure(t.contacts.readFailed);
  }
  return null;
}
