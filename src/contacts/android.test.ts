// The phone adapter and the writer, on the model of Android's contacts.
import {
  android,
  androidNames,
  everyone,
  killWhen,
  refuse,
  rig,
  startAndroid,
  statesAfterRestart,
  undo,
  withCalls,
  write,
} from '../../test/writingRig';
import OLD_RECORDS from '../../test/stored/androidRecords.json';
import { addressBook } from './api';
import { pickContact, refreshContact } from './book/readContacts';

// A pick has the record read a moment later, which must not fall into the next test.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const HARIN = { familyName: '김', givenName: '하린' };
const ARA = { rowId: 'ara', newName: 'Club/Ara', phone: '010-0000-0001' };

const renameAll = async (groupId?) => write(await everyone('밴드부/'), groupId);
const withMessenger = (row) => [row, { ...row, account: 'messenger' }];

/** Lets the module's answers differ from the model's, and gives the changes that it is sent. */
function withLines(edit) {
  const { query, apply } = rig.nativeModule;
  rig.nativeModule = {
    query: async (...asked) => edit(await query(...asked), asked[2]),
    apply: jest.fn(apply),
  };
  return () => rig.nativeModule.apply.mock.calls.flat(2);
}

describe('a rename', () => {
  test('that only a read-only row’s name would cover is taken back', async () => {
    startAndroid([
      { ...HARIN, readOnly: true },
      { ...HARIN, account: 'messenger' },
    ]);
    expect(await renameAll()).toEqual(['readOnly']);
    expect(androidNames()).toEqual([HARIN, HARIN]);
    expect(await statesAfterRestart()).toEqual([]);
  });

  test('that a kill kept from being taken back is not called saved once a sync parts the rows', async () => {
    startAndroid([
      { ...HARIN, readOnly: true },
      { ...HARIN, account: 'messenger' },
    ]);
    await killWhen(() => android.rows[1].version > 1, renameAll);
    android.sync(android.rows[1]);
    expect(await statesAfterRestart()).toEqual(['unconfirmed']);
    await undo();
    expect(androidNames()).toEqual([HARIN, HARIN]);
  });

  test('is not stopped by a read-only messenger row or a namesake', async () => {
    const messenger = { ...HARIN, account: 'messenger', readOnly: true };
    const namesake = { givenName: '밴드부/김하린' };
    const ids = startAndroid(
      [HARIN, messenger],
      [{ ...namesake, account: 'maker' }],
    );
    expect(await write((await everyone('밴드부/')).slice(0, 1))).toEqual([
      'saved',
    ]);
    expect(androidNames()).toEqual([namesake, HARIN, namesake]);
    expect((await addressBook.list()).map(({ id }) => id)).toEqual(ids);
  });

  test('is not lost to a namesake that the same batch adds', async () => {
    startAndroid([{ givenName: ARA.newName }]);
    expect(await write([ARA, ...(await everyone())])).toEqual([
      'saved',
      'saved',
    ]);
  });

  test('is not written over when a sync joins the person to the next of the batch', async () => {
    startAndroid([HARIN], [{ givenName: '밴드부/김하린', account: 'maker' }]);
    const outcomes = await withCalls((name, call) => {
      if (name === 'setItem' && android.rows[0].version > 1)
        android.sync(android.rows[1]);
      return call();
    }, renameAll);
    expect(outcomes).toEqual(['saved', 'changed']);
    expect(androidNames()[0]).toEqual({ givenName: '밴드부/김하린' });
  });

  test('leaves alone a namesake whom a sync joins to the person in mid-batch', async () => {
    startAndroid(
      [{ givenName: 'Ara' }],
      [HARIN],
      [{ ...HARIN, account: 'maker' }],
    );
    const requests = (await everyone()).slice(0, 2);
    const outcomes = await withCalls(
      (name, call) => {
        if (name === 'apply') android.sync(android.rows[1]);
        return call();
      },
      () => write(requests),
    );
    expect(outcomes).toEqual(['saved', 'changed']);
    expect(androidNames().slice(1)).toEqual([HARIN, HARIN]);
  });

  test('can be undone, at whichever call a sync parts the rows', async () => {
    for (let at = 0, calls = 0; calls >= at; at += 1) {
      startAndroid([
        { ...HARIN, readOnly: true },
        { ...HARIN, account: 'messenger' },
      ]);
      calls = 0;
      await withCalls((_, call) => {
        if (calls++ === at) android.sync(android.rows[1]);
        return call();
      }, renameAll);
      await undo();
      expect(androidNames()).toEqual([HARIN, HARIN]);
    }
  });

  test('writes no row if one is edited between the read and the write', async () => {
    startAndroid(withMessenger(HARIN));
    const edited = { ...HARIN, givenName: '하윤' };
    const outcomes = await withCalls((name, call) => {
      if (name === 'apply')
        android.sync(Object.assign(android.rows[0], edited));
      return call();
    }, renameAll);
    expect(outcomes).toEqual(['changed']);
    expect(androidNames()).toEqual([edited, HARIN]);
  });

  test('and its Undo keep a phonetic name, a whole name and a row’s own way of joining', async () => {
    startAndroid([{ ...HARIN, phonetic: 'Harin' }]);
    android.rows[0].mode = '3';
    const sent = withLines((lines) =>
      lines.map((line) => (line.data3 ? { ...line, data1: '김, 하린' } : line)),
    );
    await renameAll();
    await undo();
    expect(sent().flatMap(({ values }) => values.data1 ?? [])).toEqual([
      '밴드부/김하린',
      '김, 하린',
    ]);
    expect(android.rows).toMatchObject([
      { ...HARIN, phonetic: 'Harin', mode: '3' },
    ]);
  });

  test('of a company is undone without losing a phonetic name given since', async () => {
    startAndroid([{ company: '한빛치과' }]);
    await renameAll();
    android.rows[0].phonetic = 'Hanbit';
    expect(await undo()).toMatchObject({ undone: [{}] });
    expect(android.rows).toMatchObject([
      { givenName: null, nameId: expect.any(String) },
    ]);
  });

  test.each([
    [0, { leftAlone: [{ reason: 'changed' }] }],
    [1, { undone: [{}], leftAlone: [] }],
  ])('is undone around row %i, which was edited since', async (at, report) => {
    startAndroid(withMessenger(HARIN));
    await renameAll();
    android.rows[at].givenName = 'Harin';
    expect(await undo()).toMatchObject(report);
    expect(androidNames()[at]).toEqual({ givenName: 'Harin' });
    expect(androidNames()[1 - at]).toEqual(HARIN);
  });
});

describe('Undo of an addition', () => {
  test('deletes the app’s own row from among a namesake’s and a messenger’s', async () => {
    startAndroid([{ givenName: ARA.newName }]);
    await write([ARA]);
    android.sync({
      givenName: ARA.newName,
      account: 'messenger',
      phones: [ARA.phone],
    });
    expect(await undo()).toMatchObject({ undone: [{}], leftAlone: [] });
    expect(android.rows.map(({ account }) => account)).toEqual([
      'google',
      'messenger',
    ]);
  });

  test('does not take a row for deleted when a messenger joins it as it is read', async () => {
    startAndroid();
    await write([ARA]);
    let queries = 0;
    await withCalls((name, call) => {
      if (name === 'query' && ++queries === 2)
        android.sync({ givenName: ARA.newName, account: 'messenger' });
      return call();
    }, undo);
    await undo();
    expect(android.rows).toMatchObject([{ account: 'messenger' }]);
  });

  test('works though the first look for the new row failed', async () => {
    startAndroid();
    let queries = 0;
    await withCalls(
      (name, call) => (name === 'query' && !queries++ ? refuse() : call()),
      () => write([ARA]),
    );
    expect(await undo()).toMatchObject({ undone: [{}] });
  });

  test.each([
    { company: 'Daon' },
    { note: 'Drummer' },
    { photo: 'bytes' },
    { phonetic: 'Ah-ra' },
    { starred: true },
    { emails: ['ara@example.com'] },
    { phones: [{ id: '9', number: '010-0000-0002' }] },
  ])('keeps a row that has gained %j', async (gain) => {
    startAndroid();
    await write([ARA]);
    Object.assign(android.rows[0], gain);
    expect(await undo()).toMatchObject({ leftAlone: [{ reason: 'gained' }] });
    expect(android.rows).toHaveLength(1);
  });

  test('keeps a row that gains something between the read and the delete', async () => {
    startAndroid();
    await write([ARA]);
    await withCalls((name, call) => {
      if (name === 'apply')
        android.sync(Object.assign(android.rows[0], { note: 'Drummer' }));
      return call();
    }, undo);
    expect(android.rows).toHaveLength(1);
  });

  test.each([
    [['default'], 0],
    [['default', 'family'], 1],
  ])('in the groups %j leaves %i rows', async (groups, left) => {
    startAndroid();
    await write([ARA]);
    const mimetype = 'vnd.android.cursor.item/group_membership';
    withLines((lines, where) =>
      where.raw_contact_id
        ? [...lines, ...groups.map((data1) => ({ mimetype, data1 }))]
        : lines,
    );
    await undo();
    expect(android.rows).toHaveLength(left);
  });
});

test('200 linked contacts take at most 8 calls each and 1 MB, after 1,000 earlier renames', async () => {
  const numbered = (length) => Array.from({ length }, (_, index) => index);
  startAndroid(
    ...numbered(200).map((n) => withMessenger({ ...HARIN, suffix: `${n}` })),
  );
  const records = numbered(1000).map((order) => ({
    ...{ key: `-${order}`, order, state: 'saved' },
    ...{ oldName: '김하린', newName: '밴드부/김하린' },
    rows: ['a', 'b'].map((row) => ({ id: row + order, name: HARIN })),
  }));
  rig.storage.renames = JSON.stringify({
    version: 3,
    renames: [{ groupId: 'earlier', records }],
  });

  // The model goes through every row for each line, so it is shown only the contact in question.
  const { query, apply } = rig.nativeModule;
  const all = android.rows;
  function amongOwnRows({ contact_id, _id }, call) {
    if (!contact_id && !_id) return call();
    const id = contact_id ?? all.find((row) => row.id === _id).contactId;
    android.rows = all.filter(({ contactId }) => contactId === id);
    return call().finally(() => (android.rows = all));
  }
  rig.nativeModule = {
    query: (...asked) => amongOwnRows(asked[2], () => query(...asked)),
    apply: (changes) => amongOwnRows(changes[0].where, () => apply(changes)),
  };

  for (const job of [renameAll, undo]) {
    Object.assign(rig, { calls: 0, bytes: 0 });
    await job();
    expect(androidNames().filter(({ familyName }) => familyName)).toHaveLength(
      job === undo ? 400 : 0,
    );
    expect(rig.calls).toBeLessThanOrEqual(8 * 200);
    expect(rig.bytes).toBeLessThan(1_000_000);
  }
});

test('rows with no name cost no call of their own', async () => {
  startAndroid([HARIN, {}, {}, {}]);
  const requests = await everyone();
  rig.calls = 0;
  expect(await write(requests)).toEqual(['saved']);
  expect(rig.calls).toBeLessThanOrEqual(7);
});

test('with access off, nothing is written and nothing is judged by what the phone answers', async () => {
  startAndroid([HARIN]);
  await renameAll('earlier');
  await killWhen(
    (name) => name === 'create',
    () => write([ARA], 'killed'),
  );
  const getPermissionsAsync = async () => ({ granted: false });
  rig.library = { ...rig.library, getPermissionsAsync };
  expect(await renameAll()).toEqual(['denied']);
  expect(await undo('earlier')).toMatchObject({
    leftAlone: [{ reason: 'denied' }],
  });
  expect(await statesAfterRestart()).toEqual(['saved', 'pending']);
});

test('a picked contact is followed to a new id, until it is deleted', async () => {
  [android.picked] = startAndroid([HARIN]);
  const picked = await pickContact();
  android.sync({ ...HARIN, account: 'messenger' });
  const { contactId } = android.rows[0];
  expect(contactId).not.toBe(picked.id);
  expect(await refreshContact(picked)).toMatchObject({ id: contactId });
  android.rows = [];
  expect(await refreshContact(picked)).toBeNull();
});

test('in Expo Go a contact can be picked, and saving needs the installed app', async () => {
  [android.picked] = startAndroid([HARIN]);
  rig.nativeModule = null;
  expect(await refreshContact(await pickContact())).toMatchObject({
    displayName: '김하린',
  });
  expect(await write([...(await everyone()), ARA])).toEqual([
    'needsApp',
    'needsApp',
  ]);
  expect(androidNames()).toEqual([HARIN]);
  expect(await statesAfterRestart()).toEqual([]);
});

function startFromOld({ stored, rows }) {
  startAndroid();
  const unchanged = { emails: [], version: 1, mode: '0' };
  android.rows = rows.map((row) => ({ ...row, ...unchanged }));
  rig.storage.renames = JSON.stringify(stored);
}

test('an older record stays open until its rows have been found', async () => {
  startFromOld(OLD_RECORDS.find(({ stored }) => stored.unfinished));
  let queries = 0;
  await withCalls(
    (name, call) => (name === 'query' && !queries++ ? refuse() : call()),
    statesAfterRestart,
  );
  expect(await statesAfterRestart()).toEqual(['saved']);
});

// Each record and its rows are as that version's own code left them on the model.
describe.each(OLD_RECORDS.filter(({ isUnclear }) => !isUnclear))(
  'version $stored.version’s record of $name',
  ({ stored, rows, firstNames }) => {
    const undoBoth = async () => [await undo('g2'), await undo('g1')];

    test.each(['killed', 'refused'])(
      'is undone, whichever call an earlier try was %s at',
      async (mishap) => {
        for (let at = 0, calls = 0; calls >= at; at += 1) {
          startFromOld({ stored, rows });
          calls = 0;
          const isTime = () => calls++ === at;
          await (mishap === 'killed'
            ? killWhen(isTime, undoBoth)
            : withCalls(
                (_, call) => (isTime() ? refuse() : call()),
                () => undo('g1'),
              ));
          expect(await undoBoth()).toMatchObject([
            { leftAlone: [] },
            { leftAlone: [] },
          ]);
          expect(androidNames()).toEqual(firstNames);
        }
      },
    );
  },
);

test.each(OLD_RECORDS.filter(({ isUnclear }) => isUnclear))(
  'version $stored.version’s record of $name is listed, and its old name goes on no row',
  async (record) => {
    startFromOld(record);
    await undo('g2');
    const names = androidNames();
    expect(await undo('g1')).toMatchObject({
      leftAlone: [{ reason: 'unmatched' }],
    });
    expect(androidNames()).toEqual(names);
    names.forEach((name, at) =>
      expect([
        record.firstNames[at],
        { givenName: '밴드부/김하린' },
      ]).toContainEqual(name),
    );
  },
);

test.each(['a plain contact', 'linked rows'])(
  'version 2’s record of %s is undone after a sync replaced the phone entries',
  async (name) => {
    const record = OLD_RECORDS.findLast((old) => old.name === name);
    startFromOld(record);
    for (const row of android.rows)
      row.phones = [{ ...row.phones[0], id: `9${row.id}` }];
    await undo('g1');
    expect(androidNames()).toEqual(record.firstNames);
  },
);

test('an older record of a deleted contact leaves alone someone added since with its new name', async () => {
  startFromOld(OLD_RECORDS.findLast(({ name }) => name === 'a plain contact'));
  Object.assign(android, { rows: [], lastId: 10 });
  android.add({ givenName: '밴드부/김하린', phones: ['010-0000-0009'] });
  await undo('g1');
  expect(androidNames()).toEqual([{ givenName: '밴드부/김하린' }]);
});

test('version 1’s record of a deleted contact leaves a namesake to her own record', async () => {
  const newName = 'Club/김민지';
  const ids = startAndroid([{ givenName: newName }], [{ givenName: newName }]);
  android.rows.shift();
  const renames = ['김민지 24', '김민지 23'].map((fullName, at) => {
    const parts = { givenName: fullName };
    const before = { fullName, parts, firstRow: parts };
    return { groupId: 'g1', contactId: ids[1 - at], newName, before };
  });
  rig.storage.renames = JSON.stringify({ version: 1, renames });
  await undo('g1');
  expect(androidNames()).toEqual([{ givenName: '김민지 24' }]);
});

test('version 2’s record of an addition deletes nothing where two rows have its number', async () => {
  const row = { givenName: ARA.newName, phones: [ARA.phone] };
  const [contactId] = startAndroid([row, { ...row, account: 'device' }]);
  const renames = [{ ...ARA, groupId: 'g1', contactId }];
  rig.storage.renames = JSON.stringify({ version: 2, renames });
  expect(await undo('g1')).toMatchObject({ leftAlone: [{ reason: 'unsure' }] });
  expect(android.rows).toHaveLength(2);
});
