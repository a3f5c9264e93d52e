// A stand-in for expo-contacts as it behaves on iOS: one name a contact, and access that can be limited.
// It has none of the calls that reach Android's rows.
import { nameOf, partsOf } from './androidContacts';

export const phone = {
  /** By id: { rows: [name parts], phones, and any further field } */
  people: new Map(),
  access: 'all',
  beforeWrite() {},
  afterWrite() {},
};

let lastId = 0;

function refuse() {
  throw Object.assign(new Error('Not found'), {
    code: phone.code ?? 'ERR_CONTACT_NOT_FOUND',
  });
}

const people = () => (phone.access === 'none' ? refuse() : phone.people);
const find = (id) => people().get(id) ?? refuse();

async function write(change) {
  await phone.beforeWrite();
  change();
  await phone.afterWrite();
}

/** Of the further fields, only those that were asked for. */
function detailsOf(id, fields) {
  const {
    rows: [row],
    phones = [],
    ...further
  } = find(id);
  const isAskedFor = ([key]) =>
    fields.includes(key.replace(/[A-Z]/g, '_$&').toUpperCase());
  return {
    ...Object.fromEntries(Object.entries(further).filter(isAskedFor)),
    ...partsOf(row),
    id,
    fullName: nameOf(row) || further.company,
    phones: phones.map((number) => ({ id: `${id} ${number}`, number })),
  };
}

export class Contact {
  static presentPicker = async () => new Contact(phone.picked);
  static presentAccessPicker = async () => [];
  static getAllDetails = async (fields) =>
    [...people().keys()].map((id) => detailsOf(id, fields));

  static async create({ givenName, phones }) {
    const id = `added-${++lastId}`;
    await write(() =>
      people().set(id, {
        rows: [{ givenName }],
        phones: phones.map(({ number }) => number),
      }),
    );
    return new Contact(id);
  }

  constructor(id) {
    this.id = id;
  }
  async getDetails(fields) {
    return detailsOf(this.id, fields);
  }
  patch(fields) {
    return write(() => {
      const [row] = find(this.id).rows;
      if (!row.readOnly) Object.assign(row, fields);
    });
  }
  delete() {
    return write(() => people().delete(this.id));
  }
}

export const ContactField = new Proxy({}, { get: (_, field) => field });

export const getPermissionsAsync = async () => ({
  granted: phone.access !== 'none',
  accessPrivileges: phone.access,
});
export const requestPermissionsAsync = getPermissionsAsync;

/** A name is a given name, or name parts with `phones` and a `company`. Ids count from 0. */
export function resetPhone(names, access = 'all') {
  const entries = names.map((name, id) => {
    const { phones, company, ...row } =
      typeof name === 'string' ? { givenName: name } : name;
    return [`${id}`, { rows: [row], phones, company }];
  });
  Object.assign(phone, {
    access,
    code: null,
    picked: '0',
    people: new Map(entries),
    beforeWrite() {},
    afterWrite() {},
  });
}
