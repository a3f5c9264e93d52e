// Renaming on the model of Android's contacts.
import * as fc from 'fast-check';
import { Contact, nameOf, partsOf, phone } from '../../test/androidContacts';
import {
  allParts,
  shownName,
  startAndroid,
  withMishap,
} from '../../test/androidRig';
import { upgradeFromVersion1 } from './domain/writing/upgradeRenameLog';

jest.mock('expo-contacts', () =>
  jest.requireActual('../../test/androidContacts'),
);

const NEW_NAME = '밴드부/김하린';
const DIVIDED = { familyName: '김', givenName: '하린' };
const WHOLE = { givenName: '김하린' };
const IN_THREE = { familyName: '김', middleName: '하', givenName: '린' };
const NICKNAME = { prefix: 'Dr.', givenName: 'Rin' };
const NUMBER = '010-0000-0001';
const ACCOUNTS = ['google', 'maker', 'work', 'sim'];
const MESSENGER = { account: 'messenger', readOnly: true };

const inAccounts = (rows) =>
  rows.map((row, index) => ({
    account: ACCOUNTS[index],
    phones: [NUMBER],
    ...row,
  }));
const request = (contactId, originalName = '김하린', newName = NEW_NAME) => ({
  contactId,
  originalName,
  newName,
});

async function setUp({ rows, namesake = null }) {
  const people = [inAccounts(rows)];
  if (namesake)
    people[namesake.isOlder ? 'unshift' : 'push']([
      { phones: ['010-9999-9999'], ...namesake },
    ]);
  const rig = startAndroid(...people);
  const id = rig.ids[namesake?.isOlder ? 1 : 0];
  const requests = [request(id, await shownName(id))];
  return {
    ...rig,
    ownRows: phone.rows.filter(({ contactId }) => contactId === id),
    rename: async () => (await rig.write(requests))[id],
  };
}

/** Gives the outcome of a rename that nothing disturbs. In step `retry`, the rename that met the mishap is repeated. */
async function keepsPromisesAtEveryCall(arrangement, mishap, step) {
  for (let at = 0; ; at += 1) {
    const { rename, undo, ownRows, log } = await setUp(arrangement);
    const before = allParts();
    async function expectTrue(outcome) {
      if (outcome !== 'saved') return expect(allParts()).toEqual(before);
      for (const row of ownRows)
        expect(await shownName(row.contactId)).toBe(NEW_NAME);
      expect(allParts()).toEqual(
        phone.rows.map((row, index) =>
          ownRows.includes(row) && row.givenName === NEW_NAME
            ? partsOf({ givenName: NEW_NAME })
            : before[index],
        ),
      );
    }

    const renaming = await withMishap(
      mishap,
      step === 'undo' ? Infinity : at,
      rename,
    );
    const outcome = renaming.result;
    if (outcome === 'unconfirmed') expect(mishap).toBe('outage');
    else if (outcome) await expectTrue(outcome);
    if (step === 'retry') await expectTrue(await rename());

    const { struck } =
      step === 'undo' ? await withMishap(mishap, at, undo) : renaming;
    const { leftAlone } = await undo();
    expect([allParts(), leftAlone, (await log.read()).renames]).toEqual([
      before,
      [],
      [],
    ]);
    if (!struck) return outcome;
  }
}

const byHand = (parts) => ({ ...parts, link: 1 });
const noNumber = (parts) => ({ ...parts, phones: [] });

test.each([
  ['one row', 'saved', [DIVIDED]],
  [
    'a messenger joined by name',
    'readOnly',
    [DIVIDED, { ...WHOLE, ...MESSENGER }],
  ],
  [
    'a messenger with a link',
    'saved',
    [byHand(DIVIDED), byHand({ ...NICKNAME, ...MESSENGER })],
  ],
  [
    'three rows without a number',
    'saved',
    [DIVIDED, WHOLE, DIVIDED].map(noNumber),
  ],
  [
    'a row that Undo shuts in',
    'saved',
    [byHand({ ...WHOLE, ...MESSENGER }), byHand(IN_THREE), DIVIDED],
  ],
])(
  '%s ends as %s, and survives a kill at any call',
  async (_, outcome, rows) => {
    expect(await keepsPromisesAtEveryCall({ rows }, 'kill', 'rename')).toBe(
      outcome,
    );
  },
);

const isJoinedByHand = (rows) => rows.filter(({ link }) => link).length > 1;

const arrangements = fc
  .record({
    rows: fc.array(
      fc.record({
        parts: fc.constantFrom(DIVIDED, WHOLE, IN_THREE),
        link: fc.constantFrom(undefined, 1),
        readOnly: fc.constantFrom(false, false, false, true),
      }),
      { minLength: 1, maxLength: 4 },
    ),
    numbers: fc.constantFrom('shared', 'distinct', 'none', 'first row'),
    namesake: fc.option(
      fc.record({
        parts: fc.constantFrom(DIVIDED, WHOLE, { givenName: NEW_NAME }),
        account: fc.constantFrom('google', 'school'),
        phones: fc.constantFrom([], ['010-9999-9999']),
        isOlder: fc.boolean(),
      }),
      { freq: 4 },
    ),
  })
  // A link can carry off an inner row unseen. Beside a namesake, only a number then says which row is where.
  .filter(
    ({ rows, numbers, namesake }) =>
      !namesake ||
      rows.length < 3 ||
      !isJoinedByHand(rows) ||
      ['shared', 'distinct'].includes(numbers),
  )
  .map(({ rows, numbers, namesake }) => ({
    namesake: namesake && { ...namesake, ...namesake.parts },
    rows: rows.map(({ parts, link, readOnly }, index) => ({
      ...parts,
      link,
      ...(readOnly && { readOnly, account: `messenger${index}` }),
      ...(numbers === 'distinct' && { phones: [`010-0000-100${index}`] }),
      ...((numbers === 'none' || (numbers === 'first row' && index > 0)) && {
        phones: [],
      }),
    })),
  }));

test('whatever the rows, and whichever call fails or is the last, outcomes are true and Undo restores every part', () =>
  fc.assert(
    fc.asyncProperty(
      arrangements,
      fc.constantFrom('kill', 'fail', 'outage', 'landed'),
      fc.constantFrom('rename', 'retry', 'undo'),
      async (arrangement, mishap, step) => {
        const { rows, namesake } = arrangement;
        const outcome = await keepsPromisesAtEveryCall(
          arrangement,
          mishap,
          step,
        );
        // Such a namesake can join at the front for good, and the contact then shows that name.
        const mayBeCovered =
          namesake?.isOlder &&
          namesake.givenName !== NEW_NAME &&
          isJoinedByHand(rows);
        if (!mayBeCovered && !rows.some(({ readOnly }) => readOnly))
          expect(outcome).toBe('saved');
      },
    ),
    { seed: 1, numRuns: 70 },
  ));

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
        namesake: beside(DIVIDED),
      };
      expect(
        await keepsPromisesAtEveryCall(
          arrangement,
          'kill',
          isOlder ? 'rename' : 'undo',
        ),
      ).toBe(isOlder ? 'readOnly' : 'saved');
    });
  },
);

test('rows that cannot be told apart are left alone, and Undo says so', async () => {
  const { rename, undo } = await setUp({
    rows: [
      byHand(DIVIDED),
      byHand(WHOLE),
      IN_THREE,
      { familyName: '김하', givenName: '린' },
    ].map(noNumber),
    namesake: noNumber({ ...DIVIDED, account: 'sim' }),
  });
  const before = allParts();
  await rename();
  expect(await undo()).toMatchObject({
    leftAlone: [{ reason: 'unconfirmed' }],
    canRetry: true,
  });
  allParts().forEach((parts, index) =>
    expect([before[index], partsOf({ givenName: NEW_NAME })]).toContainEqual(
      parts,
    ),
  );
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

test('two renames of a linked contact are undone in turn', async () => {
  const { rename, write, undo, ownRows } = await setUp({
    rows: [byHand(DIVIDED), byHand(WHOLE), IN_THREE],
  });
  const before = allParts();
  await rename();
  await write(
    [request(ownRows[0].contactId, NEW_NAME, '김하린 (회사)')],
    'second',
  );
  expect([await undo('second'), await undo()]).toMatchObject([
    { restored: 1 },
    { restored: 1 },
  ]);
  expect(allParts()).toEqual(before);
});

test('no row is written before its old parts are on disk', async () => {
  const { rename } = await setUp({ rows: [DIVIDED, WHOLE] });
  const before = allParts();
  let stores = 0;
  phone.beforeCall = async (name) => {
    if (name === 'store' && ++stores > 1) throw new Error('Full');
  };
  expect(await rename()).toBe('notRecorded');
  expect(allParts()).toEqual(before);
});

test('a contact changed after its record was stored is left alone', async () => {
  const { rename, ownRows } = await setUp({ rows: [DIVIDED] });
  phone.beforeCall = async (name) =>
    name === 'store' && (ownRows[0].familyName = '박');
  expect(await rename()).toBe('changed');
  expect(ownRows[0].givenName).toBe('하린');
});

describe('Undo, after the rename was followed by', () => {
  test.each([[[DIVIDED]], [[DIVIDED, WHOLE]]])(
    'an edit, leaves the name alone',
    async (rows) => {
      const { rename, undo, ownRows } = await setUp({ rows });
      await rename();
      ownRows.forEach((row) => (row.givenName = '하린'));
      const edited = allParts();
      expect(await undo()).toMatchObject({
        leftAlone: [{ oldName: '김하린', reason: 'changed' }],
      });
      expect(allParts()).toEqual(edited);
    },
  );

  test('a sync that divided the name, restores it', async () => {
    const { rename, undo, ownRows } = await setUp({ rows: [DIVIDED] });
    await rename();
    Object.assign(ownRows[0], { familyName: '밴', givenName: '드부/김하린' });
    expect(await undo()).toMatchObject({ restored: 1 });
    expect(ownRows[0]).toMatchObject(DIVIDED);
  });

  test.each([
    [[DIVIDED], { givenName: NEW_NAME, phones: [NUMBER] }],
    [[noNumber(DIVIDED)], { givenName: NEW_NAME }],
    [[noNumber(DIVIDED)], { givenName: NEW_NAME, phones: [NUMBER] }],
    [[DIVIDED, WHOLE], { givenName: NEW_NAME, phones: [NUMBER] }],
    [[byHand(DIVIDED)], byHand(NICKNAME)],
  ])('a new messenger row, restores %j', async (rows, messenger) => {
    const { rename, undo } = await setUp({ rows });
    const before = allParts();
    await rename();
    await Contact.create({ ...messenger, ...MESSENGER });
    expect(await undo()).toMatchObject({ restored: 1, leftAlone: [] });
    expect(allParts().slice(0, -1)).toEqual(before);
  });

  test('a deletion, does not take a newcomer of that name for the person', async () => {
    const { rename, undo, ids } = await setUp({ rows: [DIVIDED] });
    await rename();
    await new Contact(ids[0]).delete();
    await Contact.create({ givenName: NEW_NAME, phones: ['010-9999-9999'] });
    expect(await undo()).toMatchObject({ leftAlone: [{ reason: 'missing' }] });
  });
});

test.each([
  [[DIVIDED]],
  [[DIVIDED, DIVIDED]],
  [[DIVIDED, WHOLE]],
  [[byHand(DIVIDED), byHand(NICKNAME)]],
  [[byHand(DIVIDED), byHand({ ...NICKNAME, ...MESSENGER })]],
  [[byHand(DIVIDED), byHand({ ...DIVIDED, ...MESSENGER })]],
  [[byHand({ ...NICKNAME, ...MESSENGER }), byHand(DIVIDED)]],
])('a rename of %j that version 1 recorded is undone', async (rows) => {
  const { ids, log, undo, ownRows } = await setUp({ rows });
  const before = allParts();
  const asStored = (parts) =>
    JSON.parse(JSON.stringify(parts).replaceAll('null', '""'));
  const record = {
    groupId: 'batch',
    contactId: ids[0],
    before: {
      fullName: '김하린',
      parts: asStored(before.at(-1)),
      firstRow: asStored(before[0]),
    },
    newName: NEW_NAME,
  };
  for (const row of ownRows)
    if (!row.readOnly)
      Object.assign(row, {
        prefix: null,
        givenName: NEW_NAME,
        familyName: null,
      });
  await log.update(() => upgradeFromVersion1({ renames: [record] }));
  expect(await undo()).toMatchObject({ restored: 1, leftAlone: [] });
  expect(allParts()).toEqual(before);
});

test('one-row contacts cost one write each, one listing a batch, and a record stored before and after', async () => {
  async function callsFor(length) {
    const names = Array.from({ length }, (_, index) => `Person ${index}`);
    const { ids, write } = startAndroid(
      ...names.map((givenName) => [{ givenName, phones: [NUMBER] }]),
    );
    const calls = [];
    phone.beforeCall = async (name) => calls.push(name);
    await write(
      ids.map((id, index) => request(id, names[index], `Club/${names[index]}`)),
    );
    return (pattern) => calls.filter((name) => pattern.test(name)).length;
  }
  const kinds = [/^(?!store)/, /^(patch|set)/, /getAllDetails/, /store/];
  expect(kinds.map(await callsFor(1))).toEqual([16, 1, 0, 2]);
  expect(kinds.map(await callsFor(20))).toEqual([20 * 14 + 1, 20, 1, 2]);
});

test('a namesake adds no search to a batch of one-row contacts, or to its Undo', async () => {
  const { ids, write, undo } = startAndroid([DIVIDED], [DIVIDED], [DIVIDED]);
  const calls = [];
  phone.beforeCall = async (name) => calls.push(name);
  await write([request(ids[0]), request(ids[1], '김하린', '김하린 (회사)')]);
  expect(await undo()).toMatchObject({ restored: 2 });
  expect(calls.filter((name) => name.startsWith('getAll'))).toHaveLength(1);
});
