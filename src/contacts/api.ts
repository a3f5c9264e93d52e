import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Platform } from 'react-native';
import {
  ContactNotFoundError,
  summarize,
  type AddressBook,
  type ContactsAccess,
} from './domain/book/addressBook';
import { toNameParts, type NameParts } from './domain/book/storedName';

const NAME_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PREFIX,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.SUFFIX,
] as const;

const NOT_FOUND_CODES: unknown[] = [
  'ERR_CONTACT_NOT_FOUND',
  'ERR_FAILED_TO_GET_MUTABLE_CONTACT',
  'ERR_RAW_CONTACT_ID_NOT_FOUND',
];

function toAccess({
  granted,
  accessPrivileges,
}: ContactsPermissionResponse): ContactsAccess {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

async function withContact<Result>(
  id: string,
  call: (contact: Contact) => Promise<Result>,
): Promise<Result> {
  try {
    return await call(new Contact(id));
  } catch (error) {
    const code = error instanceof Object && 'code' in error && error.code;
    throw NOT_FOUND_CODES.includes(code) ? new ContactNotFoundError() : error;
  }
}

async function readFirstRow(contact: Contact): Promise<NameParts> {
  const [prefix, givenName, middleName, familyName, suffix] = await Promise.all(
    [
      contact.getPrefix(),
      contact.getGivenName(),
      contact.getMiddleName(),
      contact.getFamilyName(),
      contact.getSuffix(),
    ],
  );
  return toNameParts({ prefix, givenName, middleName, familyName, suffix });
}

export const addressBook: AddressBook = {
  getAccess: async () => toAccess(await getPermissionsAsync()),
  requestAccess: async () => toAccess(await requestPermissionsAsync()),
  shareMore: async () => void (await Contact.presentAccessPicker()),
  pick: async () => (await Contact.presentPicker())?.id ?? null,

  list: async () =>
    (await Contact.getAllDetails(NAME_FIELDS)).map((details) =>
      summarize(details.id, details.fullName ?? '', details),
    ),

  listWithPhones: async () =>
    (await Contact.getAllDetails([...NAME_FIELDS, ContactField.PHONES])).map(
      (details) => ({
        ...summarize(details.id, details.fullName ?? '', details),
        phones: details.phones.flatMap(({ number }) => number ?? []),
      }),
    ),

  add: async (givenName, number) =>
    (await Contact.create({ givenName, phones: [{ number }] })).id,

  readPhone: (id) =>
    withContact(
      id,
      async (contact) => (await contact.getPhones())[0]?.number ?? null,
    ),

  readName: (id) =>
    withContact(id, async (contact) => {
      const details = await contact.getDetails(NAME_FIELDS);
      return {
        fullName: details.fullName ?? '',
        parts: toNameParts(details),
        firstRow:
          Platform.OS === 'android' ? await readFirstRow(contact) : null,
      };
    }),

  // All five keys every time: an omitted part is left as it was, and only null clears one.
  writeName: (id, parts) =>
    withContact(id, (contact) =>
      contact.patch({
        prefix: parts.prefix || null,
        givenName: parts.givenName || null,
        middleName: parts.middleName || null,
        familyName: parts.familyName || null,
        suffix: parts.suffix || null,
      }),
    ),

  // Given name first, so a kill in between does not leave a renamed row without a name.
  writeFirstRow: (id, parts) =>
    withContact(id, async (contact) => {
      await contact.setGivenName(parts.givenName || null);
      await contact.setFamilyName(parts.familyName || null);
      await contact.setMiddleName(parts.middleName || null);
      await contact.setPrefix(parts.prefix || null);
      await contact.setSuffix(parts.suffix || null);
    }),
};
