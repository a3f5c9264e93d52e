import { groupInto } from '@/lib/domain/groupInto';
import { digitsOf } from '@/lib/domain/phoneNumber';
import { ContactNotFoundError, type Row, type Rows } from './addressBook';
import {
  composeFullName,
  spells,
  toNameParts,
  type StoredName,
} from './storedName';

type Table = 'data' | 'raw_contacts';
type Where = Record<string, string>;
type Line = Record<string, string | null>;

interface LineChange {
  action: 'update' | 'delete' | 'insert';
  table: Table;
  where?: Where;
  values?: Line;
}

/** The native module in modules/contact-rows. */
export interface ContactRows {
  query(table: Table, columns: string[], where: Where): Promise<Line[]>;
  /** One transaction, in which each update or delete must match exactly one line. */
  apply(changes: LineChange[]): Promise<void>;
}

interface AndroidRow extends Row {
  version: string;
  aggregationMode: string;
  nameLine?: Line;
}

const NAME = 'vnd.android.cursor.item/name';
const PHONE = 'vnd.android.cursor.item/phone_v2';
const GROUP = 'vnd.android.cursor.item/group_membership';

const DATA_COLUMNS = Array.from({ length: 15 }, (_, i) => `data${i + 1}`);
const NAME_COLUMNS = ['raw_contact_id', 'contact_id', ...DATA_COLUMNS];
const ROW_COLUMNS = ['_id', 'contact_id', 'version', 'aggregation_mode'];

const REGROUPED = 'A row changed contacts while it was read';

const hasPhoneticName = (line: Line = {}) =>
  !!(line.data7 || line.data8 || line.data9);

function nameIn(line: Line = {}): StoredName {
  const parts = toNameParts({
    givenName: line.data2,
    familyName: line.data3,
    prefix: line.data4,
    middleName: line.data5,
    suffix: line.data6,
  });
  const whole = line.data1;
  return whole && whole !== composeFullName(parts)
    ? { ...parts, whole }
    : parts;
}

function nameChange(
  { id, nameLine }: AndroidRow,
  name: StoredName,
): LineChange {
  // A sync replaces the line, so its own id would not find it.
  const where = { raw_contact_id: id, mimetype: NAME };
  const values = {
    data1: name.whole || composeFullName(name) || null,
    data2: name.givenName || null,
    data3: name.familyName || null,
    data4: name.prefix || null,
    data5: name.middleName || null,
    data6: name.suffix || null,
  };
  if (!nameLine)
    return { action: 'insert', table: 'data', values: { ...where, ...values } };
  return values.data1 || hasPhoneticName(nameLine)
    ? { action: 'update', table: 'data', where, values }
    : { action: 'delete', table: 'data', where };
}

/** Matches nothing, and so fails the transaction, once the row has changed. */
const asRead = ({ id, version }: AndroidRow) => ({ _id: id, version });

const SUSPENDED = '2';
const setAggregation = (where: Where, mode: string): LineChange => ({
  action: 'update',
  table: 'raw_contacts',
  where,
  values: { aggregation_mode: mode },
});

/** `create` adds a contact, and gives the id of the contact that its row joined. */
export function androidRows(
  native: ContactRows,
  create: (name: string, number: string) => Promise<string>,
): Rows<AndroidRow> {
  async function readRows(where: Where): Promise<AndroidRow[]> {
    // Versions come first, so that no name is older than its version.
    const writable = await native.query('raw_contacts', ROW_COLUMNS, {
      ...where,
      deleted: '0',
      raw_contact_is_read_only: '0',
    });
    const ofNames = { ...where, mimetype: NAME };
    const names = await native.query('data', NAME_COLUMNS, ofNames);
    const locked = await native.query('data', ['raw_contact_id'], {
      ...ofNames,
      is_read_only: '1',
    });

    const rowLines = new Map(writable.map((line) => [line._id, line]));
    const nameLines = new Map(names.map((line) => [line.raw_contact_id, line]));
    // A sync can move a row to another contact between two queries, and it would pass for nameless.
    if (where.contact_id && writable.some(({ _id }) => !nameLines.has(_id))) {
      const now = await native.query('raw_contacts', ['_id'], where);
      const hasLeft = (row: Line) => now.every(({ _id }) => _id !== row._id);
      if (writable.some(hasLeft)) throw new Error(REGROUPED);
    }
    const lockedIds = new Set(locked.map((line) => line.raw_contact_id));
    return [...new Set([...rowLines.keys(), ...nameLines.keys()])].map((id) => {
      const [rowLine, nameLine] = [rowLines.get(id), nameLines.get(id)];
      return {
        id: id ?? '',
        contactId: (rowLine ?? nameLine)?.contact_id ?? '',
        name: nameIn(nameLine),
        isWritable: !!rowLine && !lockedIds.has(id),
        version: rowLine?.version ?? '',
        aggregationMode: rowLine?.aggregation_mode ?? '',
        nameLine,
      };
    });
  }
  const ofContact = (id: string) => readRows({ contact_id: id });

  return {
    ofContact,

    async find(ids) {
      // Most rows are still in one contact, which is then read once.
      const seen: AndroidRow[] = [];
      for (const _id of ids) {
        if (seen.some(({ id }) => id === _id)) continue;
        const [line] = await native.query('raw_contacts', ['contact_id'], {
          _id,
          deleted: '0',
        });
        if (!line?.contact_id) continue;
        seen.push(...(await ofContact(line.contact_id)));
        if (!seen.some(({ id }) => id === _id)) throw new Error(REGROUPED);
      }
      return ids.flatMap((id) => seen.find((row) => row.id === id) ?? []);
    },

    // While a row is suspended, its new name regroups nothing.
    rename: (edits) =>
      native.apply(
        edits.flatMap(({ row, name }) => [
          setAggregation(asRead(row), SUSPENDED),
          nameChange(row, name),
          setAggregation({ _id: row.id }, row.aggregationMode),
        ]),
      ),

    async add(name, number) {
      const contactId = await create(name, number);
      // Only now is the app's row known to be the newest, so one failure must not lose it.
      const rows = await ofContact(contactId).catch(() => ofContact(contactId));
      const [newest] = rows.sort((a, b) => Number(b.id) - Number(a.id));
      if (!newest || !spells(newest.name, name))
        throw new ContactNotFoundError();
      return newest.id;
    },

    async holdsOnly({ id, nameLine }, number) {
      const lines = await native.query(
        'data',
        ['mimetype', 'starred', ...DATA_COLUMNS],
        { raw_contact_id: id },
      );
      // A new row comes with empty lines for a company, a note and a photo.
      const filled = lines.filter((line) =>
        DATA_COLUMNS.some((column) => line[column]),
      );
      const isAsAdded = ({ mimetype, data1 }: Line) =>
        mimetype === PHONE
          ? digitsOf(data1 ?? '') === digitsOf(number)
          : // Android puts a new row in its account's default group.
            mimetype === NAME || mimetype === GROUP;
      return (
        filled.every((line) => isAsAdded(line) && line.starred !== '1') &&
        new Set(filled.map((line) => line.mimetype)).size === filled.length &&
        !hasPhoneticName(nameLine)
      );
    },

    remove: (row) =>
      native.apply([
        { action: 'delete', table: 'raw_contacts', where: asRead(row) },
      ]),

    async contactByRow() {
      const all = await native.query('raw_contacts', ['_id', 'contact_id'], {});
      return new Map(all.map((row) => [row._id ?? '', row.contact_id ?? '']));
    },

    async listAll() {
      const phones = groupInto(
        await native.query('data', ['_id', 'raw_contact_id', 'data1'], {
          mimetype: PHONE,
        }),
        (line) => line.raw_contact_id,
      );
      return (await readRows({})).map((row) => ({
        ...row,
        phones: (phones.get(row.id) ?? []).map(({ _id, data1 }) => ({
          id: _id ?? '',
          number: data1 ?? '',
        })),
      }));
    },
  };
}
