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

let afterWrite = pass;
for (const name of Object.keys(Contact.prototype).filter((name) =>
  /^(patch|set)/.test(name),
)) {
  const write = Contact.prototype[name];
  Contact.prototype[name] = function (...args) {
    return write
      .apply(this, args)
      .then((result) => afterWrite().then(() => result));
  };
}

/**
 * Runs `work` while its call number `at`, to the phone or to storage, meets a mishap:
 * it alone fails, it and all later ones fail (`outage`), it writes and then fails (`landed`), or the app is killed.
 */
export async function withMishap(mishap, at, work) {
  let calls = 0;
  const result = await new Promise((end, reject) => {
    async function strike() {
      const call = calls++;
      if (call < at) return;
      if (mishap === 'kill') await new Promise(() => end());
      if (call === at || mishap === 'outage') throw new Error('Refused');
    }
    if (mishap === 'landed') afterWrite = strike;
    // The five getters of a first row go out together, so one stands for them all.
    else
      phone.beforeCall = (name) =>
        /^get(Prefix|MiddleName|FamilyName|Suffix)/.test(name) || strike();
    work().then(end, reject);
  });
  phone.beforeCall = afterWrite = pass;
  return { result, struck: calls > at };
}
