// The real adapter and routine on the model of Android's contacts, with a way to break any call.
// A test that uses it first mocks expo-contacts with androidContacts.js.
import { Platform } from 'react-native';
import { addressBook } from '@/contacts/api';
import { renameContacts } from '@/contacts/domain/renameContacts';
import { undoRenames } from '@/contacts/domain/undoRenames';
import { Contact, partsOf, phone } from './androidContacts';
import { createJsonLog } from './jsonLog';

const pass = async () => {};

/** Each person is a list of rows. */
export function startAndroid(...people) {
  Platform.OS = 'android';
  Object.assign(phone, { rows: [], lastId: 0, beforeCall: pass });
  const ids = people.map((rows) => phone.add(...rows));
  const log = createJsonLog(() => phone.beforeCall('store'));
  return {
    ids,
    log,
    write: async (requests, groupId = 'batch') =>
      Object.fromEntries(
        await renameContacts(addressBook, log, { groupId, requests }),
      ),
    undo: (groupId = 'batch') => undoRenames(addressBook, log, groupId),
  };
}

export const shownName = (contactId) => new Contact(contactId).getFullName();
export const allParts = () => phone.rows.map(partsOf);

/** Runs `work` while its call number `at`, to the phone or to storage, fails or kills the app. */
export async function withMishap(mishap, at, work) {
  let calls = 0;
  const result = await new Promise((end, reject) => {
    phone.beforeCall = async () => {
      const call = calls++;
      if (mishap === 'fail' && call === at) throw new Error('Refused');
      if (mishap === 'outage' && call >= at) throw new Error('Refused');
      if (mishap === 'kill' && call >= at) await new Promise(() => end());
    };
    work().then(end, reject);
  });
  phone.beforeCall = pass;
  return { result, struck: calls > at };
}
