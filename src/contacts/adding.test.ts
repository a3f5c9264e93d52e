// Adding on the model of Android's contacts.
import * as fc from 'fast-check';
import { Contact, partsOf, phone } from '../../test/androidContacts';
import { allParts, startAndroid, withMishap } from '../../test/androidRig';

jest.mock('expo-contacts', () =>
  jest.requireActual('../../test/androidContacts'),
);

const ARA = { rowId: 'ara', newName: 'Club/Ara Han', phone: '010-0000-0001' };
const BOMI = { rowId: 'bomi', newName: 'Club/Bomi', phone: '010-0000-0002' };
const OTHER_ARA = { ...ARA, rowId: 'other', phone: '010-0000-0003' };

const rowWith = (names) =>
  fc
    .tuple(
      fc.constantFrom(...names),
      fc.constantFrom('google', 'maker'),
      fc.constantFrom([], ['010-9999-9999'], ['+82 10-0000-0001']),
    )
    .map(([parts, account, phones]) => ({ ...parts, account, phones }));

test('whichever call fails or is the last, a retry adds nobody twice and Undo deletes no row that was there', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        bystander: rowWith([
          { givenName: 'Chan' },
          { givenName: ARA.newName },
          { givenName: 'Club/Ara', familyName: 'Han' },
          { givenName: 'club ara-han' },
        ]),
        renamed: rowWith([{ givenName: 'Ara', familyName: 'Han' }]),
        renamedTo: fc.constantFrom(ARA.newName, 'Work/Ara Han'),
        order: fc.shuffledSubarray([ARA, BOMI, OTHER_ARA, null], {
          minLength: 1,
        }),
        mishap: fc.constantFrom('kill', 'fail', 'outage'),
        step: fc.constantFrom('write', 'undo'),
      }),
      async ({ bystander, renamed, renamedTo, order, mishap, step }) => {
        for (let at = 0, struck = true; struck; at += 1) {
          const { ids, write, undo } = startAndroid([bystander], [renamed]);
          const [oldRows, oldParts] = [[...phone.rows], allParts()];
          const rename = {
            contactId: ids[1],
            originalName: 'Ara Han',
            newName: renamedTo,
          };
          const apply = () => write(order.map((request) => request ?? rename));

          if (step === 'write')
            ({ struck } = await withMishap(mishap, at, apply));
          const outcomes = await apply();
          for (const added of order.filter(Boolean))
            expect(outcomes[added.rowId]).toBe('saved');
          expect(
            phone.rows
              .slice(2)
              .map(({ phones }) => phones[0].number)
              .sort(),
          ).toEqual(
            order
              .filter(Boolean)
              .map((added) => added.phone)
              .sort(),
          );

          if (step === 'undo')
            ({ struck } = await withMishap(mishap, at, undo));
          await undo();
          expect(oldRows.every((row) => phone.rows.includes(row))).toBe(true);
          // Three people joined under one name can be told apart only if each has a number.
          if (
            renamedTo === ARA.newName &&
            bystander.givenName !== 'Chan' &&
            oldRows.some(({ phones }) => phones.length === 0)
          )
            continue;
          expect(oldRows.map(partsOf)).toEqual(oldParts);
          const couldJoin =
            bystander.givenName !== 'Chan' || renamedTo === ARA.newName;
          expect(
            phone.rows
              .slice(2)
              .filter(
                ({ givenName }) => !couldJoin || givenName !== ARA.newName,
              ),
          ).toEqual([]);
        }
      },
    ),
    { seed: 1, numRuns: 100 },
  ));

test('Undo removes what a killed batch added, with no retry first', async () => {
  for (let at = 0, struck = true; struck; at += 1) {
    const { write, undo } = startAndroid();
    ({ struck } = await withMishap('kill', at, () =>
      write([ARA, OTHER_ARA, BOMI]),
    ));
    const removed = phone.rows.length;
    expect(await undo()).toMatchObject({ removed, leftAlone: [] });
    expect(phone.rows).toEqual([]);
  }
});

test.each([
  ['gained', () => (phone.rows[0].company = 'Daon')],
  ['gained', () => phone.rows[0].emails.push('ara@example.com')],
  [
    'joined',
    () => Contact.create({ givenName: ARA.newName, account: 'maker' }),
  ],
])('Undo keeps and lists a contact that has %s', async (reason, change) => {
  const { write, undo } = startAndroid();
  await write([ARA, BOMI]);
  await change();
  expect(await undo()).toMatchObject({
    removed: 1,
    leftAlone: [{ oldName: ARA.newName, reason }],
  });
  expect(phone.rows[0].givenName).toBe(ARA.newName);
});

test('Undo spares a namesake who holds nothing but the name, wherever the app was killed', async () => {
  for (let at = 0, struck = true; struck; at += 1) {
    const { write, undo } = startAndroid([
      { givenName: ARA.newName, account: 'maker' },
    ]);
    const [namesake] = phone.rows;
    ({ struck } = await withMishap('kill', at, () => write([ARA])));
    await undo();
    expect(phone.rows).toContain(namesake);
  }
});

test('Undo does not take a renamed contact for one that the batch never got to add', async () => {
  for (let at = 0, struck = true; struck; at += 1) {
    const { ids, write, undo } = startAndroid([
      { givenName: 'Ara', phones: [ARA.phone] },
    ]);
    const [renamed] = phone.rows;
    const rename = {
      contactId: ids[0],
      originalName: 'Ara',
      newName: ARA.newName,
    };
    ({ struck } = await withMishap('kill', at, () => write([rename, ARA])));
    await undo();
    expect(phone.rows).toContain(renamed);
    expect(renamed.givenName).toBe('Ara');
  }
});
