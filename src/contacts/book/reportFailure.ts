import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { explainAccess } from './access';
import type { ContactFailure } from '../domain/book/contactFailure';

export function reportFailure(failure: ContactFailure): void {
  if (failure === 'denied' || failure === 'notShared')
    void explainAccess(failure);
  else showFailure(t.contacts.failures[failure]);
}
