// The real adapter, writer and stored record on either phone's stand-in, with a way to break any call.
import { Platform } from 'react-native';
import { addressBook } from '@/contacts/api';
import { toNameParts } from '@/contacts/domain/book/storedName';
import { renameContacts } from '@/contacts/domain/renameContacts';
import { undoRenames } from '@/contacts/domain/undoRenames';
import { allRecords } from '@/contacts/domain/writing/renameLog';
import { settleLog } from '@/contacts/domain/writing/settleLog';
import { renameLog } from '@/contacts/writing/storedRenames';
import { queryClient } from '@/lib/queryClient';
import * as mockAndroid from './androidContacts';

const mockIos = jest.requireActual('./fakeExpoContacts');
const mockRig = {};
/** `storage`, the `bytes` stored, the `calls` made to the phone, and its `nativeModule`. */
export const rig = mockRig;
export const android = mockAndroid.phone;
export const ios = mockIos.phone;

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: (key) => mockRig.call('getItem', () => mockRig.storage[key] ?? null),
  setItem: (key, text) =>
    mockRig.call('setItem', () => {
      mockRig.bytes += new TextEncoder().encode(key + text).length;
      mockRig.storage[key] = text;
    }),
  getAllKeys: async () => Object.keys(mockRig.storage),
  multiRemove: (keys) =>
    mockRig.call('multiRemove', () =>
      keys.forEach((key) => delete mockRig.storage[key]),
    ),
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: () => mockRig.nativeModule,
}));
jest.mock('expo-contacts', () => ({
  ContactField: jest.requireActual('./fakeExpoContacts').ContactField,
  getPermissionsAsync: () => mockRig.library.getPermissionsAsync(),
  requestPermissionsAsync: () => mockRig.library.getPermissionsAsync(),
  get Contact() {
    return mockRig.library.Contact;
  },
}));

const goThrough = async (_name, call) => call();

for (const [owner, names] of [
  [mockAndroid.ContactRows, ['query', 'apply']],
  ...[mockAndroid, mockIos].flatMap(({ Contact }) => [
    [Contact, ['getAllDetails', 'create']],
    [Contact.prototype, ['getDetails', 'patch', 'delete']],
  ]),
])
  for (const name of names) {
    const call = owner[name];
    owner[name] = function (...args) {
      rig.calls += 1;
      return rig.call(name, () => call.apply(this, args));
    };
  }

export const restart = () => queryClient.clear();

function start(platform, library) {
  Platform.OS = platform;
  const nativeModule = library.ContactRows;
  const unused = { storage: {}, bytes: 0, calls: 0, call: goThrough };
  Object.assign(rig, { ...unused, library, nativeModule });
  restart();
}

/** Each person is a list of rows. Gives their contact ids. */
export function startAndroid(...people) {
  start('android', mockAndroid);
  Object.assign(android, { rows: [], lastId: 0 });
  return people.map((rows) => android.add(...rows));
}

export function startIos(...people) {
  start('ios', mockIos);
  mockIos.resetPhone(people);
}

export const write = async (requests, groupId = 'batch') => {
  const job = { groupId, requests };
  const outcomes = await renameContacts(addressBook, renameLog, job);
  return requests.map(({ contactId, rowId }) =>
    outcomes.get(rowId ?? contactId),
  );
};

export const undo = (groupId = 'batch', key) =>
  undoRenames(addressBook, renameLog, groupId, key);

/** What History would show after a restart. */
export async function recordsAfterRestart() {
  restart();
  await settleLog(addressBook, renameLog);
  return allRecords(await renameLog.read());
}

export const statesAfterRestart = async () =>
  (await recordsAfterRestart()).map(({ state }) => state);

/** Requests that put a label before every contact's name. */
export const everyone = async (label = 'Club/') =>
  (await addressBook.list()).map(({ id, displayName }) => ({
    contactId: id,
    originalName: displayName,
    newName: label + displayName,
  }));

export const androidNames = () => android.rows.map(toNameParts);

/** Runs `work` with each call to the phone or to storage passing through `around(name, call)`. */
export async function withCalls(around, work) {
  rig.call = async (name, call) => around(name, call);
  try {
    return await work();
  } finally {
    rig.call = goThrough;
  }
}

export function refuse() {
  throw new Error('Refused');
}

/** From the first call at which `isTime(name)`, nothing reaches the phone or the disk, and then the app starts again. */
export async function killWhen(isTime, work) {
  let isDead = false;
  await withCalls(
    (name, call) => ((isDead ||= isTime(name)) ? refuse() : call()),
    work,
  );
  restart();
}
