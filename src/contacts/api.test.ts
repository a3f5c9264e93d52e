import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { fullNameOf, partsOf, phone } from '../../test/fakeExpoContacts';
import { addressBook } from './api';
import { renameContacts } from './domain/renameContacts';
import { undoRenames } from './domain/undoRenames';

const KIM = { familyName: '김', givenName: '하린' };
const NORA = {
  prefix: 'Dr.',
  givenName: 'Nora',
  middleName: 'Jane',
  familyName: 'Pike',
};

function setUp(people) {
  Platform.OS = 'android';
  const copies = JSON.parse(JSON.stringify(people));
  Object.assign(phone, {
    people: new Map(copies.map((person, id) => [`${id}`, person])),
    access: 'all',
    code: null,
    beforeWrite() {},
  });
  let stored = { renames: [] };
  const log = {
    read: async () => stored,
    async update(change) {
      await phone.beforeWrite();
      stored = change(stored);
    },
  };
  const requests = people.map((person, id) => ({
    contactId: `${id}`,
    originalName: fullNameOf(person),
    newName: `밴드부/${fullNameOf(person)}`,
  }));
  return {
    copies,
    log,
    rename: async () => [
      ...(
        await renameContacts(addressBook, log, { groupId: 'g', requests })
      ).values(),
    ],
    undo: () => undoRenames(addressBook, log, 'g'),
  };
}
const rowsOf = ({ rows }) =>
  (rows.length > 0 ? rows : [{}]).map((row) => partsOf(row));

test.each([
  ['밴드부/김하린', { rows: [KIM] }],
  [
    '밴드부/Dr. Nora Jane Pike',
    { rows: [NORA], company: 'Daon', phones: ['1', '2'] },
  ],
  ['밴드부/김하린', { rows: [KIM, { ...NORA, readOnly: true }] }],
  ['밴드부/Daon', { rows: [], company: 'Daon' }],
])(
  'renames to %s, touches nothing else, and Undo restores every part',
  async (name, person) => {
    const { copies, rename, undo } = setUp([person]);
    expect(await rename()).toEqual(['saved']);
    expect(fullNameOf(copies[0])).toBe(name);
    expect({ ...copies[0], rows: null }).toEqual({ ...person, rows: null });
    expect(await undo()).toMatchObject({ restored: 1 });
    expect(rowsOf(copies[0])).toEqual(rowsOf(person));
  },
);

test('a contact shown by a read-only row fails and is unchanged', async () => {
  const person = { rows: [{ ...KIM, readOnly: true }, NORA] };
  const { copies, rename } = setUp([person]);
  expect(await rename()).toEqual(['readOnly']);
  expect(rowsOf(copies[0])).toEqual(rowsOf(person));
});

test('an id that changes is unconfirmed and keeps its record', async () => {
  const { log, rename } = setUp([{ rows: [KIM], nextId: 'merged' }]);
  expect(await rename()).toEqual(['unconfirmed']);
  expect((await log.read()).renames).toHaveLength(1);
});

test.each([
  ['all', 'ERR_CONTACT_NOT_FOUND', 'missing'],
  ['all', 'ERR_FAILED_TO_GET_MUTABLE_CONTACT', 'missing'],
  ['all', 'ERR_RAW_CONTACT_ID_NOT_FOUND', 'missing'],
  ['all', 'ERR_OTHER', 'refused'],
  ['limited', 'ERR_CONTACT_NOT_FOUND', 'notShared'],
  ['none', 'ERR_CONTACT_NOT_FOUND', 'denied'],
])('with access %s, %s is %s', async (access, code, outcome) => {
  const { rename } = setUp([{ rows: [KIM] }]);
  Object.assign(phone, { access, code, people: new Map() });
  expect(await rename()).toEqual([outcome]);
});

test('whatever happens at any write, Undo restores everyone whom nobody else touched', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          rows: fc.array(fc.constantFrom(KIM, NORA), {
            minLength: 1,
            maxLength: 2,
          }),
        }),
        { minLength: 1, maxLength: 4 },
      ),
      fc.nat(20),
      fc.constantFrom('kill', 'fail', 'edit', 'delete'),
      async (people, at, mishap) => {
        const { copies, rename, undo } = setUp(people);
        let writes = 0;
        let touched = null;
        await new Promise((end) => {
          phone.beforeWrite = () => {
            if (writes++ !== at) return;
            if (mishap === 'fail') throw new Error('Refused');
            if (mishap === 'kill') return new Promise(() => end());
            touched = copies.at(-1);
            if (mishap === 'edit') touched.rows.at(-1).givenName = 'Edited';
            else phone.people.delete(`${copies.length - 1}`);
          };
          rename().then(end);
        });
        phone.beforeWrite = () => {};
        await undo();
        const untouched = (_, index) => copies[index] !== touched;
        expect(copies.filter(untouched).map(rowsOf)).toEqual(
          people.filter(untouched).map(rowsOf),
        );
      },
    ),
    { seed: 1, numRuns: 400 },
  ));
