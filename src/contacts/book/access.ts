import { AppState, Linking } from 'react-native';
import {
  askUser,
  withdrawQuestion,
  type Question,
} from '@/components/dialog/dialogStore';
import { showFailure } from '@/components/toast/toastStore';
import { queryClient } from '@/lib/queryClient';
import { t } from '@/strings';
import { addressBook } from '../api';
import type { ContactFailure } from '../domain/book/contactFailure';
import { contactListQuery } from './contactListQuery';

export async function openSystemSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showFailure(t.contacts.settingsFailed);
  }
}

export async function shareMoreContacts(): Promise<void> {
  await addressBook.shareMore().catch(openSystemSettings);
  await queryClient.invalidateQueries({ queryKey: contactListQuery.queryKey });
}

/** Says why a contact is out of reach, and stops saying so if access is granted meanwhile. */
async function explainAccess(problem: 'denied' | 'notShared') {
  const question: Question = {
    icon: 'people-outline',
    confirmLabel: t.contacts.openSettings,
    cancelLabel: t.contacts.notNow,
    ...(problem === 'denied'
      ? { title: t.contacts.deniedTitle, body: t.contacts.deniedBody }
      : {
          title: t.contacts.limitedTitle,
          body: t.contacts.limitedBody,
          alternatives: [
            { label: t.contacts.shareMore, onPress: shareMoreContacts },
          ],
        }),
  };
  const onReturn = AppState.addEventListener('change', async () => {
    if ((await addressBook.getAccess().catch(() => null)) === 'granted')
      withdrawQuestion(question);
  });
  const confirmed = await askUser(question);
  onReturn.remove();
  if (confirmed) await openSystemSettings();
}

/** Asks for access, and explains itself if that is refused. */
export async function ensureAccess(): Promise<boolean> {
  const allowed = (await addressBook.requestAccess()) !== 'denied';
  if (!allowed) void explainAccess('denied');
  return allowed;
}

export function reportFailure(failure: ContactFailure): void {
  if (failure === 'denied' || failure === 'notShared')
    void explainAccess(failure);
  else showFailure(t.contacts.failures[failure]);
}
