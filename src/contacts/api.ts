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
  type ContactCard,
  type ContactsAccess,
  type LinkedRows,
} from './domain/book/addressBook';
import {
  NAME_PARTS,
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
  ContactField.COMPANY,
  ContactField.DATES,
  ContactField.DEPARTMENT,
  ContactField.EMAILS,
  ContactField.EXTRA_NAMES,
  ContactField.IMAGE,
  ContactField.IS_FAVOURITE,
  ContactField.JOB_TITLE,
  ContactField.MAIDEN_NAME,
  ContactField.NICKNAME,
  ContactField.NOTE,
  ContactField.PHONETIC_FAMILY_NAME,
  ContactField.PHONETIC_GIVEN_NAME,
  ContactField.RELATIONS,
  ContactField.SOCIAL_PROFILES,
  ContactField.THUMBNAIL,
  ContactField.URL_ADDRESSES,
];
// Android rejects these.
const IOS_FIELDS = [
  ContactField.BIRTHDAY,
  ContactField.IM_ADDRESSES,
  ContactField.NON_GREGORIAN_BIRTHDAY,
];
const CARD_KEYS = ['id', 'fullName', 'phones', ...NAME_PARTS];

const SETTERS = {
  prefix: 'setPrefix',
  givenName: 'setGivenName',
  middleName: 'setMiddleName',
  familyName: 'setFamilyName',
  suffix: 'setSuffix',
} as const;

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
  phones?: { id: string; number?: string | null }[];
}

const toCard = (details: Details): ContactCard => ({
  id: details.id,
  fullName: details.fullName ?? '',
  parts: toNameParts(details),
  phones: (details.phones ?? []).map(({ id, number }) => ({
    id,
    number: number ?? '',
  })),
});

const androidRows: LinkedRows = {
  readFirst: (id) =>
    withContact(id, async (contact) => {
      const [prefix, givenName, middleName, familyName, suffix] =
        await Promise.all([
          contact.getPrefix(),
          contact.getGivenName(),
          contact.getMiddleName(),
          contact.getFamilyName(),
          contact.getSuffix(),
        ]);
      return toNameParts({ prefix, givenName, middleName, familyName, suffix });
    }),
  writeFirst: (id, part, text) =>
    withContact(
      id,
      async (contact) => void (await contact[SETTERS[part]](text || null)),
    ),
  findIds: async (name) => (await Contact.getAll({ name })).map(({ id }) => id),
  countContacts: () => Contact.getCount(),
};

export const addressBook: AddressBook = {
  getAccess: async () => toAccess(await getPermissionsAsync()),
  requestAccess: async () => toAccess(await requestPermissionsAsync()),
  shareMore: async () => void (await Contact.presentAccessPicker()),
  pick: async () => (await Contact.presentPicker())?.id ?? null,

  list: async () =>
    (await Contact.getAllDetails(NAME_FIELDS)).map(toCard).map(summarize),
  listCards: async (name) =>
    (await Contact.getAllDetails(CARD_FIELDS, name ? { name } : {})).map(
      toCard,
    ),
  read: (id) =>
    withContact(id, (contact) => contact.getDetails(CARD_FIELDS).then(toCard)),

  hasOtherFields: (id) =>
    withContact(id, async (contact) => {
      const {
        image = null,
        thumbnail = null,
        ...details
      } = await contact.getDetails(
        OTHER_FIELDS.concat(Platform.OS === 'ios' ? IOS_FIELDS : []),
      );
      // On Android the library adds an empty photo, for which both addresses are the same.
      if (image !== thumbnail) return true;
      return Object.entries(details).some(
        ([key, value]) =>
          !CARD_KEYS.includes(key) &&
          (Array.isArray(value) ? value.length > 0 : value),
      );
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

  add: async (givenName, number) =>
    (await Contact.create({ givenName, phones: [{ label: 'mobile', number }] }))
      .id,
  remove: (id) =>
    withContact(id, async (contact) => void (await contact.delete())),

  get linkedRows() {
    return Platform.OS === 'android' ? androidRows : undefined;
  },
};
