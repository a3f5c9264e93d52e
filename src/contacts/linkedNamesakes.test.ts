// Renaming beside people whom Android may join to the person.
import { nameOf, partsOf, phone } from '../../test/androidContacts';
import { allParts, startAndroid, withMishap } from '../../test/androidRig';
import {
  byHand,
  DIVIDED,
  IN_THREE,
  inAccounts,
  keepsPromises,
  keepsPromisesAtEveryCall,
  MESSENGER,
  NEW_NAME,
  NICKNAME,
  noNumber,
  NUMBER,
  request,
  setUp,
  WHOLE,
} from '../../test/linkedPerson';

jest.mock('expo-contacts', () =>
  jest.requireActual('../../test/androidContacts'),
);

describe.each([true, false])(
  'a namesake in another account (older: %s)',
  (isOlder) => {
    const beside = (parts) =>
      noNumber({ ...parts, account: 'school', isOlder });

    test.each([DIVIDED, { givenName: NEW_NAME }])(
      'named %j is never written',
      async (parts) => {
        const { rename, undo } = await setUp({
          rows: [DIVIDED, WHOLE].map(byHand).map(noNumber),
          namesake: beside(parts),
        });
        const before = allParts();
        const names = new Set();
        phone.beforeCall = async () =>
          names.add(nameOf(phone.rows.at(isOlder ? 0 : -1)));
        expect(await rename()).toBe('saved');
        await undo();
        expect([names.size, allParts()]).toEqual([1, before]);
      },
    );

    test.each(['landed', 'outage'])(
      'whom a rollback joined is spared by the retry (%s)',
      async (mishap) => {
        expect(
          await keepsPromisesAtEveryCall(
            { rows: [DIVIDED], namesake: beside(DIVIDED) },
            mishap,
            'retry',
          ),
        ).toBe('saved');
      },
    );

    test('who has to step aside is found again after a kill', async () => {
      const rows = [DIVIDED, { ...DIVIDED, ...MESSENGER }].map(byHand);
      const arrangement = {
        rows: isOlder ? rows : rows.reverse(),
        namesake: beside({ givenName: NEW_NAME }),
      };
      expect(await keepsPromisesAtEveryCall(arrangement, 'kill', 'undo')).toBe(
        'saved',
      );
    });
  },
);

const READ_ONLY = { ...DIVIDED, ...MESSENGER };
const ELSEWHERE = { ...DIVIDED, account: 'school' };
const RENAMED = { givenName: NEW_NAME, account: 'school' };
const withMessenger = (row) => ({
  ...row,
  link: 2,
  more: [
    {
      ...row,
      account: 'messenger2',
      readOnly: true,
      link: 2,
      phones: ['010-9999-9999'],
    },
  ],
});

test.each([
  [
    'two messenger users in one account',
    'saved',
    [DIVIDED, READ_ONLY].map(byHand),
    withMessenger({ ...DIVIDED, isOlder: true }),
  ],
  [
    'a namesake who would wall a row in',
    'entangled',
    [DIVIDED, READ_ONLY].map(byHand),
    withMessenger({ ...ELSEWHERE, isOlder: true }),
  ],
  [
    'a new name whose bearer would wall a row in',
    'entangled',
    [DIVIDED, READ_ONLY].map(byHand),
    withMessenger({ ...RENAMED, isOlder: true }),
  ],
  [
    'a namesake who splits',
    'entangled',
    [WHOLE, IN_THREE].map(byHand),
    { ...DIVIDED, phones: [], more: [{ ...DIVIDED, account: 'maker' }] },
  ],
  [
    'a namesake whose inner row splits off',
    'entangled',
    [byHand(DIVIDED), WHOLE, byHand(IN_THREE)],
    {
      ...DIVIDED,
      more: [
        { ...IN_THREE, account: 'maker' },
        { ...DIVIDED, account: 'work' },
      ],
    },
  ],
  [
    'a namesake of several rows who joins',
    'entangled',
    [DIVIDED, WHOLE].map(byHand),
    { ...ELSEWHERE, more: [{ ...IN_THREE, account: 'sim' }] },
  ],
  [
    'a row that could be the namesake',
    'entangled',
    [byHand(WHOLE), byHand(IN_THREE), DIVIDED].map(noNumber),
    noNumber({ ...ELSEWHERE, isOlder: true, after: 3 }),
  ],
  [
    'rows that Undo could not tell from the new name’s bearer',
    'entangled',
    [byHand(WHOLE), byHand(IN_THREE), DIVIDED].map(noNumber),
    noNumber(RENAMED),
  ],
  [
    'a namesake of a linked row’s other name',
    'entangled',
    [byHand(READ_ONLY), byHand(NICKNAME)].map(noNumber),
    noNumber(ELSEWHERE),
  ],
  [
    'a bearer of the new name between the rows',
    'saved',
    [DIVIDED, WHOLE, IN_THREE].map(noNumber),
    noNumber({ ...RENAMED, after: 1 }),
  ],
  [
    'rows that a namesake in their account parts',
    'saved',
    [byHand(DIVIDED), WHOLE, byHand(IN_THREE), DIVIDED].map(noNumber),
    { ...DIVIDED, account: 'maker' },
  ],
])('with %s, a rename ends as %s', async (_, outcome, rows, namesake) => {
  expect(await keepsPromises({ rows, namesake })).toMatchObject({ outcome });
});

test.each([true, false])(
  'a namesake with the new name and no number is told apart (older: %s)',
  async (isOlder) => {
    const namesake = noNumber({
      givenName: NEW_NAME,
      account: 'school',
      isOlder,
    });
    for (const step of ['rename', 'undo'])
      expect(
        await keepsPromisesAtEveryCall(
          { rows: [noNumber(DIVIDED)], namesake },
          'kill',
          step,
        ),
      ).toBe('saved');
  },
);

test.each(['kill', 'fail', 'outage'])(
  'two people whom one batch gives the same name get their own back, after a %s and a retry',
  async (mishap) => {
    for (let at = 0, struck = true; struck; at += 1) {
      const { ids, write, undo } = startAndroid(inAccounts([DIVIDED, WHOLE]), [
        { ...NICKNAME, account: 'school', phones: ['010-9999-9999'] },
      ]);
      const before = allParts();
      const requests = [request(ids[0]), request(ids[1], 'Dr. Rin')];
      ({ struck } = await withMishap(mishap, at, () => write(requests)));
      expect(Object.values(await write(requests))).toEqual(['saved', 'saved']);
      expect(await undo()).toMatchObject({ restored: 2 });
      expect(allParts()).toEqual(before);
    }
  },
);

test.each(['kill', 'outage'])(
  'namesakes in one batch, one with no number, get their own parts back after a %s and a retry',
  async (mishap) => {
    for (let at = 0, struck = true; struck; at += 1) {
      const { ids, write, undo } = startAndroid(
        [ELSEWHERE],
        inAccounts([WHOLE]),
      );
      const before = allParts();
      const apply = () => write([request(ids[1]), request(ids[0])]);
      ({ struck } = await withMishap(mishap, at, apply));
      await apply();
      await undo();
      expect(allParts()).toEqual(before);
    }
  },
);

test('a contact that an earlier write in the batch joined to someone is left alone', async () => {
  const { ids, write } = startAndroid(
    inAccounts([DIVIDED, READ_ONLY].map(byHand).map(noNumber)),
    inAccounts([ELSEWHERE]),
  );
  const before = allParts();
  expect(Object.values(await write(ids.map((id) => request(id))))).toEqual([
    'entangled',
    'entangled',
  ]);
  expect(allParts()).toEqual(before);
});

test.each([
  ['the new name', [DIVIDED], { ...withMessenger(RENAMED), isOlder: true }],
  [
    'the old name',
    [DIVIDED, DIVIDED].map(byHand),
    { ...withMessenger(ELSEWHERE), isOlder: true },
  ],
])(
  'a row that is walled in by a namesake with %s is listed, and no other is taken for it',
  async (_, rows, namesake) => {
    const { rename, undo, ownRows, otherRows } = await setUp({
      rows: rows.map((row, index) => ({ ...row, phones: [NUMBER + index] })),
      namesake,
    });
    phone.rows = [otherRows[0], ...ownRows, otherRows[1]];
    const before = otherRows.map(partsOf);
    await rename();
    expect(await undo()).toMatchObject({
      leftAlone: [{ reason: 'unconfirmed' }],
      canRetry: true,
    });
    expect(otherRows.map(partsOf)).toEqual(before);
  },
);

test('a retry spares a namesake of a linked row’s other name, whom the first try joined', async () => {
  const rows = [NICKNAME, READ_ONLY].map(byHand);
  expect(
    await keepsPromisesAtEveryCall(
      { rows, namesake: ELSEWHERE },
      'landed',
      'retry',
    ),
  ).toBe('entangled');
});

test('a row that falls between the linked rows of the new name’s bearer is dug out again', async () => {
  const bearer = noNumber({ ...RENAMED, link: 2 });
  const { rename, ownRows, otherRows } = await setUp({
    rows: [noNumber(DIVIDED)],
    namesake: { ...bearer, more: [{ ...bearer, account: 'sim' }] },
  });
  phone.rows = [otherRows[0], ...ownRows, otherRows[1]];
  const before = allParts();
  expect([await rename(), allParts()]).toEqual(['entangled', before]);
});
