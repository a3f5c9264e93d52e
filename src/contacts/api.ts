import { requireOptionalNativeModule } from 'expo';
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
  NeedsAppError,
  summarize,
  type AddressBook,
  type ContactCard,
  type ContactsAccess,
} from './domain/book/addressBook';
import { androidRows, type ContactRows } from './domain/book/androidRows';
import { oneRowEach } from './domain/book/oneRowEach';
import {
  NAME_PARTS,
  showsAs,
  toNameParts,
  type NamePart,
} from './domain/book/storedName';

const NAME_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PREFIX,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.SUFFIX,
] as const;

const CARD_FIELDS = [...NAME_FIELDS, ContactField.PHONES] as const;

// The library leaves out a note that iOS will not give.
const OTHER_FIELDS = [
  ContactField.ADDRESSES,
  ContactField.BIRTHDAY,
  ContactField.COMPANY,
  ContactField.DATES,
  ContactField.DEPARTMENT,
  ContactField.EMAILS,
  ContactField.EXTRA_NAMES,
  ContactField.IM_ADDRESSES,
  ContactField.IMAGE,
  ContactField.IS_FAVOURITE,
  ContactField.JOB_TITLE,
  ContactField.MAIDEN_NAME,
  ContactField.NICKNAME,
  ContactField.NON_GREGORIAN_BIRTHDAY,
  ContactField.NOTE,
  ContactField.PHONETIC_COMPANY_NAME,
  ContactField.PHONETIC_FAMILY_NAME,
  ContactField.PHONETIC_GIVEN_NAME,
  ContactField.PHONETIC_MIDDLE_NAME,
  ContactField.RELATIONS,
  ContactField.SOCIAL_PROFILES,
  ContactField.THUMBNAIL,
  ContactField.URL_ADDRESSES,
];
const CARD_KEYS = ['id', 'fullName', 'phones', ...NAME_PARTS];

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

interface Details extends Partial<
  Record<NamePart | 'fullName', string | null>
> {
  id: string;
  phones?: { number?: string | null }[];
}

const toCard = (details: Details): ContactCard => ({
  id: details.id,
  fullName: details.fullName ?? '',
  parts: toNameParts(details),
  phones: (details.phones ?? []).map(({ number }) => number ?? ''),
});

const getAccess = async () => toAccess(await getPermissionsAsync());

const read = (id: string) =>
  withContact(id, (contact) => contact.getDetails(CARD_FIELDS).then(toCard));

const create = async (givenName: string, number: string) =>
  (await Contact.create({ givenName, phones: [{ label: 'mobile', number }] }))
    .id;

const iosRows = oneRowEach({
  getAccess,
  read,
  add: create,
  // All five keys every time: an omitted part is left as it was, and only null clears one.
  rename: (id, parts) =>
    withContact(id, (contact) =>
      contact.patch({
        prefix: parts.prefix || null,
        givenName: parts.givenName || null,
        middleName: parts.middleName || null,
        familyName: parts.familyName || null,
        suffix: parts.suffix || null,
      }),
    ),
  hasOtherFields: (id) =>
    withContact(id, async (contact) =>
      Object.entries(await contact.getDetails(OTHER_FIELDS)).some(
        ([key, value]) =>
          !CARD_KEYS.includes(key) &&
          (Array.isArray(value) ? value.length > 0 : value),
      ),
    ),
  remove: (id) =>
    withContact(id, async (contact) => void (await contact.delete())),
});

export const addressBook: AddressBook = {
  getAccess,
  requestAccess: async () => toAccess(await requestPermissionsAsync()),
  shareMore: async () => void (await Contact.presentAccessPicker()),
  pick: async () => (await Contact.presentPicker())?.id ?? null,
  list: async () =>
    (await Contact.getAllDetails(NAME_FIELDS)).map(toCard).map(summarize),
  listCards: async () => (await Contact.getAllDetails(CARD_FIELDS)).map(toCard),
  hasName: async (name) =>
    (await Contact.getAllDetails(NAME_FIELDS, { name })).some((details) =>
      showsAs(toCard(details), name),
    ),
  read,

  rows() {
    if (Platform.OS !== 'android') return iosRows;
    const native = requireOptionalNativeModule<ContactRows>('ContactRows');
    if (!native) throw new NeedsAppError();
    return androidRows(native, create);
  },
};
