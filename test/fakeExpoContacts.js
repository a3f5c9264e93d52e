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

export class Contact {
  static presentPicker = async () => new Contact(phone.picked);
  static presentAccessPicker = async () => [];
  static getAllDetails = async () =>
    Promise.all([...people().keys()].map((id) => new Contact(id).getDetails()));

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
  async getDetails() {
    const {
      rows: [row],
      phones = [],
      ...fields
    } = find(this.id);
    return {
      ...fields,
      ...partsOf(row),
      id: this.id,
      fullName: nameOf(row) || fields.company,
      phones: phones.map((number) => ({ id: `${this.id} ${number}`, number })),
    };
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

export const ContactField = {};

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
